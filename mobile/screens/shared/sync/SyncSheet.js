import { useSelector } from 'react-redux';
import BottomSheet from '../../../components/BottomSheet.js';
import Notice from '../../../components/Notice.js';
import { selectIsOffline, selectSyncErrorMessage } from '../../../src/store/status.js';
import PendingChanges from './PendingChanges.js';
import RejectedChanges from './RejectedChanges.js';
import RetryButton from './RetryButton.js';
import SyncSummary from './SyncSummary.js';

const SyncSheet = ({ onClose }) => {
    const isOffline = useSelector(selectIsOffline);
    const errorMessage = useSelector(selectSyncErrorMessage);
    return (
        <BottomSheet title="Sync" onClose={onClose}>
            <SyncSummary />
            {(isOffline || errorMessage) && (
                <Notice
                    tone={isOffline ? 'accent' : 'warning'}
                    title={!isOffline && `The last try ended with: ${errorMessage}`}
                    message="Keep logging as usual. Your changes wait on this phone, and sync as soon as they can."
                />
            )}
            <RetryButton />
            <RejectedChanges />
            <PendingChanges />
        </BottomSheet>
    );
};

export default SyncSheet;

import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice.js';
import { useDelayedFlag } from '../../../src/hooks/useDelayedFlag.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { selectIsFirstSync, selectReceivedCount } from '../../../src/store/syncStatus.js';
import { formatCount } from '../../../src/utils/numberFormat.js';

// A short history arrives within this delay, so the screen does not shift for it.
const DISPLAY_DELAY_MS = 500;

const formatProgress = (receivedCount) =>
    receivedCount > 0
        ? `Getting your history: ${formatCount(receivedCount, 'item')} so far`
        : 'Getting your history…';

/** A Screen's `banner` that shows progress until this phone has received the whole history. */
const FirstSyncBanner = () => {
    const isVisible = useDelayedFlag(useSelector(selectIsFirstSync), DISPLAY_DELAY_MS);
    const isOffline = useSelector(selectIsOffline);
    const receivedCount = useSelector((state) => (isVisible ? selectReceivedCount(state) : 0));
    return (
        isVisible && (
            <Notice
                isBanner
                tone={isOffline ? 'warning' : 'accent'}
                icon={isOffline ? 'cloud-offline-outline' : 'cloud-download-outline'}
                title={
                    isOffline
                        ? "Your history will arrive when you're online"
                        : formatProgress(receivedCount)
                }
                message="You can log while you wait."
            />
        )
    );
};

export default FirstSyncBanner;

import { useSelector } from 'react-redux';
import Pill from '../../components/Pill.js';
import { selectSyncState } from '../../src/store/logs/selectors.js';

export const PENDING_PILL_PROPS = {
    label: 'Pending',
    icon: 'cloud-upload-outline',
    tone: 'warning',
};

const PILL_PROPS_BY_SYNC_STATE = {
    pending: PENDING_PILL_PROPS,
    rejected: { label: 'Not synced', icon: 'alert-circle-outline', tone: 'danger' },
};

/** Marks an unsynced record. Once it has synced, `children` show in the badge's place. */
const PendingBadge = ({ type, id, style, children = null }) => {
    const syncState = useSelector((state) => selectSyncState(state, type, id));
    return syncState === 'synced' ? (
        children
    ) : (
        <Pill style={style} {...PILL_PROPS_BY_SYNC_STATE[syncState]} />
    );
};

export default PendingBadge;

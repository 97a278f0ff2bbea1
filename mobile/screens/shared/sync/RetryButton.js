import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import { useMemberRuntime } from '../../../src/context/RuntimeContext.js';
import { useDelayedFlag } from '../../../src/hooks/useDelayedFlag.js';
import { requeueEntries } from '../../../src/store/logs/actions.js';
import { selectIsSyncing } from '../../../src/store/status.js';
import { selectRejectedEntries, selectSyncStatus } from '../../../src/store/syncStatus.js';

// With no signal an attempt fails at once, and the tap would seem to have done nothing.
const MIN_SPINNER_DURATION_MS = 600;

/** Shows a spinner for the attempt that it started, and none for background attempts. */
const RetryButton = () => {
    const dispatch = useDispatch();
    const { syncScheduler } = useMemberRuntime();
    const isSynced = useSelector(selectSyncStatus) === 'synced';
    const isSyncing = useSelector(selectIsSyncing);
    const rejectedEntries = useSelector(selectRejectedEntries);
    const [isRetrying, setIsRetrying] = useState(false);
    if (useDelayedFlag(isRetrying, MIN_SPINNER_DURATION_MS) && !isSyncing) {
        setIsRetrying(false);
    }

    const retrySync = () => {
        dispatch(requeueEntries(rejectedEntries));
        syncScheduler.syncNow();
        setIsRetrying(true);
    };
    return (
        <Button
            label={isSynced ? 'Sync now' : 'Retry now'}
            icon="sync"
            variant={isSynced ? 'tinted' : 'filled'}
            isLoading={isRetrying}
            onPress={retrySync}
        />
    );
};

export default RetryButton;

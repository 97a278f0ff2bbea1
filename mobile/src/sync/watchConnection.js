import { throttle } from 'es-toolkit';
import { offlineStateChanged, selectIsOffline, selectIsSyncing } from '../store/status.js';
import { watchState } from '../store/watchState.js';

const OFFLINE_PROBE_DELAY_MS = 2000;

// While one route fails and another works, every response flips `isOffline`. Unthrottled, each
// recovery would cause the next at once.
const MIN_RECOVERY_INTERVAL_MS = 5000;

/** Syncs and refetches when an outage ends. Returns `unsubscribe`. */
export const watchConnection = ({ connectivity, store, syncScheduler, queryClient }) => {
    let wasConnected = true;

    const recoverFromOutage = throttle(() => {
        queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        if (!selectIsSyncing(store.getState())) {
            syncScheduler.syncNow();
        }
    }, MIN_RECOVERY_INTERVAL_MS);

    // NetInfo also reports changes of signal strength, which must not cancel a slow request.
    const handleConnectivityChange = (isConnected) => {
        if (!isConnected) {
            store.dispatch(offlineStateChanged(true));
        } else if (!wasConnected) {
            syncScheduler.syncNow();
        }
        wasConnected = isConnected;
    };

    const handleOfflineChange = (isOffline) =>
        isOffline ? syncScheduler.scheduleRun(OFFLINE_PROBE_DELAY_MS) : recoverFromOutage();

    const unsubscribers = [
        connectivity.subscribe(handleConnectivityChange),
        watchState(store, selectIsOffline, handleOfflineChange),
        recoverFromOutage.cancel,
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
};

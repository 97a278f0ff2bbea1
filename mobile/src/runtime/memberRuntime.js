import { noop } from 'es-toolkit';
import { createApiClient } from '../api/client.js';
import { selectClub } from '../store/account.js';
import { changeDiscarded, recordEvicted } from '../store/logs/reducer.js';
import { openMemberStore } from '../store/memberStore.js';
import { SYNC_ROW_KEY, isKeptOnSignOut } from '../store/persistence/memberLayout.js';
import { createScopedStorage } from '../store/persistence/scopedStorage.js';
import { offlineStateChanged, selectIsOffline } from '../store/status.js';
import { watchState } from '../store/watchState.js';
import { adoptEpoch } from '../sync/synchronizeLogs.js';
import { createSyncScheduler } from '../sync/syncScheduler.js';
import { createQueryCache } from './queryCache.js';

export const ACCOUNT_QUERY_KEY = ['account'];

/**
 * Everything that belongs to one signed-in member: store, API client, query cache and sync.
 * Nothing is shared with the next member's runtime, so a late response cannot reach their data.
 */
export const openMemberRuntime = async ({ services, memberId, token, onUnauthorized }) => {
    const storage = createScopedStorage(services.storage, `member/${memberId}/`);
    const { store, flush, close: closeStore } = await openMemberStore(storage);
    const { queryClient, removeStoredQueries } = createQueryCache(storage);

    const handleFailure = (error, response) => {
        store.dispatch(offlineStateChanged(error.isOffline));
        if (error.status === 403) {
            // The member's role or club has probably changed.
            queryClient.invalidateQueries(
                { queryKey: ACCOUNT_QUERY_KEY },
                { cancelRefetch: false },
            );
        }
        if (error.status === 401) {
            // A restore can lose the token along with recent records. Queued records outlive sign-out.
            const epoch = response.headers['chalkbell-epoch'];
            if (epoch) {
                adoptEpoch(store, epoch);
            }
            onUnauthorized();
        }
    };

    const apiClient = createApiClient({
        apiUrl: services.apiUrl,
        token,
        onSuccess: () => store.dispatch(offlineStateChanged(false)),
        onFailure: handleFailure,
    });
    const syncScheduler = createSyncScheduler({ store, apiClient, queryClient });

    const handleConnectivityChange = (isConnected) =>
        isConnected ? syncScheduler.syncNow() : store.dispatch(offlineStateChanged(true));

    const refetchAfterOutage = (isOffline) => {
        if (!isOffline) {
            queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        }
    };

    const removeFormerClubCache = (_clubId, formerClubId) => {
        if (formerClubId) {
            queryClient.removeQueries({ queryKey: ['club', formerClubId] });
            removeStoredQueries().catch(noop);
        }
    };

    const unsubscribers = [
        services.connectivity.subscribe(handleConnectivityChange),
        watchState(store, selectIsOffline, refetchAfterOutage),
        watchState(store, (state) => selectClub(state)?.id, removeFormerClubCache),
    ];
    syncScheduler.start();

    /** Drops a rejected `{ type, record }` queue entry and pulls the server's version again. */
    const discardChange = async (entry) => {
        syncScheduler.stop();
        // The record goes first: without its queue entry it would look synced after a restart.
        store.dispatch(recordEvicted(entry));
        await flush();
        store.dispatch(changeDiscarded(entry));
        syncScheduler.start();
    };

    const close = async () => {
        unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        syncScheduler.stop();
        await closeStore();
        storage.disableWrites();
        queryClient.clear();
    };

    /** Call after `close`. */
    const clearStorage = async ({ keepUnsynced }) => {
        // The cursor goes first: it must never outlive the records that it covers.
        await storage.removeItem(SYNC_ROW_KEY);
        const keys = await storage.getAllKeys();
        await storage.removeMany(keys.filter((key) => !(keepUnsynced && isKeptOnSignOut(key))));
    };

    return {
        memberId,
        store,
        apiClient,
        queryClient,
        syncScheduler,
        flush,
        discardChange,
        close,
        clearStorage,
    };
};

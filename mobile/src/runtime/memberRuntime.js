import { noop } from 'es-toolkit';
import { createApiClient } from '../api/client.js';
import { deleteAccount, fetchAccount } from '../api/me.js';
import { deletionRequested, selectClub, selectUser } from '../store/account.js';
import { requeueEntries } from '../store/logs/actions.js';
import { changeDiscarded, recordEvicted } from '../store/logs/reducer.js';
import { openMemberStore } from '../store/memberStore.js';
import {
    RESTORE_EMAIL_ROW_KEY,
    SYNC_ROW_KEY,
    isKeptOnSignOut,
} from '../store/persistence/memberLayout.js';
import { createMemberStorage } from '../store/persistence/memberStorage.js';
import { saveDeferredPreferences } from '../store/preferences.js';
import { offlineStateChanged } from '../store/status.js';
import { selectIsFirstSync } from '../store/syncStatus.js';
import { watchState } from '../store/watchState.js';
import { adoptEpoch } from '../sync/synchronizeLogs.js';
import { createSyncScheduler } from '../sync/syncScheduler.js';
import { watchConnection } from '../sync/watchConnection.js';
import { createQueryCache } from './queryCache.js';

export const ACCOUNT_QUERY_KEY = ['account'];

/**
 * Everything that belongs to one signed-in member: store, API client, query cache and sync.
 * Nothing is shared with the next member's runtime, so a late response cannot reach their data.
 */
export const openMemberRuntime = async ({ services, memberId, token, onUnauthorized }) => {
    const storage = createMemberStorage(services.storage, memberId);
    const { store, flush, close: closeStore } = await openMemberStore(storage);
    const { queryClient, removeStoredQueries } = createQueryCache(storage);

    // A restore can lose the token or the whole account. Queued records outlive the sign-out.
    const keepLogsIfRestored = (epoch) => {
        const wasRestored = epoch && adoptEpoch(store, epoch);
        const user = selectUser(store.getState());
        if (wasRestored && user) {
            storage.setItem(RESTORE_EMAIL_ROW_KEY, user.email).catch(noop);
        }
    };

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
            keepLogsIfRestored(response.headers['chalkbell-epoch']);
            onUnauthorized(response);
        }
    };

    const apiClient = createApiClient({
        apiUrl: services.apiUrl,
        token,
        onSuccess: () => store.dispatch(offlineStateChanged(false)),
        onFailure: handleFailure,
    });
    const syncScheduler = createSyncScheduler({ store, apiClient, queryClient });

    const removeFormerClubCache = (_clubId, formerClubId) => {
        if (formerClubId) {
            queryClient.removeQueries({ queryKey: ['club', formerClubId] });
            removeStoredQueries().catch(noop);
        }
    };

    const unsubscribers = [
        watchConnection({ connectivity: services.connectivity, store, syncScheduler, queryClient }),
        watchState(store, selectIsFirstSync, () =>
            store.dispatch(saveDeferredPreferences(memberId)),
        ),
        watchState(store, (state) => selectClub(state)?.id, removeFormerClubCache),
    ];
    // Covers a restart just after the first sync finished.
    store.dispatch(saveDeferredPreferences(memberId));
    syncScheduler.start();

    /** Drops a rejected `{ type, record }` queue entry and pulls the server's version again. */
    const discardChange = (entry) =>
        syncScheduler.runWhilePaused(async () => {
            // The record goes first: without its queue entry it would look synced after a restart.
            store.dispatch(recordEvicted(entry));
            const isStored = await flush();
            store.dispatch(isStored ? changeDiscarded(entry) : requeueEntries([entry]));
        });

    /** Notes the deletion before asking for it, so that a later 401 means that it succeeded. */
    const requestDeletion = (options) =>
        syncScheduler.runWhilePaused(async () => {
            // A token that was already revoked must fail here, or its 401 would read as success.
            await fetchAccount(apiClient);
            store.dispatch(deletionRequested());
            await flush();
            await deleteAccount(apiClient, options);
        });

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
        requestDeletion,
        close,
        clearStorage,
    };
};

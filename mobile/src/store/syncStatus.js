import { createSelector } from '@reduxjs/toolkit';
import { mapValues, partition, sum, sumBy } from 'es-toolkit';
import { selectLastSyncedAt, selectQueue, selectQueueLength } from './logs/selectors.js';
import { countRecords, listEntries, memoizePerShard } from './logs/tables.js';

const splitByRejection = memoizePerShard((shard) => {
    const [rejected, pending] = partition(shard, (record) => record.rejection);
    return { rejected, pending };
});

const createQueuePartSelector = (part) =>
    createSelector([selectQueue], (queue) =>
        mapValues(queue, (shards) => shards.map((shard) => splitByRejection(shard)[part])),
    );

const selectPendingTables = createQueuePartSelector('pending');

export const selectPendingCountsByType = createSelector([selectPendingTables], (tables) =>
    mapValues(tables, (shards) => sumBy(shards, (shard) => shard.length)),
);

/** The number of queued changes that the server has not rejected. */
export const selectPendingCount = (state) => sum(Object.values(selectPendingCountsByType(state)));

/** Costs one allocation per change, so check `selectPendingCount` first. */
export const selectPendingEntries = createSelector([selectPendingTables], listEntries);

/** `{ type, record }` for each rejected change. `record.rejection` is the server's reason. */
export const selectRejectedEntries = createSelector(
    [createQueuePartSelector('rejected')],
    listEntries,
);

export const selectIsFirstSync = (state) => selectLastSyncedAt(state) === null;

/** The number of records that have arrived from the server. */
export const selectReceivedCount = (state) =>
    countRecords(state.logs.records) - selectQueueLength(state) + state.status.bufferedChangeCount;

/** The most urgent of 'rejected', 'offline', 'failed', 'firstSync', 'pending' and 'synced'. */
export const selectSyncStatus = (state) => {
    if (selectRejectedEntries(state).length > 0) {
        return 'rejected';
    }
    if (state.status.isOffline) {
        return 'offline';
    }
    if (state.status.syncErrorMessage) {
        return 'failed';
    }
    if (selectIsFirstSync(state)) {
        return 'firstSync';
    }
    return selectPendingCount(state) > 0 ? 'pending' : 'synced';
};

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { RECORD_TYPES } from '../../../../common/rules/recordSchemas.js';
import { countRecords, findRecord, memoizePerShard } from './tables.js';

const isLive = (record) => !record.deleted;

const listersByType = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, lruMemoize((shards) => shards.flat().filter(isLive))]),
);

/** All records of `type`, in no particular order. The array is stable until one changes. */
export const selectRecords = (state, type) => listersByType[type](state.logs.records[type]);

export const selectRecord = (state, type, id) => {
    const record = findRecord(state.logs.records, type, id);
    return record && isLive(record) ? record : undefined;
};

const getDayIndex = memoizePerShard((shard) => groupBy(shard.filter(isLive), ({ date }) => date));

/**
 * Returns `getRecordsOnDay(day)` for a dated type. A look-up costs the same at any history size,
 * and the function is stable until a record of `type` changes.
 */
export const selectDayLookup = createSelector(
    [(state, type) => state.logs.records[type]],
    (shards) => (day) => shards.flatMap((shard) => getDayIndex(shard)[day] ?? []),
);

export const selectQueue = (state) => state.logs.queue;

export const selectQueueLength = createSelector([selectQueue], countRecords);

/** 'synced', 'pending' or 'rejected'. */
export const selectSyncState = (state, type, id) => {
    const queuedRecord = findRecord(state.logs.queue, type, id);
    if (!queuedRecord) {
        return 'synced';
    }
    return queuedRecord.rejection ? 'rejected' : 'pending';
};

export const selectLastSyncedAt = (state) => state.logs.sync.lastSyncedAt;

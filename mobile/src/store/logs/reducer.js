import { createAction } from '@reduxjs/toolkit';
import { applyPulledChanges, applyResults } from './merge.js';
import { EMPTY_TABLES, removeEntries, upsertEntries } from './tables.js';

export const entriesQueued = createAction('logs/entriesQueued');
export const syncResponseReceived = createAction('logs/syncResponseReceived');
export const epochChanged = createAction('logs/epochChanged');
export const recordEvicted = createAction('logs/recordEvicted');
export const changeDiscarded = createAction('logs/changeDiscarded');

const INITIAL_LOGS = {
    records: EMPTY_TABLES,
    queue: EMPTY_TABLES,
    // lastSyncedAt stays null until the whole history has arrived once.
    sync: { cursor: 0, epoch: null, lastSyncedAt: null },
};

const applySyncResponse = (logs, { sentChanges, response, receivedAt }) => {
    const queue = applyResults(logs.queue, sentChanges, response.results);
    return {
        ...applyPulledChanges({ records: logs.records, queue }, response.changes),
        sync: {
            cursor: response.cursor,
            epoch: response.epoch,
            lastSyncedAt: response.more ? logs.sync.lastSyncedAt : receivedAt,
        },
    };
};

// A plain reducer: createSlice would have Immer traverse and freeze the whole history.
export const logsReducer = (logs = INITIAL_LOGS, { type, payload }) => {
    switch (type) {
        case entriesQueued.type:
            return {
                ...logs,
                records: upsertEntries(logs.records, payload),
                queue: upsertEntries(logs.queue, payload),
            };
        case syncResponseReceived.type:
            return applySyncResponse(logs, payload);
        case epochChanged.type:
            return {
                ...logs,
                queue: logs.records,
                sync: { ...logs.sync, cursor: 0, epoch: payload },
            };
        case recordEvicted.type:
            return {
                ...logs,
                records: removeEntries(logs.records, [payload]),
                sync: { ...logs.sync, cursor: 0 },
            };
        case changeDiscarded.type:
            return { ...logs, queue: removeEntries(logs.queue, [payload]) };
        default:
            return logs;
    }
};

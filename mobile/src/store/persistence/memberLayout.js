import { flatMap, mapValues, zip } from 'es-toolkit';
import { z } from 'zod';
import { RECORD_TYPES } from '../../../../common/rules/recordSchemas.js';
import { replayQueue } from '../logs/merge.js';
import { EMPTY_TABLES, findRecord } from '../logs/tables.js';

export const SYNC_ROW_KEY = 'sync';
export const RESTORE_EMAIL_ROW_KEY = 'emailAtRestore';

// Slices that are one row each. Unsynced work outlives a sign-out; the rest does not.
const UNSYNCED_SLICES = ['activeSession', 'deferredPreferences', 'editorBackups', 'quizAttempts'];
const SINGLE_ROW_SLICES = [...UNSYNCED_SLICES, 'account', 'notificationSettings'];

export const isKeptOnSignOut = (key) =>
    key.startsWith('queue/') || [...UNSYNCED_SLICES, RESTORE_EMAIL_ROW_KEY].includes(key);

const createShardKeys = (tableName) =>
    mapValues(EMPTY_TABLES, (shards, type) =>
        shards.map((_, shardIndex) => `${tableName}/${type}/${shardIndex}`),
    );

// Built once, since every write looks up every key.
const SHARD_KEYS = { queue: createShardKeys('queue'), records: createShardKeys('records') };

const listShardRows = (logs, tableName) =>
    flatMap(RECORD_TYPES, (type) => zip(SHARD_KEYS[tableName][type], logs[tableName][type]));

const readTables = (rows, tableName) =>
    mapValues(SHARD_KEYS[tableName], (keys) => keys.map((key) => rows.get(key)));

// Records were validated when they were saved. Checking every field again would slow each launch.
const shardRowSchema = z.custom(
    (shard) => Array.isArray(shard) && shard.every((record) => record?.id && record.updatedAt),
    'Expected an array of records',
);
const sliceRowSchema = z.looseObject({}).nullable();

export const memberLayout = {
    // The order makes a restart between any two writes safe: a record is never stored before its
    // queue entry, nor the cursor or a cleared active session before the records that they imply.
    toRowGroups: (state) => [
        listShardRows(state.logs, 'queue'),
        listShardRows(state.logs, 'records'),
        [[SYNC_ROW_KEY, state.logs.sync], ...SINGLE_ROW_SLICES.map((key) => [key, state[key]])],
    ],

    fromRows: (rows) => {
        const slices = Object.fromEntries(SINGLE_ROW_SLICES.map((key) => [key, rows.get(key)]));
        const logs = replayQueue({
            queue: readTables(rows, 'queue'),
            records: readTables(rows, 'records'),
            sync: rows.get(SYNC_ROW_KEY),
        });
        const { activeSession } = slices;
        const isFinished = activeSession && findRecord(logs.records, 'session', activeSession.id);
        return { ...slices, logs, activeSession: isFinished ? null : activeSession };
    },

    validateRow: (key, value) => (key.includes('/') ? shardRowSchema : sliceRowSchema).parse(value),
};

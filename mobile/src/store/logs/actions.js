import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { validateChange } from '../../../../common/rules/syncSchemas.js';
import { toChange, toEntry } from './merge.js';
import { entriesQueued } from './reducer.js';
import { findRecord } from './tables.js';

// Later than the version it replaces even when the phone's clock is behind.
const createStamp = (previousRecord) => {
    const earliestMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
    return new Date(Math.max(Date.now(), earliestMs)).toISOString();
};

const queueChange = (unstampedChange) => (dispatch, getState) => {
    const { type, id } = unstampedChange;
    const updatedAt = createStamp(findRecord(getState().logs.records, type, id));
    const { change, fields } = validateChange({ ...unstampedChange, updatedAt });
    if (fields) {
        throw new Error(`Invalid ${type} record ${id}: ${JSON.stringify(fields)}`);
    }
    dispatch(entriesQueued([toEntry(change)]));
};

// Derived, not random, so that repeating a save under a deleted id makes one record.
const findUsableId = (records, type, id) => {
    let usableId = id;
    while (findRecord(records, type, usableId)?.deleted) {
        usableId = deriveUuid(usableId, deriveUuid.URL);
    }
    return usableId;
};

/**
 * Creates or replaces a record, queues it for sync and returns its id. Keys of `data` outside the
 * type's schema are dropped. Deletion is final, so a save under a deleted id takes a new id: an
 * Undo, or an editor that was open when another phone's deletion arrived.
 */
export const saveRecord =
    (type, data, id = createUuid()) =>
    (dispatch, getState) => {
        const savedId = findUsableId(getState().logs.records, type, id);
        dispatch(queueChange({ type, id: savedId, data }));
        return savedId;
    };

export const deleteRecord = (type, id) => queueChange({ type, id, deleted: true });

/** Clears the rejection of each `{ type, record }` queue entry, so that it is sent again. */
export const requeueEntries = (entries) =>
    entriesQueued(entries.map((entry) => toEntry(toChange(entry))));

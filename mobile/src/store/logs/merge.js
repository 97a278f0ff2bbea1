import { isEqual, keyBy } from 'es-toolkit';
import { RECORD_TYPES } from '../../../../common/rules/recordSchemas.js';
import { findRecord, listEntries, removeEntries, upsertEntries } from './tables.js';

/** A queue entry as a change of the sync protocol. */
export const toChange = ({ type, record }) => {
    const { id, updatedAt, deleted = false, rejection, ...data } = record;
    return { type, id, updatedAt, deleted, data: deleted ? null : data };
};

export const toEntry = ({ type, id, updatedAt, deleted, data }) => ({
    type,
    record: deleted ? { id, updatedAt, deleted } : { ...data, id, updatedAt },
});

/** A deletion always wins; otherwise the later stamp does. A tie keeps `current`. */
const isSuperseding = (candidate, current) =>
    !current.deleted &&
    (candidate.deleted || Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt));

/** Applies the queue over the records. The queue is stored first, so it can be ahead of them. */
export const replayQueue = (logs) => {
    const missingEntries = listEntries(logs.queue).filter(({ type, record }) => {
        const storedRecord = findRecord(logs.records, type, record.id);
        return !storedRecord || isSuperseding(record, storedRecord);
    });
    const entriesWithoutRejections = missingEntries.map((entry) => toEntry(toChange(entry)));
    return { ...logs, records: upsertEntries(logs.records, entriesWithoutRejections) };
};

/** Dequeues each change that the server accepted at its queued stamp, and marks rejected ones. */
export const applyResults = (queue, sentChanges, results) => {
    const acceptedEntries = [];
    const rejectedEntries = [];
    results.forEach(({ status, error }, index) => {
        const { type, id, updatedAt } = sentChanges[index];
        const record = findRecord(queue, type, id);
        if (record?.updatedAt !== updatedAt) {
            return;
        }
        if (status === 'rejected') {
            rejectedEntries.push({ type, record: { ...record, rejection: error } });
        } else {
            acceptedEntries.push({ type, record });
        }
    });
    return upsertEntries(removeEntries(queue, acceptedEntries), rejectedEntries);
};

/** Takes each of the server's versions, unless a change that supersedes it is queued. */
export const applyPulledChanges = ({ records, queue }, changes) => {
    // A record that changed between two pages appears in both, and only its last version counts.
    const pulledEntries = Object.values(keyBy(changes, ({ id }) => id))
        .filter((change) => RECORD_TYPES.includes(change.type))
        .map(toEntry)
        .filter(({ type, record }) => {
            const queuedRecord = findRecord(queue, type, record.id);
            return !queuedRecord || !isSuperseding(queuedRecord, record);
        });
    const obsoleteEntries = pulledEntries.filter(({ type, record }) =>
        findRecord(queue, type, record.id),
    );
    // Every pushed change is pulled back. Skipping it saves a shard's rewrite and a redraw.
    const changedEntries = pulledEntries.filter(
        ({ type, record }) => !isEqual(record, findRecord(records, type, record.id)),
    );
    return {
        records: upsertEntries(records, changedEntries),
        queue: removeEntries(queue, obsoleteEntries),
    };
};

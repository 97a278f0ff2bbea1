import { pick, pull } from 'es-toolkit';
import { findUserRow } from './users.js';

const toChange = (row) => pick(row, ['type', 'id', 'updatedAt', 'deleted', 'data']);

const getStatus = (stored, change) => {
    if (!stored) {
        return 'applied';
    }
    if (stored.type !== change.type) {
        return 'rejected';
    }
    const isStale = stored.deleted || (stored.updatedAt >= change.updatedAt && !change.deleted);
    return isStale ? 'stale' : 'applied';
};

export const createRecordModel = (tables) => {
    // A new version is appended, so each member's rows stay in order of revision.
    const listRows = (userId) => tables.records.filter((row) => row.userId === userId);

    const applyChange = (user, change) => {
        const stored = tables.records.find((row) => row.id === change.id && row.userId === user.id);
        const status = getStatus(stored, change);
        if (status === 'applied') {
            const updatedAt =
                stored?.updatedAt > change.updatedAt ? stored.updatedAt : change.updatedAt;
            if (stored) {
                pull(tables.records, [stored]);
            }
            user.lastRevision += 1;
            tables.records.push({
                ...change,
                updatedAt,
                userId: user.id,
                revision: user.lastRevision,
            });
        }
        return status;
    };

    return {
        applyChanges: async (userId, changes) => {
            const user = findUserRow(tables, userId);
            return user ? changes.map((change) => applyChange(user, change)) : null;
        },

        findChanges: async (userId, ids) =>
            listRows(userId)
                .filter((row) => ids.includes(row.id))
                .map(toChange),

        listChanges: async (userId, { cursor, maxCount }) => {
            const rows = listRows(userId).filter((row) => row.revision > cursor);
            const page = rows.slice(0, maxCount);
            return {
                changes: page.map(toChange),
                cursor: page.at(-1)?.revision ?? cursor,
                more: rows.length > page.length,
            };
        },
    };
};

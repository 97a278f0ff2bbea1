import { sumBy } from 'es-toolkit';

// Formatting the stamp here is cheaper than parsing a Date per row only to serialise it again.
export const CHANGE_COLUMNS = `
    type, id, deleted, data,
    to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"`;

const countDoneSets = (session) =>
    sumBy(session.exercises, ({ sets }) => sets.filter((set) => set.done).length);

const toRow = (change) => ({
    ...change,
    day: change.data?.date,
    doneSetCount: change.type === 'session' && !change.deleted ? countDoneSets(change.data) : 0,
});

const toChange = ({ type, id, updatedAt, deleted, data }) => ({
    type,
    id,
    updatedAt,
    deleted,
    data,
});

export const createRecordModel = (database) => ({
    /**
     * Returns a status per change: 'applied', 'stale', or 'rejected' if its id belongs to a record
     * of another type. Returns null if the user is gone.
     */
    applyChanges: async (userId, changes) => {
        const row = await database.queryRow('SELECT apply_changes($1, $2) AS statuses', [
            userId,
            JSON.stringify(changes.map(toRow)),
        ]);
        return row.statuses;
    },

    findChanges: (userId, ids) =>
        database.queryRows(
            `SELECT ${CHANGE_COLUMNS} FROM records WHERE user_id = $1 AND id = ANY($2)`,
            [userId, ids],
        ),

    /** The page after `cursor`. It ends at `maxCount` records or once it holds `maxBytes`. */
    listChanges: async (userId, { cursor, maxCount, maxBytes }) => {
        const rows = await database.queryRows(
            `SELECT ${CHANGE_COLUMNS}, revision, has_next AS "hasNext"
             FROM (
                 SELECT type, id, updated_at, deleted, data, revision,
                        sum(byte_count) OVER by_revision - byte_count AS preceding_bytes,
                        lead(revision) OVER by_revision IS NOT NULL AS has_next
                 FROM (
                     SELECT * FROM records WHERE user_id = $1 AND revision > $2
                     ORDER BY revision LIMIT $3::integer + 1
                 ) AS candidates
                 WINDOW by_revision AS (ORDER BY revision ROWS UNBOUNDED PRECEDING)
             ) AS page
             WHERE preceding_bytes < $4
             ORDER BY revision LIMIT $3::integer`,
            [userId, cursor, maxCount, maxBytes],
        );
        const lastRow = rows.at(-1);
        return {
            changes: rows.map(toChange),
            cursor: lastRow?.revision ?? cursor,
            more: lastRow?.hasNext ?? false,
        };
    },
});

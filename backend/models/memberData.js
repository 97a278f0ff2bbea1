import { DAYS_PER_BATCH } from '../../common/rules/export/batches.js';
import { selectClubRecords } from './clubRecords.js';
import { departFromClub } from './members.js';
import { CHANGE_COLUMNS } from './records.js';
import { USER_COLUMNS } from './users.js';

const UNDATED_TYPES = ['routine', 'exercise', 'preferences'];

const toRecord = ({ id, updatedAt, data }) => ({ id, updatedAt, ...data });

const selectUndatedRecords = async (transaction, userId) => {
    const rows = await transaction.queryRows(
        `SELECT ${CHANGE_COLUMNS} FROM records
         WHERE user_id = $1 AND type = ANY($2) AND NOT deleted`,
        [userId, UNDATED_TYPES],
    );
    return Object.fromEntries(
        UNDATED_TYPES.map((type) => [type, rows.filter((row) => row.type === type).map(toRecord)]),
    );
};

/** Yields the member's live records of a dated `type` in batches of whole days, oldest first. */
async function* readDatedRecords(transaction, userId, type) {
    await transaction.query(
        `DECLARE record_days NO SCROLL CURSOR FOR
         SELECT json_agg(json_build_array(id, "updatedAt", data)) AS records
         FROM (
             SELECT day, ${CHANGE_COLUMNS} FROM records
             WHERE user_id = $1 AND type = $2 AND NOT deleted
         ) AS live_records
         GROUP BY day ORDER BY day`,
        [userId, type],
    );
    let days;
    do {
        days = await transaction.queryRows(`FETCH ${DAYS_PER_BATCH} FROM record_days`);
        yield days.flatMap((day) =>
            day.records.map(([id, updatedAt, data]) => toRecord({ id, updatedAt, data })),
        );
    } while (days.length === DAYS_PER_BATCH);
    await transaction.query('CLOSE record_days');
}

const selectSnapshot = async (transaction, user) => ({
    user,
    club: await transaction.queryRow(
        `SELECT clubs.id, name, joined_club_at AS "joinedAt"
         FROM users JOIN clubs ON clubs.id = club_id WHERE users.id = $1`,
        [user.id],
    ),
    records: await selectUndatedRecords(transaction, user.id),
    clubRecords: await selectClubRecords(transaction, user.id),
    readBatches: (type) => readDatedRecords(transaction, user.id, type),
});

/** Reads or deletes everything that is stored about one member. */
export const createMemberDataModel = (database) => ({
    listClubRecords: (userId) => selectClubRecords(database, userId),

    /**
     * Returns `consumeSnapshot({ user, club, records, clubRecords, readBatches })`, or null if the
     * user is gone. A connection is held until it settles, so it must not wait for a client.
     */
    readSnapshot: (userId, consumeSnapshot) =>
        database.runTransaction(async (transaction) => {
            await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
            const user = await transaction.queryRow(
                `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
                [userId],
            );
            return user && consumeSnapshot(await selectSnapshot(transaction, user));
        }),

    /** Foreign keys delete or anonymise the member's rows. Codes and counters are keyed by hash. */
    deleteMember: ({ userId, userIdHash, emailHash, successorId }) =>
        database.runTransaction(async (transaction) => {
            await departFromClub(transaction, { userId, successorId });
            await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
            await transaction.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
            await transaction.query(
                "DELETE FROM rate_limits WHERE split_part(key, ':', 2) IN ($1, $2)",
                [userIdHash, emailHash],
            );
        }),
});

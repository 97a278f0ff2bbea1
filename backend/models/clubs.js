import { insertBuiltInLessons } from './lessons.js';
import { insertBuiltInPicks } from './picks.js';

const CLUB_COLUMNS = 'id, name, invite_code AS "inviteCode", created_by AS "createdBy"';

export const createClubModel = (database) => ({
    findClub: (clubId) =>
        database.queryRow(`SELECT ${CLUB_COLUMNS} FROM clubs WHERE id = $1`, [clubId]),

    /** Creates a club with `userId` as its admin. Returns null if that user is in a club. */
    insertClub: ({ userId, name, inviteCode, now }) =>
        database.runTransaction(async (transaction) => {
            const founder = await transaction.queryRow(
                'SELECT id FROM users WHERE id = $1 AND club_id IS NULL FOR NO KEY UPDATE',
                [userId],
            );
            if (!founder) {
                return null;
            }
            const club = await transaction.queryRow(
                `INSERT INTO clubs (name, invite_code, created_by, created_at)
                 VALUES ($1, $2, $3, $4) RETURNING ${CLUB_COLUMNS}`,
                [name, inviteCode, userId, now],
            );
            await transaction.query(
                "UPDATE users SET club_id = $2, role = 'admin', joined_club_at = $3 WHERE id = $1",
                [userId, club.id, now],
            );
            await insertBuiltInLessons(transaction, club.id);
            await insertBuiltInPicks(transaction, club.id);
            return club;
        }),

    /** Returns null for an unknown code. `hasJoined` is false if the user is already in a club. */
    joinClub: ({ userId, inviteCode, now }) =>
        database.runTransaction(async (transaction) => {
            // The lock makes a concurrent deletion of the club or change of its code take turns.
            const club = await transaction.queryRow(
                `SELECT ${CLUB_COLUMNS} FROM clubs WHERE invite_code = $1 FOR SHARE`,
                [inviteCode],
            );
            if (!club) {
                return null;
            }
            const { rowCount } = await transaction.query(
                `UPDATE users SET club_id = $2, role = 'member', joined_club_at = $3
                 WHERE id = $1 AND club_id IS NULL`,
                [userId, club.id, now],
            );
            return { club, hasJoined: rowCount === 1 };
        }),
});

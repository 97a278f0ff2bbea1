import { assertCanChangeMember, chooseSuccessorId, revokesOtherAdmin } from './membershipChecks.js';

const MEMBER_COLUMNS = 'id, display_name AS "displayName", role';

const selectMembers = (queries, clubId) =>
    queries.queryRows(
        `SELECT ${MEMBER_COLUMNS} FROM users WHERE club_id = $1 ORDER BY joined_club_at, id`,
        [clubId],
    );

/** Serialises changes to a club's membership. Lock the club before any of its users. */
const lockMembers = async (transaction, clubId) => {
    await transaction.query('SELECT FROM clubs WHERE id = $1 FOR NO KEY UPDATE', [clubId]);
    return selectMembers(transaction, clubId);
};

/** Locks the club's members and checks `change`, which is `{ adminId, memberId, role? }`. */
const beginMemberChange = async (transaction, clubId, change) => {
    const members = await lockMembers(transaction, clubId);
    assertCanChangeMember(members, change);
    // Otherwise a reported admin could make themselves the only admin, then resolve the reports.
    if (revokesOtherAdmin(members, change)) {
        await transaction.query(
            'UPDATE report_snapshots SET is_author_recused = true WHERE author_id = $1',
            [change.adminId],
        );
    }
};

const saveRole = (transaction, userId, role) =>
    transaction.queryRow(`UPDATE users SET role = $2 WHERE id = $1 RETURNING ${MEMBER_COLUMNS}`, [
        userId,
        role,
    ]);

const clearMembership = (transaction, userId) =>
    transaction.query(
        "UPDATE users SET club_id = NULL, role = 'member', joined_club_at = NULL WHERE id = $1",
        [userId],
    );

const saveInviteCode = (queries, clubId, inviteCode) =>
    queries.query('UPDATE clubs SET invite_code = $2 WHERE id = $1', [clubId, inviteCode]);

/**
 * Takes `departure.userId` out of their club, if any. Call it first in `transaction`: it locks the
 * club, then the user. A club with nobody left is deleted. If the last admin departs,
 * `departure.successorId` is promoted; failing that, the longest-standing member is, or with
 * `departure.isSuccessorRequired` a 409 is thrown.
 */
export const departFromClub = async (transaction, departure) => {
    const { userId } = departure;
    const selectClubId = 'SELECT club_id AS "clubId" FROM users WHERE id = $1';
    const clubId = (await transaction.queryRow(selectClubId, [userId]))?.clubId;
    const members = clubId ? await lockMembers(transaction, clubId) : [];
    const lockedUser = await transaction.queryRow(`${selectClubId} FOR NO KEY UPDATE`, [userId]);
    if (lockedUser?.clubId !== clubId) {
        // The user joined or left a club between the two reads.
        await departFromClub(transaction, departure);
        return;
    }

    const promotedId = chooseSuccessorId(members, departure);
    if (promotedId) {
        await saveRole(transaction, promotedId, 'admin');
    }
    await clearMembership(transaction, userId);
    if (members.length === 1) {
        await transaction.query('DELETE FROM clubs WHERE id = $1', [clubId]);
    }
};

export const createMemberModel = (database) => ({
    /** Returns `{ id, displayName, role }` rows, longest-standing first. */
    listMembers: (clubId) => selectMembers(database, clubId),

    leaveClub: ({ userId, successorId }) =>
        database.runTransaction((transaction) =>
            departFromClub(transaction, { userId, successorId, isSuccessorRequired: true }),
        ),

    changeRole: ({ clubId, adminId, memberId, role }) =>
        database.runTransaction(async (transaction) => {
            await beginMemberChange(transaction, clubId, { adminId, memberId, role });
            return saveRole(transaction, memberId, role);
        }),

    /** Also sets `inviteCode`, so that the member can't rejoin with the code that they know. */
    expelMember: ({ clubId, adminId, memberId, inviteCode, shouldDeleteComments }) =>
        database.runTransaction(async (transaction) => {
            await beginMemberChange(transaction, clubId, { adminId, memberId });
            await clearMembership(transaction, memberId);
            await saveInviteCode(transaction, clubId, inviteCode);
            if (shouldDeleteComments) {
                await transaction.query(
                    'DELETE FROM comments WHERE author_id = $1 AND club_id = $2',
                    [memberId, clubId],
                );
            }
        }),

    replaceInviteCode: (clubId, inviteCode) => saveInviteCode(database, clubId, inviteCode),
});

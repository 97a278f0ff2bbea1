import { pick, remove, sortBy } from 'es-toolkit';
import {
    assertCanChangeMember,
    chooseSuccessorId,
    revokesOtherAdmin,
} from '../../../backend/models/membershipChecks.js';
import { findUserRow } from './users.js';

const NO_MEMBERSHIP = { clubId: null, role: 'member', joinedClubAt: null };

const toMember = (user) => pick(user, ['id', 'displayName', 'role']);

const selectMembers = (tables, clubId) =>
    sortBy(
        tables.users.filter((user) => user.clubId === clubId),
        ['joinedClubAt'],
    ).map(toMember);

const beginMemberChange = (tables, clubId, change) => {
    const members = selectMembers(tables, clubId);
    assertCanChangeMember(members, change);
    if (revokesOtherAdmin(members, change)) {
        for (const { snapshot } of tables.reports) {
            if (snapshot?.authorId === change.adminId) {
                snapshot.isAuthorRecused = true;
            }
        }
    }
};

export const departFromClub = (tables, departure) => {
    const user = findUserRow(tables, departure.userId);
    const members = user.clubId ? selectMembers(tables, user.clubId) : [];
    const promotedId = chooseSuccessorId(members, departure);
    if (promotedId) {
        findUserRow(tables, promotedId).role = 'admin';
    }
    if (members.length === 1) {
        remove(tables.clubs, ({ id }) => id === user.clubId);
    }
    Object.assign(user, NO_MEMBERSHIP);
};

export const createMemberModel = (tables) => {
    const replaceInviteCode = async (clubId, inviteCode) => {
        tables.clubs.find(({ id }) => id === clubId).inviteCode = inviteCode;
    };

    return {
        listMembers: async (clubId) => selectMembers(tables, clubId),

        leaveClub: async (departure) =>
            departFromClub(tables, { ...departure, isSuccessorRequired: true }),

        changeRole: async ({ clubId, adminId, memberId, role }) => {
            beginMemberChange(tables, clubId, { adminId, memberId, role });
            return toMember(Object.assign(findUserRow(tables, memberId), { role }));
        },

        expelMember: async ({ clubId, adminId, memberId, inviteCode, shouldDeleteComments }) => {
            beginMemberChange(tables, clubId, { adminId, memberId });
            Object.assign(findUserRow(tables, memberId), NO_MEMBERSHIP);
            if (shouldDeleteComments) {
                remove(
                    tables.comments,
                    (row) => row.authorId === memberId && row.clubId === clubId,
                );
            }
            await replaceInviteCode(clubId, inviteCode);
        },

        replaceInviteCode,
    };
};

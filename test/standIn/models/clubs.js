import { randomUUID } from 'node:crypto';
import { insertBuiltInContent } from './learning.js';
import { findUserRow } from './users.js';

export const createClubModel = (tables) => ({
    findClub: async (clubId) => tables.clubs.find(({ id }) => id === clubId) ?? null,

    insertClub: async ({ userId, name, inviteCode, now }) => {
        const user = findUserRow(tables, userId);
        if (user.clubId) {
            return null;
        }
        const club = { id: randomUUID(), name, inviteCode, createdBy: userId };
        tables.clubs.push(club);
        insertBuiltInContent(tables, club.id);
        Object.assign(user, { clubId: club.id, role: 'admin', joinedClubAt: now });
        return club;
    },

    joinClub: async ({ userId, inviteCode, now }) => {
        const club = tables.clubs.find((row) => row.inviteCode === inviteCode);
        if (!club) {
            return null;
        }
        const user = findUserRow(tables, userId);
        const hasJoined = !user.clubId;
        if (hasJoined) {
            Object.assign(user, { clubId: club.id, role: 'member', joinedClubAt: now });
        }
        return { club, hasJoined };
    },
});

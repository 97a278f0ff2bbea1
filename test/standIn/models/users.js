import { randomUUID } from 'node:crypto';
import { remove } from 'es-toolkit';

const USER_DEFAULTS = {
    passwordHash: null,
    clubId: null,
    role: 'member',
    joinedClubAt: null,
    disclaimerAccepted: false,
    birthYear: null,
    birthdayConfirmedYear: null,
    heightCm: null,
    weightKg: null,
    sex: null,
    activity: null,
    goal: null,
    targets: null,
    showCalories: true,
    leaderboardOptOut: false,
    lastRevision: 0,
};

export const findUserRow = (tables, userId) => tables.users.find(({ id }) => id === userId);

const toCredentials = (row) => ({ user: { ...row }, passwordHash: row.passwordHash });

export const createUserModel = (tables) => ({
    findCredentials: async (email) => {
        const row = tables.users.find((user) => user.email === email);
        return row ? toCredentials(row) : null;
    },

    insertUser: async ({ email, displayName, now }) => {
        const row = { ...USER_DEFAULTS, id: randomUUID(), email, displayName, createdAt: now };
        tables.users.push(row);
        return toCredentials(row);
    },

    reviseUser: async (userId, getRevisedUser) => {
        const row = findUserRow(tables, userId);
        return row ? { ...Object.assign(row, getRevisedUser(row)) } : null;
    },

    replacePassword: async ({ userId, passwordHash }) => {
        findUserRow(tables, userId).passwordHash = passwordHash;
        remove(tables.tokens, (row) => row.userId === userId);
    },
});

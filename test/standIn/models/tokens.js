import { remove } from 'es-toolkit';
import { findUserRow } from './users.js';

export const createTokenModel = (tables) => {
    const findTokenRow = (tokenHash) => tables.tokens.find((row) => row.tokenHash === tokenHash);

    return {
        insertToken: async ({ tokenHash, userId, now }) => {
            tables.tokens.push({ tokenHash, userId, lastUsedAt: now });
            return true;
        },

        findSignIn: async (tokenHash, cutoff) => {
            const row = findTokenRow(tokenHash);
            const user = row?.lastUsedAt > cutoff && findUserRow(tables, row.userId);
            return user
                ? { user: { ...user }, lastUsedAt: row.lastUsedAt, epoch: tables.epoch }
                : null;
        },

        renewToken: async (tokenHash, now) => {
            findTokenRow(tokenHash).lastUsedAt = now;
        },

        revokeToken: async (tokenHash) => {
            remove(tables.tokens, (row) => row.tokenHash === tokenHash);
        },
    };
};

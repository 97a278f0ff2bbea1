import { randomUUID } from 'node:crypto';
import { remove } from 'es-toolkit';

export const createSignInCodeModel = (tables) => {
    const listUnexpiredRows = (emailHash, now) =>
        tables.signInCodes.filter((row) => row.emailHash === emailHash && row.expiresAt > now);

    return {
        insertCodes: async (codes) => {
            tables.signInCodes.push({ ...codes, id: randomUUID(), wrongAttemptCount: 0 });
        },

        matchLinkCode: async ({ emailHash, codeHash, now }) =>
            listUnexpiredRows(emailHash, now).find((row) => row.linkCodeHash === codeHash)?.id ??
            null,

        matchShortCode: async ({ emailHash, codeHash, now, maxWrongAttempts }) => {
            const row = listUnexpiredRows(emailHash, now).at(-1);
            if (!row || row.wrongAttemptCount >= maxWrongAttempts) {
                return null;
            }
            if (row.shortCodeHash !== codeHash) {
                row.wrongAttemptCount += 1;
                return null;
            }
            return row.id;
        },

        consumeCodes: async (emailHash, codeId) =>
            remove(tables.signInCodes, (row) => row.emailHash === emailHash).some(
                (row) => row.id === codeId,
            ),
    };
};

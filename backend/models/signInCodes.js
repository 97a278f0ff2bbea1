export const createSignInCodeModel = (database) => ({
    insertCodes: ({ emailHash, shortCodeHash, linkCodeHash, expiresAt }) =>
        database.query(
            `INSERT INTO sign_in_codes (email_hash, short_code_hash, link_code_hash, expires_at)
             VALUES ($1, $2, $3, $4)`,
            [emailHash, shortCodeHash, linkCodeHash, expiresAt],
        ),

    /** Returns the id of the unexpired row with this link code, or null. */
    matchLinkCode: async ({ emailHash, codeHash, now }) => {
        const row = await database.queryRow(
            `SELECT id FROM sign_in_codes
             WHERE email_hash = $1 AND link_code_hash = $2 AND expires_at > $3`,
            [emailHash, codeHash, now],
        );
        return row?.id ?? null;
    },

    /** Returns the newest row's id if it has this short code. Otherwise counts a wrong attempt. */
    matchShortCode: async ({ emailHash, codeHash, now, maxWrongAttempts }) => {
        const row = await database.queryRow(
            `UPDATE sign_in_codes
             SET wrong_attempt_count = wrong_attempt_count + (short_code_hash <> $2)::integer
             WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email_hash = $1)
               AND expires_at > $3 AND wrong_attempt_count < $4
             RETURNING id, short_code_hash = $2 AS "isMatch"`,
            [emailHash, codeHash, now, maxWrongAttempts],
        );
        return row?.isMatch ? row.id : null;
    },

    /** Deletes all of an address's codes. Returns false if another request used `codeId` first. */
    consumeCodes: async (emailHash, codeId) => {
        const rows = await database.queryRows(
            'DELETE FROM sign_in_codes WHERE email_hash = $1 RETURNING id',
            [emailHash],
        );
        return rows.some((row) => row.id === codeId);
    },

    purgeCodes: (now) => database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]),
});

import { USER_COLUMNS } from './users.js';

const toSignIn = ({ lastUsedAt, epoch, ...user }) => ({ user, lastUsedAt, epoch });

export const createTokenModel = (database) => ({
    /**
     * Returns false if the account is gone or its hash is no longer `passwordHash`, so that a
     * sign-in in progress can't outlive a password change.
     */
    insertToken: async ({ tokenHash, userId, passwordHash, now }) => {
        const { rowCount } = await database.query(
            `INSERT INTO tokens (token_hash, user_id, last_used_at)
             SELECT $1, id, $4 FROM users
             WHERE id = $2 AND password_hash IS NOT DISTINCT FROM $3
             FOR SHARE`,
            [tokenHash, userId, passwordHash, now],
        );
        return rowCount === 1;
    },

    /** Returns `{ user, lastUsedAt, epoch }`, or null. The epoch saves each sync a round trip. */
    findSignIn: async (tokenHash, cutoff) => {
        const row = await database.queryRow(
            `SELECT ${USER_COLUMNS}, tokens.last_used_at AS "lastUsedAt",
                    (SELECT epoch FROM sync_epoch)
             FROM tokens JOIN users ON users.id = tokens.user_id
             WHERE tokens.token_hash = $1 AND tokens.last_used_at > $2`,
            [tokenHash, cutoff],
        );
        return row && toSignIn(row);
    },

    renewToken: (tokenHash, now) =>
        database.query('UPDATE tokens SET last_used_at = $2 WHERE token_hash = $1', [
            tokenHash,
            now,
        ]),

    revokeToken: (tokenHash) =>
        database.query('DELETE FROM tokens WHERE token_hash = $1', [tokenHash]),

    purgeTokens: (cutoff) =>
        database.query('DELETE FROM tokens WHERE last_used_at <= $1', [cutoff]),
});

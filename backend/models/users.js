/** A user as controllers see it. It never includes the password hash. */
export const USER_COLUMNS = `
    users.id, users.email, users.display_name AS "displayName", users.club_id AS "clubId",
    users.role, users.disclaimer_accepted AS "disclaimerAccepted",
    users.birth_year AS "birthYear", users.birthday_confirmed_year AS "birthdayConfirmedYear",
    users.height_cm AS "heightCm", users.weight_kg AS "weightKg", users.sex, users.activity,
    users.goal, users.targets, users.show_calories AS "showCalories",
    users.leaderboard_opt_out AS "leaderboardOptOut", users.created_at AS "createdAt"`;

const saveOwnFields = (transaction, user) =>
    transaction.queryRow(
        `UPDATE users
         SET display_name = $2, disclaimer_accepted = $3, birth_year = $4,
             birthday_confirmed_year = $5, height_cm = $6, weight_kg = $7, sex = $8, activity = $9,
             goal = $10, targets = $11, show_calories = $12, leaderboard_opt_out = $13
         WHERE id = $1
         RETURNING ${USER_COLUMNS}`,
        [
            user.id,
            user.displayName,
            user.disclaimerAccepted,
            user.birthYear,
            user.birthdayConfirmedYear,
            user.heightCm,
            user.weightKg,
            user.sex,
            user.activity,
            user.goal,
            user.targets,
            user.showCalories,
            user.leaderboardOptOut,
        ],
    );

const toCredentials = ({ passwordHash, ...user }) => ({ user, passwordHash });

export const createUserModel = (database) => ({
    /** Returns `{ user, passwordHash }`, or null. */
    findCredentials: async (email) => {
        const row = await database.queryRow(
            `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
            [email],
        );
        return row && toCredentials(row);
    },

    /** Returns `{ user, passwordHash }`, of the existing account if `email` has one. */
    insertUser: async ({ email, displayName, now }) =>
        toCredentials(
            await database.queryRow(
                `INSERT INTO users (email, display_name, created_at) VALUES ($1, $2, $3)
                 ON CONFLICT (email) DO UPDATE SET email = excluded.email
                 RETURNING ${USER_COLUMNS}, password_hash AS "passwordHash"`,
                [email, displayName, now],
            ),
        ),

    /** Stores `getRevisedUser(user)` under the row's lock. Returns null if the user is gone. */
    reviseUser: (userId, getRevisedUser) =>
        database.runTransaction(async (transaction) => {
            const user = await transaction.queryRow(
                `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
                [userId],
            );
            return user && saveOwnFields(transaction, getRevisedUser(user));
        }),

    /** Also revokes all of the user's tokens. */
    replacePassword: ({ userId, passwordHash }) =>
        database.runTransaction(async (transaction) => {
            await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
                userId,
                passwordHash,
            ]);
            await transaction.query('DELETE FROM tokens WHERE user_id = $1', [userId]);
        }),
});

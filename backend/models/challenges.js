// $1 is the club, $2 the member and $3 the day before which a challenge has ended everywhere.
// Counting the participants of every ended challenge would dominate the cost of the list.
const SELECT_CHALLENGES = `
    SELECT id, club_id AS "clubId", title, metric, goal,
           start_date AS "startDate", end_date AS "endDate",
           user_id IS NOT NULL AS joined, coalesce(progress, 0) AS progress,
           CASE WHEN end_date >= $3
                THEN (SELECT count(*) FROM challenge_entries WHERE challenge_id = id)
           END AS "participantCount"
    FROM challenges LEFT JOIN challenge_entries ON challenge_id = id AND user_id = $2
    WHERE club_id = $1`;

const recomputeProgress = async (transaction, challengeId) => {
    // Waits for syncs in progress, so that the next statement's snapshot includes their logs.
    await transaction.query(
        'SELECT FROM challenge_entries WHERE challenge_id = $1 ORDER BY user_id FOR NO KEY UPDATE',
        [challengeId],
    );
    await transaction.query(
        `UPDATE challenge_entries SET progress = compute_challenge_progress(challenges, user_id)
         FROM challenges WHERE id = $1 AND challenge_id = id`,
        [challengeId],
    );
};

export const createChallengeModel = (database) => {
    /** Runs a statement that returns a challenge's id. Resolves with that id, or null. */
    const writeChallenge = (text, keyValues, { title, metric, goal, startDate, endDate }) =>
        database.runTransaction(async (transaction) => {
            const values = [...keyValues, title, metric, goal, startDate, endDate];
            const challenge = await transaction.queryRow(text, values);
            if (challenge) {
                await recomputeProgress(transaction, challenge.id);
            }
            return challenge?.id ?? null;
        });

    return {
        /** Every challenge that ends on `cutoffDay` or later, and the latest `maxPastCount` others. */
        listChallenges: (user, { cutoffDay, maxPastCount }) =>
            database.queryRows(
                `(${SELECT_CHALLENGES} AND end_date >= $3)
                 UNION ALL
                 (${SELECT_CHALLENGES} AND end_date < $3 ORDER BY end_date DESC, id LIMIT $4)
                 ORDER BY "endDate" DESC, id`,
                [user.clubId, user.id, cutoffDay, maxPastCount],
            ),

        findChallenge: (user, challengeId, cutoffDay) =>
            database.queryRow(`${SELECT_CHALLENGES} AND id = $4`, [
                user.clubId,
                user.id,
                cutoffDay,
                challengeId,
            ]),

        /** Replaces the fields of a challenge that was created with the same `requestId`. */
        insertChallenge: (clubId, { requestId, ...fields }) =>
            writeChallenge(
                `INSERT INTO challenges
                     (club_id, request_id, title, metric, goal, start_date, end_date)
                 VALUES ($1, $2, $3, $4, $5, $6, $7)
                 ON CONFLICT (club_id, request_id) DO UPDATE
                 SET title = $3, metric = $4, goal = $5, start_date = $6, end_date = $7
                 RETURNING id`,
                [clubId, requestId],
                fields,
            ),

        updateChallenge: (clubId, challengeId, fields) =>
            writeChallenge(
                `UPDATE challenges
                 SET title = $3, metric = $4, goal = $5, start_date = $6, end_date = $7
                 WHERE club_id = $1 AND id = $2 RETURNING id`,
                [clubId, challengeId],
                fields,
            ),

        /** Returns whether the challenge existed. */
        deleteChallenge: async (clubId, challengeId) => {
            const { rowCount } = await database.query(
                'DELETE FROM challenges WHERE club_id = $1 AND id = $2',
                [clubId, challengeId],
            );
            return rowCount === 1;
        },

        insertEntry: ({ userId, challengeId, now }) =>
            database.runTransaction(async (transaction) => {
                // A concurrent sync or edit would not see the new entry, so it has to take turns.
                await transaction.query('SELECT FROM users WHERE id = $1 FOR SHARE', [userId]);
                await transaction.query('SELECT FROM challenges WHERE id = $1 FOR SHARE', [
                    challengeId,
                ]);
                await transaction.query(
                    `INSERT INTO challenge_entries (challenge_id, user_id, progress, joined_at)
                     SELECT challenges.id, users.id,
                            compute_challenge_progress(challenges, users.id), $3
                     FROM challenges JOIN users USING (club_id)
                     WHERE challenges.id = $1 AND users.id = $2
                     ON CONFLICT DO NOTHING`,
                    [challengeId, userId, now],
                );
            }),

        deleteEntry: ({ userId, challengeId }) =>
            database.query(
                'DELETE FROM challenge_entries WHERE challenge_id = $1 AND user_id = $2',
                [challengeId, userId],
            ),
    };
};

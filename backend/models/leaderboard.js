/** Both lists hold unsorted `{ userId, displayName, value }`, without members who opted out. */
export const createLeaderboardModel = (database) => ({
    listWeekScores: (clubId, weekStart) =>
        database.queryRows(
            `SELECT id AS "userId", display_name AS "displayName",
                    (SELECT coalesce(sum(session_count), 0) FROM daily_activity
                     WHERE user_id = users.id AND day BETWEEN $2::date AND $2::date + 6) AS value
             FROM users WHERE club_id = $1 AND NOT leaderboard_opt_out`,
            [clubId, weekStart],
        ),

    listChallengeScores: (clubId, challengeId) =>
        database.queryRows(
            `SELECT id AS "userId", display_name AS "displayName", progress AS value
             FROM users JOIN challenge_entries ON user_id = id
             WHERE club_id = $1 AND challenge_id = $2 AND NOT leaderboard_opt_out`,
            [clubId, challengeId],
        ),
});

// A member's own club and lesson rows, oldest first. No query may return another member's data.
const QUERIES_BY_LIST = {
    posts: `
        SELECT posts.id, club_id AS "clubId", clubs.name AS "clubName", body, hidden, removed,
               posts.created_at AS "createdAt", edited_at AS "editedAt"
        FROM posts JOIN clubs ON clubs.id = club_id
        WHERE author_id = $1 ORDER BY position`,
    comments: `
        SELECT id, post_id AS "postId", author_name AS "authorName", body, hidden, removed,
               created_at AS "createdAt"
        FROM comments WHERE author_id = $1 ORDER BY position`,
    reactions: `
        SELECT post_id AS "postId", posts.created_at AS "postCreatedAt", type
        FROM reactions JOIN posts ON posts.id = post_id
        WHERE user_id = $1 ORDER BY position`,
    reports: `
        SELECT id, target_type AS "targetType", target_id AS "targetId", reason, note, state,
               created_at AS "createdAt"
        FROM reports WHERE reporter_id = $1 ORDER BY created_at, id`,
    resolvedReports: `
        SELECT target_type AS "targetType", target_id AS "targetId", state
        FROM reports WHERE resolved_by = $1
        GROUP BY target_type, target_id, state ORDER BY min(created_at), target_id`,
    foundedClubs: `
        SELECT id, name, created_at AS "createdAt"
        FROM clubs WHERE created_by = $1 ORDER BY created_at, id`,
    challengeEntries: `
        SELECT challenge_id AS "challengeId", title AS "challengeTitle", metric, goal,
               start_date AS "startDate", end_date AS "endDate", progress, joined_at AS "joinedAt"
        FROM challenge_entries JOIN challenges ON challenges.id = challenge_id
        WHERE user_id = $1 ORDER BY joined_at, challenge_id`,
    lessonProgress: `
        SELECT lesson_id AS "lessonId", lesson_title AS "lessonTitle", score, total,
               completed_at AS "completedAt"
        FROM lesson_progress WHERE user_id = $1 ORDER BY completed_at, lesson_id`,
};

/** The rows of each of the export's CLUB_RECORD_LISTS. */
export const selectClubRecords = async (queries, userId) => {
    const rowsByList = {};
    for (const [listName, text] of Object.entries(QUERIES_BY_LIST)) {
        rowsByList[listName] = await queries.queryRows(text, [userId]);
    }
    return rowsByList;
};

/** The state of viewer $2's report on a row of `table`, or NULL. */
export const createReportStateColumn = (table) =>
    `(SELECT state FROM reports WHERE reporter_id = $2 AND target_id = ${table}.id)
     AS "myReportState"`;

// $1 is the club and $2 the viewer. An author who is no longer in the club is NULL.
const SELECT_VISIBLE_POSTS = `
    SELECT posts.id, posts.position, posts.club_id AS "clubId", posts.body, posts.hidden,
           authors.id AS "authorId",
           authors.display_name AS "authorName", authors.role AS "authorRole",
           posts.created_at AS "createdAt", posts.edited_at AS "editedAt",
           posts.reaction_counts AS reactions, posts.comment_count AS "commentCount",
           (SELECT type FROM reactions WHERE post_id = posts.id AND user_id = $2) AS "myReaction",
           ${createReportStateColumn('posts')}
    FROM posts
    LEFT JOIN users AS authors ON authors.id = posts.author_id AND authors.club_id = $1
    WHERE posts.club_id = $1 AND NOT posts.hidden`;

const selectPost = (queries, { clubId, userId, postId }) =>
    queries.queryRow(`${SELECT_VISIBLE_POSTS} AND posts.id = $3`, [clubId, userId, postId]);

/**
 * Returns the post's `{ hidden }`, or null. Triggers update the post's row, so a write to its
 * reactions, comments or reports takes this lock first to avoid a deadlock.
 */
export const lockPost = (transaction, { clubId, postId }) =>
    transaction.queryRow(
        'SELECT hidden FROM posts WHERE club_id = $1 AND id = $2 FOR NO KEY UPDATE',
        [clubId, postId],
    );

/** Each method takes the `clubId` and `userId` of the caller, and treats a hidden post as missing. */
export const createPostModel = (database) => ({
    listPosts: ({ clubId, userId, after = Number.MAX_SAFE_INTEGER, limit }) =>
        database.queryRows(
            `${SELECT_VISIBLE_POSTS} AND posts.position < $3 ORDER BY posts.position DESC LIMIT $4`,
            [clubId, userId, after, limit],
        ),

    findPost: (scope) => selectPost(database, scope),

    /** Returns the existing post if the author has already sent `requestId`. */
    insertPost: async ({ clubId, userId, requestId, body, now }) => {
        const { id } = await database.queryRow(
            `INSERT INTO posts (club_id, author_id, request_id, body, created_at)
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT (author_id, club_id, request_id) DO UPDATE SET body = posts.body
             RETURNING id`,
            [clubId, userId, requestId, body, now],
        );
        return selectPost(database, { clubId, userId, postId: id });
    },

    revisePost: async ({ body, now, ...scope }) => {
        await database.query(
            `UPDATE posts SET body = $4, edited_at = $5
             WHERE club_id = $1 AND author_id = $2 AND id = $3 AND NOT hidden AND body <> $4`,
            [scope.clubId, scope.userId, scope.postId, body, now],
        );
        return selectPost(database, scope);
    },

    /** Returns whether the post existed, hidden or not. */
    deletePost: async ({ clubId, postId }) => {
        const { rowCount } = await database.query(
            'DELETE FROM posts WHERE club_id = $1 AND id = $2',
            [clubId, postId],
        );
        return rowCount === 1;
    },

    /** A null `type` removes the caller's reaction. Returns the post, or null. */
    saveReaction: ({ type, ...scope }) =>
        database.runTransaction(async (transaction) => {
            const post = await lockPost(transaction, scope);
            if (!post || post.hidden) {
                return null;
            }
            const key = [scope.postId, scope.userId];
            if (type) {
                await transaction.query(
                    `INSERT INTO reactions (post_id, user_id, type) VALUES ($1, $2, $3)
                     ON CONFLICT (post_id, user_id) DO UPDATE SET type = excluded.type`,
                    [...key, type],
                );
            } else {
                await transaction.query(
                    'DELETE FROM reactions WHERE post_id = $1 AND user_id = $2',
                    key,
                );
            }
            return selectPost(transaction, scope);
        }),
});

import { createReportStateColumn, lockPost } from './posts.js';

// $1 is the club and $2 the viewer.
const SELECT_VISIBLE_COMMENTS = `
    SELECT comments.id, comments.position, comments.post_id AS "postId", comments.body,
           comments.hidden, authors.id AS "authorId",
           coalesce(authors.display_name, comments.author_name) AS "authorName",
           authors.role AS "authorRole", comments.created_at AS "createdAt",
           ${createReportStateColumn('comments')}
    FROM comments
    LEFT JOIN users AS authors ON authors.id = comments.author_id AND authors.club_id = $1
    WHERE comments.club_id = $1 AND NOT comments.hidden`;

const selectComment = (queries, { clubId, userId, commentId }) =>
    queries.queryRow(`${SELECT_VISIBLE_COMMENTS} AND comments.id = $3`, [
        clubId,
        userId,
        commentId,
    ]);

export const createCommentModel = (database) => ({
    listComments: ({ clubId, userId, postId, after = 0, limit }) =>
        database.queryRows(
            `${SELECT_VISIBLE_COMMENTS} AND comments.post_id = $3 AND comments.position > $4
             ORDER BY comments.position LIMIT $5`,
            [clubId, userId, postId, after, limit],
        ),

    findComment: (scope) => selectComment(database, scope),

    /** Returns the existing comment for a repeated `requestId`, or null if the post is missing. */
    insertComment: ({ clubId, userId, postId, authorName, requestId, body, now }) =>
        database.runTransaction(async (transaction) => {
            const post = await lockPost(transaction, { clubId, postId });
            if (!post || post.hidden) {
                return null;
            }
            const { id } = await transaction.queryRow(
                `INSERT INTO comments
                     (club_id, author_id, post_id, author_name, request_id, body, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7)
                 ON CONFLICT (author_id, post_id, request_id) DO UPDATE SET body = comments.body
                 RETURNING id`,
                [clubId, userId, postId, authorName, requestId, body, now],
            );
            return selectComment(transaction, { clubId, userId, commentId: id });
        }),

    removeComment: ({ clubId, postId, commentId }) =>
        database.runTransaction(async (transaction) => {
            await lockPost(transaction, { clubId, postId });
            await transaction.query('DELETE FROM comments WHERE club_id = $1 AND id = $2', [
                clubId,
                commentId,
            ]);
        }),
});

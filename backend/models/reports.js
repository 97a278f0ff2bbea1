import { HIDING_REPORT_COUNT } from '../../common/rules/feed.js';
import { lockPost } from './posts.js';

const TABLES_BY_TARGET_TYPE = { post: 'posts', comment: 'comments' };

const selectTarget = (transaction, { clubId, targetType, targetId }) =>
    transaction.queryRow(
        `SELECT targets.post_id AS "postId", targets.author_id AS "authorId", targets.body,
                coalesce(authors.display_name, targets.author_name) AS "authorName",
                targets.hidden, targets.removed
         FROM report_targets AS targets
         LEFT JOIN users AS authors ON authors.id = targets.author_id AND authors.club_id = $1
         WHERE targets.club_id = $1 AND targets.type = $2 AND targets.id = $3`,
        [clubId, targetType, targetId],
    );

/** Returns the target as it is under its post's lock, so that concurrent reports are all counted. */
const lockTarget = async (transaction, scope) => {
    const target = await selectTarget(transaction, scope);
    if (!target) {
        return null;
    }
    await lockPost(transaction, { clubId: scope.clubId, postId: target.postId });
    return selectTarget(transaction, scope);
};

const saveVisibility = (transaction, { clubId, targetType, targetId }, { hidden, removed }) =>
    transaction.query(
        `UPDATE ${TABLES_BY_TARGET_TYPE[targetType]} SET hidden = $3, removed = $4
         WHERE club_id = $1 AND id = $2`,
        [clubId, targetId, hidden, removed],
    );

export const createReportModel = (database) => ({
    /** Returns `{ report }`, or `{ refusal }`, which is 'duplicate' or 'missing'. */
    insertReport: ({ reporterId, reason, note, now, ...scope }) =>
        database.runTransaction(async (transaction) => {
            const { clubId, targetType, targetId } = scope;
            const target = await lockTarget(transaction, scope);
            const earlierReport = await transaction.queryRow(
                'SELECT id FROM reports WHERE club_id = $1 AND reporter_id = $2 AND target_id = $3',
                [clubId, reporterId, targetId],
            );
            if (earlierReport) {
                return { refusal: 'duplicate' };
            }
            if (!target || target.removed) {
                return { refusal: 'missing' };
            }

            const report = await transaction.queryRow(
                `INSERT INTO reports
                     (club_id, target_type, target_id, post_id, reporter_id, reason, note, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
                 RETURNING id, target_type AS "targetType", target_id AS "targetId", reason, note,
                           state`,
                [clubId, targetType, targetId, target.postId, reporterId, reason, note, now],
            );
            await transaction.query(
                `INSERT INTO report_snapshots (report_id, author_id, author_name, body)
                 VALUES ($1, $2, $3, $4)`,
                [report.id, target.authorId, target.authorName, target.body],
            );
            const { count } = await transaction.queryRow(
                `SELECT count(*) FROM reports
                 WHERE club_id = $1 AND state = 'open' AND target_id = $2`,
                [clubId, targetId],
            );
            if (count >= HIDING_REPORT_COUNT) {
                await saveVisibility(transaction, scope, { hidden: true, removed: false });
            }
            return { report };
        }),

    /**
     * One row per open report, oldest first, and one without a report per hidden target, which keeps
     * it in the queue after its reporters have deleted their accounts.
     */
    listQueueRows: (clubId) =>
        database.queryRows(
            `WITH entries AS (
                 SELECT id AS report_id, target_type, target_id, post_id
                 FROM reports WHERE club_id = $1 AND state = 'open'
                 UNION ALL
                 SELECT NULL, type, id, post_id
                 FROM report_targets WHERE club_id = $1 AND hidden AND NOT removed
             )
             SELECT entries.target_type AS "targetType", entries.target_id AS "targetId",
                    reports.reason, reports.note, snapshots.body AS "reportedBody",
                    snapshots.author_name AS "reportedName", targets.body AS "currentBody",
                    targets.hidden, authors.id AS "authorId", authors.display_name AS "authorName",
                    posts.id AS "postId", posts.body AS "postBody",
                    snapshots.is_author_recused AS "isAuthorRecused"
             FROM entries
             LEFT JOIN reports ON reports.id = entries.report_id
             LEFT JOIN report_snapshots AS snapshots ON snapshots.report_id = entries.report_id
             LEFT JOIN report_targets AS targets ON targets.id = entries.target_id
             LEFT JOIN users AS authors
                    ON authors.id = coalesce(targets.author_id, snapshots.author_id)
             LEFT JOIN posts ON posts.id = entries.post_id AND NOT posts.hidden
             WHERE coalesce(targets.body, snapshots.body) IS NOT NULL
             ORDER BY reports.created_at, reports.id`,
            [clubId],
        ),

    /** Returns false if the target has left the queue since the caller read it. */
    resolveReports: ({ adminId, state, ...scope }) =>
        database.runTransaction(async (transaction) => {
            const target = await lockTarget(transaction, scope);
            const reports = await transaction.queryRows(
                `UPDATE reports SET state = $3, resolved_by = $4
                 WHERE club_id = $1 AND state = 'open' AND target_id = $2 RETURNING id`,
                [scope.clubId, scope.targetId, state, adminId],
            );
            const isAwaitingReview = target?.hidden && !target.removed;
            if (reports.length === 0 && !isAwaitingReview) {
                return false;
            }
            await transaction.query('DELETE FROM report_snapshots WHERE report_id = ANY ($1)', [
                reports.map(({ id }) => id),
            ]);
            const isRemoved = state === 'removed';
            await saveVisibility(transaction, scope, { hidden: isRemoved, removed: isRemoved });
            return true;
        }),
});

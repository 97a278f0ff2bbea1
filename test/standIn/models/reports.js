import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { HIDING_REPORT_COUNT } from '../../../common/rules/feed.js';
import { findPostRow, toItem } from './posts.js';
import { findUserRow } from './users.js';

export const createReportModel = (tables) => {
    const getTargetRows = (targetType) => (targetType === 'post' ? tables.posts : tables.comments);

    const findTargetRow = ({ clubId, targetType, targetId }) =>
        getTargetRows(targetType).find((row) => row.clubId === clubId && row.id === targetId);

    const listOpenReports = (clubId) =>
        tables.reports.filter((row) => row.clubId === clubId && row.state === 'open');

    const listTargetReports = ({ clubId, targetId }) =>
        listOpenReports(clubId).filter((row) => row.targetId === targetId);

    const listHiddenTargets = (clubId, targetType) =>
        getTargetRows(targetType)
            .filter((row) => row.clubId === clubId && row.hidden && !row.removed)
            .map(({ id, postId = id }) => ({ clubId, targetType, targetId: id, postId }));

    const toQueueRow = (entry) => {
        const target = findTargetRow(entry);
        const author = findUserRow(tables, (target ?? entry.snapshot).authorId);
        const snapshot = author && entry.snapshot;
        const post = findPostRow(tables, entry);
        return {
            ...pick(entry, ['targetType', 'targetId', 'reason', 'note']),
            reportedBody: snapshot?.body,
            reportedName: snapshot?.authorName,
            isAuthorRecused: snapshot?.isAuthorRecused,
            currentBody: target?.body ?? null,
            hidden: target?.hidden,
            authorId: author?.id ?? null,
            authorName: author?.displayName ?? null,
            postId: post?.id ?? null,
            postBody: post?.body,
        };
    };

    return {
        insertReport: async ({ now, ...fields }) => {
            const { reporterId, targetId } = fields;
            const target = findTargetRow(fields);
            if (
                tables.reports.some(
                    (row) => row.reporterId === reporterId && row.targetId === targetId,
                )
            ) {
                return { refusal: 'duplicate' };
            }
            if (!target || target.removed) {
                return { refusal: 'missing' };
            }
            const { authorName, body } = toItem(tables, target, reporterId);
            const row = {
                ...fields,
                id: randomUUID(),
                postId: target.postId ?? target.id,
                state: 'open',
                resolvedBy: null,
                createdAt: now,
                snapshot: { authorId: target.authorId, authorName, body },
            };
            tables.reports.push(row);
            target.hidden ||= listTargetReports(fields).length >= HIDING_REPORT_COUNT;
            return {
                report: pick(row, ['id', 'targetType', 'targetId', 'reason', 'note', 'state']),
            };
        },

        listQueueRows: async (clubId) =>
            [
                ...listOpenReports(clubId),
                ...listHiddenTargets(clubId, 'post'),
                ...listHiddenTargets(clubId, 'comment'),
            ]
                .map(toQueueRow)
                .filter((row) => row.currentBody || row.reportedBody),

        resolveReports: async ({ adminId, state, ...scope }) => {
            for (const report of listTargetReports(scope)) {
                Object.assign(report, { state, resolvedBy: adminId, snapshot: null });
            }
            const target = findTargetRow(scope);
            if (target) {
                Object.assign(target, {
                    hidden: state === 'removed',
                    removed: state === 'removed',
                });
            }
            return true;
        },
    };
};

import { compact, groupBy, sortBy, uniq } from 'es-toolkit';
import { FORMER_ADMIN_NAME } from '../../common/rules/feed.js';
import { canResolveReports, normalizeName } from '../../common/rules/membership.js';

const listDistinct = (rows, field) => uniq(compact(rows.map((row) => row[field])));

const toQueueItemView = (rows, { adminId, members }) => {
    const [{ targetType, targetId, authorId, authorName, currentBody, hidden, postId, postBody }] =
        rows;
    const reports = rows.filter(({ reason }) => reason);
    const reportedBodies = listDistinct(rows, 'reportedBody');
    const [body = currentBody, ...laterBodies] = reportedBodies;
    const authorRole = members.find(({ id }) => id === authorId)?.role ?? null;
    const normalizedAuthorName = authorName && normalizeName(authorName);
    return {
        targetType,
        targetId,
        body,
        laterBodies: uniq(compact([...laterBodies, currentBody])).filter((text) => text !== body),
        hidden: Boolean(hidden),
        isDeleted: currentBody === null,
        post: postId && { id: postId, body: postBody },
        authorId,
        authorName: authorName ?? FORMER_ADMIN_NAME,
        authorRole,
        earlierAuthorNames: listDistinct(rows, 'reportedName').filter(
            (name) => name !== authorName,
        ),
        isAuthorNameShared: members.some(
            ({ id, normalizedName }) => id !== authorId && normalizedName === normalizedAuthorName,
        ),
        reportCount: reports.length,
        reasons: reports.map(({ reason }) => reason),
        // A note is in the reporter's own words, which could identify them to the author.
        notes: authorId === adminId ? [] : listDistinct(reports, 'note'),
        canResolve: canResolveReports(members, {
            adminId,
            authorId,
            isAuthorRecused: rows.some((row) => row.isAuthorRecused),
        }),
    };
};

/** One item per target, hidden ones first and then the longest waiting. It names no reporter. */
export const toQueueView = (rows, { adminId, members }) => {
    const viewer = {
        adminId,
        members: members.map((member) => ({
            ...member,
            normalizedName: normalizeName(member.displayName),
        })),
    };
    const items = Object.values(groupBy(rows, ({ targetId }) => targetId)).map((targetRows) =>
        toQueueItemView(targetRows, viewer),
    );
    return { items: sortBy(items, [({ hidden }) => !hidden]), next: null };
};

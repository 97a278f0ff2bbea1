import { randomUUID } from 'node:crypto';
import { pick, remove } from 'es-toolkit';
import { REACTION_TYPES } from '../../../common/rules/feed.js';

/** Inserts a post or comment into `rows`, unless its author has already sent its `requestId`. */
export const insertItemRow = (rows, fields) => {
    const existingRow = rows.find(
        ({ authorId, requestId }) =>
            requestId && requestId === fields.requestId && authorId === fields.authorId,
    );
    if (existingRow) {
        return existingRow;
    }
    const position = (rows.at(-1)?.position ?? 0) + 1;
    rows.push({ id: randomUUID(), position, hidden: false, removed: false, ...fields });
    return rows.at(-1);
};

/** The fields that a post and a comment share, as `userId` sees them. */
export const toItem = (tables, row, userId) => {
    const author = tables.users.find(
        ({ id, clubId }) => id === row.authorId && clubId === row.clubId,
    );
    const report = tables.reports.find(
        ({ reporterId, targetId }) => reporterId === userId && targetId === row.id,
    );
    return {
        ...pick(row, ['id', 'position', 'body', 'hidden', 'createdAt']),
        authorId: author?.id ?? null,
        authorName: author?.displayName ?? row.authorName ?? null,
        authorRole: author?.role ?? null,
        myReportState: report?.state ?? null,
    };
};

export const listVisibleRows = (rows, clubId) =>
    rows.filter((row) => row.clubId === clubId && !row.hidden);

export const findPostRow = (tables, { clubId, postId }) =>
    listVisibleRows(tables.posts, clubId).find(({ id }) => id === postId);

export const createPostModel = (tables) => {
    const toPost = (row, userId) => {
        const reactions = tables.reactions.filter(({ postId }) => postId === row.id);
        const countReactions = (type) =>
            reactions.filter((reaction) => reaction.type === type).length;
        return {
            ...toItem(tables, row, userId),
            clubId: row.clubId,
            editedAt: row.editedAt ?? null,
            reactions: Object.fromEntries(
                REACTION_TYPES.map((type) => [type, countReactions(type)]),
            ),
            myReaction: reactions.find((reaction) => reaction.userId === userId)?.type ?? null,
            commentCount: tables.comments.filter(
                ({ postId, hidden }) => postId === row.id && !hidden,
            ).length,
        };
    };

    const findPost = async (scope) => {
        const row = findPostRow(tables, scope);
        return row ? toPost(row, scope.userId) : null;
    };

    return {
        listPosts: async ({ clubId, userId, after = Infinity, limit }) =>
            listVisibleRows(tables.posts, clubId)
                .filter(({ position }) => position < Number(after))
                .reverse()
                .slice(0, limit)
                .map((row) => toPost(row, userId)),

        findPost,

        insertPost: async ({ userId, now, ...fields }) =>
            toPost(
                insertItemRow(tables.posts, { ...fields, authorId: userId, createdAt: now }),
                userId,
            ),

        revisePost: ({ body, now, ...scope }) => {
            const row = findPostRow(tables, scope);
            if (row.body !== body) {
                Object.assign(row, { body, editedAt: now });
            }
            return findPost(scope);
        },

        deletePost: async ({ clubId, postId }) => {
            const [post] = remove(
                tables.posts,
                (row) => row.clubId === clubId && row.id === postId,
            );
            if (post) {
                remove(tables.comments, (row) => row.postId === postId);
                remove(tables.reactions, (row) => row.postId === postId);
            }
            return Boolean(post);
        },

        saveReaction: async ({ type, ...scope }) => {
            const { postId, userId } = scope;
            if (!findPostRow(tables, scope)) {
                return null;
            }
            remove(tables.reactions, (row) => row.postId === postId && row.userId === userId);
            if (type) {
                tables.reactions.push({ postId, userId, type });
            }
            return findPost(scope);
        },
    };
};

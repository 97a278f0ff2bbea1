import { remove } from 'es-toolkit';
import { findPostRow, insertItemRow, listVisibleRows, toItem } from './posts.js';

export const createCommentModel = (tables) => {
    const toComment = (row, userId) => ({ ...toItem(tables, row, userId), postId: row.postId });

    return {
        listComments: async ({ clubId, userId, postId, after = 0, limit }) =>
            listVisibleRows(tables.comments, clubId)
                .filter((row) => row.postId === postId && row.position > Number(after))
                .slice(0, limit)
                .map((row) => toComment(row, userId)),

        findComment: async ({ clubId, userId, commentId }) => {
            const row = listVisibleRows(tables.comments, clubId).find(({ id }) => id === commentId);
            return row ? toComment(row, userId) : null;
        },

        insertComment: async ({ userId, now, ...fields }) => {
            if (!findPostRow(tables, fields)) {
                return null;
            }
            const row = insertItemRow(tables.comments, {
                ...fields,
                authorId: userId,
                createdAt: now,
            });
            return toComment(row, userId);
        },

        removeComment: async ({ commentId }) => {
            remove(tables.comments, ({ id }) => id === commentId);
        },
    };
};

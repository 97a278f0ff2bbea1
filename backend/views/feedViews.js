import { omit } from 'es-toolkit';
import { FORMER_ADMIN_NAME } from '../../common/rules/feed.js';

export const toCommentView = (comment) => omit(comment, ['position']);

export const toPostView = (post) => ({
    ...omit(post, ['position']),
    authorName: post.authorName ?? FORMER_ADMIN_NAME,
});

/** `rows` were read with a limit of `pageSize + 1`, so an extra row means that a page follows. */
export const toPageView = (rows, pageSize, toItemView) => ({
    items: rows.slice(0, pageSize).map(toItemView),
    next: rows.length > pageSize ? String(rows[pageSize - 1].position) : null,
});

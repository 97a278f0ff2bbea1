import { commentSchema, feedPageSchema } from '../../common/rules/feedSchemas.js';
import { createForbiddenError, createNotFoundError, parseInput } from '../errors.js';
import { toCommentView, toPageView } from '../views/feedViews.js';
import { getCallerScope, getPostScope, requirePostFound } from './postController.js';

const COMMENTS_PER_PAGE = 100;

export const createCommentController = ({ models, clock, rateLimits }) => ({
    listComments: async (request, response) => {
        const { after } = parseInput(feedPageSchema, request.query);
        const scope = getPostScope(request);
        requirePostFound(await models.posts.findPost(scope));
        const rows = await models.comments.listComments({
            ...scope,
            after,
            limit: COMMENTS_PER_PAGE + 1,
        });
        response.json(toPageView(rows, COMMENTS_PER_PAGE, toCommentView));
    },

    createComment: async (request, response) => {
        const fields = parseInput(commentSchema, request.body);
        await rateLimits.postsAndComments.countAttempt(request.user.id);
        const comment = await models.comments.insertComment({
            ...fields,
            ...getPostScope(request),
            authorName: request.user.displayName,
            now: clock.now(),
        });
        response.status(201).json(toCommentView(requirePostFound(comment)));
    },

    removeComment: async (request, response) => {
        const { user } = request;
        const scope = { ...getCallerScope(request), commentId: request.params.id };
        const comment = await models.comments.findComment(scope);
        if (!comment) {
            throw createNotFoundError("That comment isn't here any more.");
        }
        if (comment.authorId !== user.id && user.role !== 'admin') {
            throw createForbiddenError();
        }
        await models.comments.removeComment({ ...scope, postId: comment.postId });
        response.status(204).end();
    },
});

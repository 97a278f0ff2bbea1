import { feedPageSchema, postSchema, reactionSchema } from '../../common/rules/feedSchemas.js';
import { createForbiddenError, createNotFoundError, parseInput } from '../errors.js';
import { toPageView, toPostView } from '../views/feedViews.js';

const POSTS_PER_PAGE = 20;

export const getCallerScope = ({ user }) => ({ clubId: user.clubId, userId: user.id });

export const getPostScope = (request) => ({
    ...getCallerScope(request),
    postId: request.params.id,
});

/** Returns `result`, or throws a 404 if the model found no post. */
export const requirePostFound = (result) => {
    if (!result) {
        throw createNotFoundError("That announcement isn't here any more.");
    }
    return result;
};

export const createPostController = ({ models, clock, rateLimits }) => {
    const sendPost = (response, post) => response.json(toPostView(requirePostFound(post)));

    const saveReaction = async (request, response, type) =>
        sendPost(response, await models.posts.saveReaction({ ...getPostScope(request), type }));

    return {
        listPosts: async (request, response) => {
            const rows = await models.posts.listPosts({
                ...parseInput(feedPageSchema, request.query),
                ...getCallerScope(request),
                limit: POSTS_PER_PAGE + 1,
            });
            response.json(toPageView(rows, POSTS_PER_PAGE, toPostView));
        },

        showPost: async (request, response) =>
            sendPost(response, await models.posts.findPost(getPostScope(request))),

        createPost: async (request, response) => {
            const fields = parseInput(postSchema, request.body);
            await rateLimits.postsAndComments.countAttempt(request.user.id);
            const post = await models.posts.insertPost({
                ...fields,
                ...getCallerScope(request),
                now: clock.now(),
            });
            sendPost(response.status(201), post);
        },

        // Only the author may edit, so that no admin can put words under another's name.
        editPost: async (request, response) => {
            const { body } = parseInput(postSchema, request.body);
            const scope = getPostScope(request);
            if (requirePostFound(await models.posts.findPost(scope)).authorId !== scope.userId) {
                throw createForbiddenError();
            }
            sendPost(response, await models.posts.revisePost({ ...scope, body, now: clock.now() }));
        },

        deletePost: async (request, response) => {
            requirePostFound(await models.posts.deletePost(getPostScope(request)));
            response.status(204).end();
        },

        setReaction: (request, response) =>
            saveReaction(request, response, parseInput(reactionSchema, request.body).type),

        clearReaction: (request, response) => saveReaction(request, response, null),
    };
};

import { createCommentController } from '../controllers/commentController.js';
import { createPostController } from '../controllers/postController.js';

export const registerFeedRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const posts = createPostController(context);
    router.get('/feed', member, posts.listPosts);
    router.post('/posts', admin, posts.createPost);
    router.get('/posts/:id', member, posts.showPost);
    router.patch('/posts/:id', admin, posts.editPost);
    router.delete('/posts/:id', admin, posts.deletePost);
    router.put('/posts/:id/reaction', member, posts.setReaction);
    router.delete('/posts/:id/reaction', member, posts.clearReaction);

    const comments = createCommentController(context);
    router.get('/posts/:id/comments', member, comments.listComments);
    router.post('/posts/:id/comments', member, comments.createComment);
    router.delete('/comments/:id', member, comments.removeComment);
};

import { ignoreStatus } from './ignoreStatus.js';

export const fetchFeedPage = (client, after, signal) =>
    client.get('/feed', { params: { after }, signal });

export const fetchPost = (client, postId, signal) => client.get(`/posts/${postId}`, { signal });

export const createPost = (client, fields) => client.post('/posts', fields);

export const patchPost = (client, postId, body) => client.patch(`/posts/${postId}`, { body });

export const deletePost = (client, postId) =>
    client.delete(`/posts/${postId}`).catch(ignoreStatus(404));

export const putReaction = (client, postId, type) =>
    client.put(`/posts/${postId}/reaction`, { type });

export const deleteReaction = (client, postId) => client.delete(`/posts/${postId}/reaction`);

export const fetchCommentPage = (client, postId, after, signal) =>
    client.get(`/posts/${postId}/comments`, { params: { after }, signal });

export const createComment = (client, postId, fields) =>
    client.post(`/posts/${postId}/comments`, fields);

// A 404 stays an error: a comment that reports have hidden gives one too, and isn't deleted.
export const removeComment = (client, commentId) => client.delete(`/comments/${commentId}`);

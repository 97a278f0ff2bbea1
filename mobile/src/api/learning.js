import { ignoreStatus } from './ignoreStatus.js';

// `collection` is 'lessons' or 'picks'.

export const fetchContent = (client, collection, signal) =>
    client.get(`/${collection}`, { signal });

export const createContent = (client, collection, item) => client.post(`/${collection}`, item);

export const replaceContent = (client, collection, item) =>
    client.put(`/${collection}/${item.id}`, item);

export const deleteContent = (client, collection, id) =>
    client.delete(`/${collection}/${id}`).catch(ignoreStatus(404));

export const postQuizAttempt = (client, { lessonId, answers, revision, completedAt }, signal) =>
    client.post(`/lessons/${lessonId}/attempts`, { answers, revision, completedAt }, { signal });

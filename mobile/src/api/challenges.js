import { ignoreStatus } from './ignoreStatus.js';

export const fetchChallenges = (client, signal) => client.get('/challenges', { signal });

export const createChallenge = (client, body) => client.post('/challenges', body);

export const putChallenge = (client, challengeId, body) =>
    client.put(`/challenges/${challengeId}`, body);

export const deleteChallenge = (client, challengeId) =>
    client.delete(`/challenges/${challengeId}`).catch(ignoreStatus(404));

export const joinChallenge = (client, challengeId, today) =>
    client.post(`/challenges/${challengeId}/join`, { today });

export const leaveChallenge = (client, challengeId) =>
    client.post(`/challenges/${challengeId}/leave`);

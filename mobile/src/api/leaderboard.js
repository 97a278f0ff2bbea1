export const fetchLeaderboard = (client, params, signal) =>
    client.get('/leaderboard', { params, signal });

export const postSync = (client, body, signal) => client.post('/sync', body, { signal });

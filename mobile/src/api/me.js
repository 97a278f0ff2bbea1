export const fetchAccount = (client, signal) => client.get('/me', { signal });

export const patchAccount = (client, fields) => client.patch('/me', fields);

export const deleteAccount = (client) => client.delete('/me');

export const fetchAccount = (client, signal) => client.get('/me', { signal });

export const patchAccount = (client, fields) => client.patch('/me', fields);

export const putTargets = (client, targets) => client.put('/me/targets', targets);

export const putPassword = (client, passwords) => client.put('/me/password', passwords);

export const deleteAccount = (client, params) => client.delete('/me', { params });

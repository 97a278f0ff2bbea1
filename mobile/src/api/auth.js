export const requestSignInCode = (client, email) => client.post('/auth/magic-link', { email });

export const verifySignInCode = (client, body) => client.post('/auth/verify', body);

export const verifyPassword = (client, body) => client.post('/auth/password', body);

export const revokeToken = (client) => client.post('/auth/sign-out');

export const createClub = (client, body) => client.post('/clubs', body);

export const joinClub = (client, body) => client.post('/clubs/join', body);

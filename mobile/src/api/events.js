import { ignoreStatus } from './ignoreStatus.js';

export const fetchEvents = (client, params, signal) => client.get('/events', { params, signal });

export const fetchEvent = (client, eventId, signal) => client.get(`/events/${eventId}`, { signal });

export const createEvent = (client, body) => client.post('/events', body);

export const putEvent = (client, eventId, body) => client.put(`/events/${eventId}`, body);

export const deleteEvent = (client, eventId, scope) =>
    client.delete(`/events/${eventId}`, { params: { scope } }).catch(ignoreStatus(404));

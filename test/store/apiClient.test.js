import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, afterEach, before, test } from 'node:test';
import { signUpMember } from '../../dev/apiCalls.js';
import { createApiClient } from '../../mobile/src/api/client.js';
import { startStandInServer } from '../standIn/standInServer.js';

let server;
let client;

before(async () => {
    server = await startStandInServer();
    client = createApiClient({ apiUrl: server.url, token: (await signUpMember(server)).token });
});
afterEach(() => server.faults.clear());
after(() => server.stop());

test('a call resolves with the response body', async () => {
    assert.equal((await client.get('/me')).user.displayName, 'Sam Carter');
});

test('a Wi-Fi log-in page with status 200 counts as offline', async () => {
    server.faults.respondWithHtml();
    await assert.rejects(client.post('/sync', {}), { isOffline: true, status: null });
});

test('a closed connection counts as offline', async () => {
    server.faults.dropRequests();
    await assert.rejects(client.get('/me'), { isOffline: true, message: /Check your connection/ });
});

test('a 503 counts as offline', async () => {
    server.faults.failRequests();
    await assert.rejects(client.get('/me'), { isOffline: true, status: 503 });
});

test('a 403 has the message "forbidden"', async () => {
    server.faults.refuseRequests(403);
    await assert.rejects(client.get('/me'), { isOffline: false, message: 'forbidden' });
});

test("a 400 carries each field's message", async () => {
    const error = await client.patch('/me', { heightCm: 5 }).catch((rejection) => rejection);
    assert.deepEqual(Object.keys(error.fields), ['heightCm']);
});

test('a call without a response fails as offline after 15 s', async (t) => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    await once(silentServer, 'listening');
    t.after(() => silentServer.close().closeAllConnections());
    t.mock.timers.enable({ apis: ['setTimeout'] });

    const apiUrl = `http://127.0.0.1:${silentServer.address().port}`;
    const call = createApiClient({ apiUrl }).get('/me');
    await once(silentServer, 'request');
    t.mock.timers.tick(15_000);

    await assert.rejects(call, { isOffline: true });
});

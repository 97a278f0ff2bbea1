import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { signUpMember } from '../../dev/apiCalls.js';
import { startStandInServer } from '../standIn/standInServer.js';
import { createDrinkChange } from '../support/syncChanges.js';
import { DAY_MS } from '../support/testClock.js';

const server = await startStandInServer();
const { faults, tables } = server;
const { api } = await signUpMember(server);
after(server.stop);

describe("the stand-in's faults", () => {
    beforeEach(() => {
        faults.clear();
        tables.records.length = 0;
    });

    const saveDrink = () => api.request('POST', '/sync', { changes: [createDrinkChange()] });

    it('fail a request without storing it', async () => {
        faults.failRequests();
        assert.deepEqual([(await saveDrink()).status, tables.records.length], [503, 0]);
    });

    it('refuse with 401 and the epoch', async () => {
        faults.refuseRequests(401);
        const { status, headers } = await saveDrink();
        assert.deepEqual([status, headers.get('Chalkbell-Epoch')], [401, tables.epoch]);
    });

    it('refuse with 403 "forbidden"', async () => {
        faults.refuseRequests(403);
        const { status, body } = await saveDrink();
        assert.deepEqual([status, body.error], [403, 'forbidden']);
    });

    it('answer 200 with HTML', async () => {
        faults.respondWithHtml();
        assert.match(await api.post('/sync', {}), /^<!doctype html>/);
    });

    it('drop a request without storing it', async () => {
        faults.dropRequests();
        await assert.rejects(saveDrink(), /fetch failed/);
        assert.equal(tables.records.length, 0);
    });

    it('store a change and drop the response', async () => {
        faults.dropResponses();
        await assert.rejects(saveDrink(), /fetch failed/);
        assert.equal(tables.records.length, 1);
    });

    it('store a change and delay the response', async () => {
        faults.delayResponses(DAY_MS);
        const outcome = saveDrink().catch(() => 'disconnected');
        while (tables.records.length === 0) {
            await sleep(5);
        }
        assert.equal(await Promise.race([outcome, sleep(50, 'pending')]), 'pending');
    });

    it('apply to `count` requests for `path` only', async () => {
        faults.failRequests({ path: '/sync', count: 1 });
        const responses = [await api.request('GET', '/me'), await saveDrink(), await saveDrink()];
        assert.deepEqual(
            responses.map(({ status }) => status),
            [200, 503, 200],
        );
    });
});

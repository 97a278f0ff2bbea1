import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { limitAsync, range } from 'es-toolkit';
import { createApiClient, pullChanges, signUpMember } from '../../dev/apiCalls.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createDrinkChange, createSessionChange } from '../support/syncChanges.js';
import { createTestEnvironment } from '../support/testServer.js';
import { createThrowawayDatabase } from '../support/throwawayDatabase.js';

const MEMBER_COUNT = 200;
const WRITERS_PER_MEMBER = 2;
const CHANGES_PER_WRITER = 5;
const CHANGE_COUNT = MEMBER_COUNT * WRITERS_PER_MEMBER * CHANGES_PER_WRITER;
const MAX_ATTEMPTS = 50;
const RETRY_DELAY_MS = 50;

const getSortedIds = (changes) => changes.map(({ id }) => id).sort();

describe('two API processes, with one killed and the database connections dropped', () => {
    let database;
    let mailbox;
    let processes = [];
    let outcomes;
    let acknowledgedCount = 0;
    const seenStatuses = new Set();

    // Keyed by the number of acknowledged changes, so they strike mid-run at any speed.
    const faults = {
        [CHANGE_COUNT * 0.2]: () => database.terminateConnections(),
        [CHANGE_COUNT * 0.4]: () => processes[1].stop('SIGKILL'),
        [CHANGE_COUNT * 0.6]: () => database.terminateConnections(),
    };

    /** Tries the processes in turn, as a phone behind a load balancer would. */
    const syncWithRetries = async (token, firstProcessIndex, body) => {
        for (const attempt of range(MAX_ATTEMPTS)) {
            const { url } = processes[(firstProcessIndex + attempt) % processes.length];
            const response = await createApiClient(url, token)
                .request('POST', '/sync', body)
                .catch(() => ({ status: 'unreachable' }));
            seenStatuses.add(response.status);
            if (response.status === 200) {
                return response.body;
            }
            await sleep(RETRY_DELAY_MS);
        }
        throw new Error(`POST /sync failed ${MAX_ATTEMPTS} times`);
    };

    const runWriter = async (token, writerIndex) => {
        const changes = range(CHANGES_PER_WRITER).map((index) =>
            index % 2 ? createSessionChange() : createDrinkChange(),
        );
        for (const change of changes) {
            await syncWithRetries(token, writerIndex, { changes: [change] });
            acknowledgedCount += 1;
            await faults[acknowledgedCount]?.();
        }
        return changes;
    };

    const runMember = async ({ token }, memberIndex) => {
        let isWriting = true;
        const writers = Promise.all(
            range(WRITERS_PER_MEMBER).map((index) => runWriter(token, index)),
        ).finally(() => {
            isWriting = false;
        });
        const pulledChanges = [];
        let cursor = 0;
        const pullPage = async () => {
            const page = await syncWithRetries(token, memberIndex, { cursor });
            pulledChanges.push(...page.changes);
            cursor = page.cursor;
        };
        while (isWriting) {
            await pullPage();
        }
        await pullPage();
        return { token, pulledChanges, acknowledgedChanges: (await writers).flat() };
    };

    before(async () => {
        [database, mailbox] = await Promise.all([createThrowawayDatabase(), startMailCatcher()]);
        // Both start on the empty database, so they also race to migrate it.
        processes = await Promise.all(
            range(2).map(() => startServerProcess(createTestEnvironment({ database, mailbox }))),
        );
        const signUp = limitAsync(
            (index) => signUpMember({ url: processes[index % 2].url, mailbox }),
            50,
        );
        const members = await Promise.all(range(MEMBER_COUNT).map(signUp));
        outcomes = await Promise.all(members.map(runMember));
    });

    after(async () => {
        await Promise.all(processes.map(({ stop }) => stop()));
        await Promise.all([mailbox.stop(), database.drop()]);
    });

    it('meets both faults during the run', () => {
        assert.ok(seenStatuses.has('unreachable'));
        assert.ok(processes[0].logEntries.some(({ msg }) => /database/.test(msg)));
    });

    it('answers only 200 or 503', () => {
        assert.deepEqual(
            [...seenStatuses].filter((status) => ![200, 503, 'unreachable'].includes(status)),
            [],
        );
    });

    it('holds every acknowledged change exactly once', async () => {
        assert.equal(acknowledgedCount, CHANGE_COUNT);
        for (const { token, acknowledgedChanges } of outcomes) {
            const { changes, cursor } = await pullChanges(createApiClient(processes[0].url, token));
            assert.deepEqual(getSortedIds(changes), getSortedIds(acknowledgedChanges));
            assert.equal(cursor, acknowledgedChanges.length);
        }
    });

    it('gives a concurrent puller each change exactly once', () => {
        for (const { pulledChanges, acknowledgedChanges } of outcomes) {
            assert.deepEqual(getSortedIds(pulledChanges), getSortedIds(acknowledgedChanges));
        }
    });

    it('leaves the surviving process healthy', async () => {
        assert.deepEqual(await createApiClient(processes[0].url).get('/health'), { status: 'ok' });
    });
});

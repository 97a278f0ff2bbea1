// Paging, locks and derived totals, which only PostgreSQL has. contract.test.js has the protocol.
import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { countBy, range, sumBy } from 'es-toolkit';
import { PULL_LIMITS } from '../../backend/controllers/syncController.js';
import { pullChanges, pushChanges, signUpMember } from '../../dev/apiCalls.js';
import {
    createDrinkChange,
    createSessionChange,
    toDeletion,
    toEdit,
} from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

let api;
let user;
beforeEach(async () => {
    ({ api, user } = await signUpMember(server));
});

const saveSimultaneously = (changes) =>
    Promise.all(changes.map((change) => api.post('/sync', { changes: [change] })));

describe('sync limits', () => {
    it('end a page at its record count', async () => {
        const changes = range(PULL_LIMITS.maxCount + 1).map(() => createDrinkChange());
        await pushChanges(api, changes);
        const page = await api.post('/sync', { cursor: 0 });
        assert.deepEqual([page.changes.length, page.more], [PULL_LIMITS.maxCount, true]);
        assert.deepEqual((await pullChanges(api, page.cursor)).changes, changes.slice(-1));
    });

    it('end a page at its size in bytes', async () => {
        const exercises = Array(60).fill({ exerciseId: 'squat', note: 'x'.repeat(1000), sets: [] });
        const changes = range(30).map(() => createSessionChange({ exercises }));
        await pushChanges(api, changes);
        const page = await api.post('/sync', { cursor: 0 });
        assert.ok(JSON.stringify(page).length < PULL_LIMITS.maxBytes * 1.1);
        assert.deepEqual((await pullChanges(api)).changes, changes);
    });

    it('refuse 201 changes in one request', async () => {
        const { status, body } = await api.request('POST', '/sync', {
            changes: range(201).map(() => createDrinkChange()),
        });
        assert.deepEqual([status, body.error], [400, 'Send up to 200 changes at a time.']);
    });
});

describe('simultaneous syncs', () => {
    it('total 5,000 ml from 20 drinks', async () => {
        await saveSimultaneously(range(20).map(() => createDrinkChange()));
        assert.equal(
            sumBy((await pullChanges(api)).changes, ({ data }) => data.ml),
            5000,
        );
    });

    it('apply a repeated change once', async () => {
        const responses = await saveSimultaneously(Array(10).fill(createSessionChange()));
        assert.deepEqual(
            countBy(responses, ({ results }) => results[0].status),
            { applied: 1, stale: 9 },
        );
    });

    it('keep the edit with the greatest stamp', async () => {
        const change = createDrinkChange();
        const edits = range(20).map((index) => toEdit(change, { ml: 100 + index }, -index));
        await saveSimultaneously(edits);
        assert.deepEqual((await pullChanges(api)).changes, [edits[0]]);
    });
});

describe('daily_activity', () => {
    const readColumn = async (column) => {
        const { rows } = await server.pool.query(
            'SELECT * FROM daily_activity WHERE user_id = $1',
            [user.id],
        );
        return Object.fromEntries(rows.map((row) => [row.day, row[column]]));
    };

    it('counts ticked sets only', async () => {
        const sets = [true, true, false].map((done) => ({ reps: 5, weightKg: 20, done }));
        await pushChanges(api, [
            createSessionChange({ exercises: [{ exerciseId: 'squat', sets }] }),
        ]);
        assert.deepEqual(await readColumn('done_set_count'), { '2027-01-07': 2 });
    });

    it('counts each of simultaneous sessions', async () => {
        await saveSimultaneously(range(20).map(() => createSessionChange()));
        assert.deepEqual(await readColumn('session_count'), { '2027-01-07': 20 });
    });

    it('follows a session to its edited date', async () => {
        const change = createSessionChange();
        await pushChanges(api, [change, createSessionChange()]);
        await pushChanges(api, [toEdit(change, { date: '2027-01-05' })]);
        assert.deepEqual(await readColumn('session_count'), { '2027-01-05': 1, '2027-01-07': 1 });
    });

    it('drops a deleted session', async () => {
        const change = createSessionChange();
        await pushChanges(api, [change, createSessionChange()]);
        await pushChanges(api, [toDeletion(change)]);
        assert.deepEqual(await readColumn('done_set_count'), { '2027-01-07': 24 });
    });

    it("measures a day's water against the target of its newest drink", async () => {
        const createDrinks = (date, morningTargetMl, noonTargetMl) => [
            createDrinkChange({ date, ml: 1000, targetMl: noonTargetMl }),
            createDrinkChange({
                date,
                ml: 1000,
                targetMl: morningTargetMl,
                loggedAt: `${date}T08:00:00.000Z`,
            }),
        ];
        await pushChanges(api, [
            ...createDrinks('2027-01-05', 2100, 2000),
            ...createDrinks('2027-01-06', 2000, 2100),
        ]);
        assert.deepEqual(await readColumn('is_water_target_met'), {
            '2027-01-05': true,
            '2027-01-06': false,
        });
    });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryObserver } from '@tanstack/react-query';
import { noop, range } from 'es-toolkit';
import { fetchAccount } from '../../mobile/src/api/me.js';
import { selectQueueLength } from '../../mobile/src/store/logs/selectors.js';
import { selectIsOffline, selectSyncErrorMessage } from '../../mobile/src/store/status.js';
import { selectSyncStatus } from '../../mobile/src/store/syncStatus.js';
import {
    SYNC_DELAY_MS,
    dropRequest,
    holdRequest,
    respondWith,
    setUpSimulation,
} from './support/simulation.js';

const simulation = setUpSimulation();

/** A phone that has tried to push one drink through `transport` for `durationMs`. */
const openFailingPhone = async (transport, durationMs = SYNC_DELAY_MS) => {
    const phone = await simulation.openPhone();
    phone.transport = transport;
    phone.requests = [];
    phone.saveDrink();
    await simulation.advanceTime(durationMs);
    return phone;
};

const listRequestGapsMs = ({ requests }) =>
    requests.slice(1).map(({ sentAt }, index) => sentAt - requests[index].sentAt);

test('changes made in quick succession go in one request', async () => {
    const phone = await simulation.openPhone();
    phone.requests = [];
    phone.saveDrink();
    await simulation.advanceTime(100);
    phone.saveDrink();
    await simulation.advanceTime(5000);

    assert.equal(phone.requests.length, 1);
    assert.equal(simulation.server.listRecords(phone.user).length, 2);
});

test('a request times out at 15 s, and its change stays queued', async () => {
    const phone = await openFailingPhone(holdRequest);
    await simulation.advanceTime(phone.requests[0].sentAt + 14_999 - Date.now());
    assert.equal(phone.select(selectSyncStatus), 'pending');

    await simulation.advanceTime(1);
    assert.equal(phone.select(selectSyncStatus), 'offline');
    assert.equal(phone.select(selectQueueLength), 1);
});

test('the back-off doubles from 1 s to a cap of 10 s', async (t) => {
    t.mock.method(Math, 'random', () => 1);
    const phone = await openFailingPhone(dropRequest, 40_000);
    assert.deepEqual(listRequestGapsMs(phone), [1000, 2000, 4000, 8000, 10_000, 10_000]);
});

test('jitter shortens each back-off by up to half', async (t) => {
    t.mock.method(Math, 'random', () => 0);
    const phone = await openFailingPhone(dropRequest, 20_000);
    assert.deepEqual(listRequestGapsMs(phone), [500, 1000, 2000, 4000, 5000, 5000]);
});

test('a new change does not shorten the back-off', async (t) => {
    t.mock.method(Math, 'random', () => 1);
    const phone = await openFailingPhone(dropRequest, 16_000);
    phone.requests = [];
    phone.saveDrink();
    await simulation.advanceTime(5000);
    assert.equal(phone.requests.length, 0);
});

test('reconnecting syncs at once, even while a request hangs', async () => {
    const phone = await openFailingPhone(holdRequest);
    phone.services.connectivity.emit(false);
    phone.transport = simulation.server.handleRequest;
    phone.services.connectivity.emit(true);
    await simulation.advanceTime(0);
    assert.equal(phone.select(selectSyncStatus), 'synced');
});

test('a change of signal strength does not cancel a slow request', async () => {
    const phone = await openFailingPhone(simulation.delayResponse(8000), 5000);
    phone.services.connectivity.emit(true);
    await simulation.advanceTime(5000);

    assert.equal(phone.requests.length, 1);
    assert.equal(phone.select(selectSyncStatus), 'synced');
});

test("another call's success ends the back-off", async () => {
    const phone = await openFailingPhone(dropRequest, 60_000);
    phone.transport = simulation.server.handleRequest;
    await fetchAccount(phone.getMember().apiClient);
    await simulation.advanceTime(0);
    assert.equal(phone.select(selectSyncStatus), 'synced');
});

test("another call's failure shows as offline only until the next sync", async () => {
    const phone = await simulation.openPhone();
    phone.transport = dropRequest;
    await assert.rejects(fetchAccount(phone.getMember().apiClient));
    assert.equal(phone.select(selectIsOffline), true);

    phone.transport = simulation.server.handleRequest;
    await simulation.advanceTime(2000);
    assert.equal(phone.select(selectIsOffline), false);
});

const OUTAGES = {
    'refused connections': dropRequest,
    'hanging connections': holdRequest,
    'a Wi-Fi log-in page': respondWith(200, '<h1>Log in</h1>'),
    "a proxy's own 401": respondWith(401, '<h1>Log in</h1>'),
    "a portal's own JSON": respondWith(200, { captive: true }),
    'an unavailable database': respondWith(503, { error: 'Try again soon.' }),
};

for (const [name, transport] of Object.entries(OUTAGES)) {
    test(`sync lands within 30 s of the unnoticed end of ${name}`, async (t) => {
        t.mock.method(Math, 'random', () => 1);
        // These durations end the outage in every phase of the longest retry cycle.
        for (const outageMs of range(100_000, 125_000, 2500)) {
            const phone = await openFailingPhone(transport, outageMs);
            assert.equal(phone.select(selectQueueLength), 1);

            phone.transport = simulation.server.handleRequest;
            await simulation.advanceTime(30_000);
            assert.equal(phone.select(selectSyncStatus), 'synced');
            assert.equal(simulation.server.listRecords(phone.user).length, 1);
            await phone.runtime.close();
        }
    });
}

test("an idle phone receives another phone's change within 30 s", async () => {
    const phone = await simulation.openPhone();
    const idlePhone = await simulation.openPhone({ user: phone.user });
    const drinkId = phone.saveDrink();
    await simulation.advanceTime(30_000);
    assert.deepEqual(idlePhone.listIds('drink'), [drinkId]);
});

test('a 403 reports "forbidden", and keeps the member signed in with their queue', async () => {
    const phone = await openFailingPhone(respondWith(403, { error: 'forbidden' }));
    assert.equal(phone.select(selectSyncStatus), 'failed');
    assert.equal(phone.select(selectSyncErrorMessage), 'forbidden');
    assert.equal(phone.select(selectQueueLength), 1);
});

test('a route that fails beside one that works causes no request loop', async () => {
    const respondSlowly = simulation.delayResponse(50);
    const phone = await openFailingPhone((request) =>
        request.url === '/sync' ? dropRequest() : respondSlowly(request),
    );
    const { queryClient, apiClient } = phone.getMember();
    // Two staggered queries, so that each one's success finds the other idle and refetches it.
    for (const name of ['first', 'second']) {
        const queryOptions = { queryKey: [name], queryFn: () => fetchAccount(apiClient) };
        new QueryObserver(queryClient, queryOptions).subscribe(noop);
        await simulation.advanceTime(100);
    }

    await simulation.advanceTime(60_000);
    assert.ok(phone.requests.length < 80, `${phone.requests.length} requests in a minute`);
});

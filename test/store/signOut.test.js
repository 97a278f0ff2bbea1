import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectQueueLength } from '../../mobile/src/store/logs/selectors.js';
import { startSession } from '../../mobile/src/store/training/actions.js';
import { selectActiveSession } from '../../mobile/src/store/training/selectors.js';
import { SYNC_DELAY_MS, dropRequest, setUpSimulation } from './support/simulation.js';
import { failWrite } from './support/testPhone.js';

const simulation = setUpSimulation();

const getSignOutReason = (phone) => phone.runtime.getSnapshot().signOutReason;
const getStoredText = (phone) => [...phone.services.storage.rows.values()].join();
const revokeTokens = () => simulation.server.tables.tokens.splice(0);

/** An offline phone with a synced session, a queued one, an active one and a cached query. */
const openUsedPhone = async () => {
    const phone = await simulation.openPhone();
    phone.saveSession({ name: 'Synced' });
    await phone.getMember().queryClient.fetchQuery({ queryKey: ['feed'], queryFn: () => 'Cached' });
    await phone.sync();
    phone.transport = dropRequest;
    phone.saveSession({ name: 'Queued' });
    phone.dispatch(startSession({ name: 'Active' }));
    await simulation.advanceTime(SYNC_DELAY_MS);
    return phone;
};

/** Deletes the account on the server, while the phone sees only a dead network afterwards. */
const deleteWithLostResponse = (phone) => {
    phone.transport = (request) => {
        if (request.method !== 'DELETE') {
            return simulation.server.handleRequest(request);
        }
        phone.transport = dropRequest;
        return simulation.dropResponse(request);
    };
    return assert.rejects(phone.runtime.deleteAccount(), { isOffline: true });
};

test('launching offline keeps the member signed in, with everything they had', async () => {
    const phone = await openUsedPhone();
    await phone.launch();
    await simulation.advanceTime(60_000);

    assert.equal(phone.listIds('session').length, 2);
    assert.equal(phone.select(selectActiveSession).name, 'Active');
});

test('S2: after a 401, signing in again syncs the queued session', async () => {
    const phone = await openUsedPhone();
    revokeTokens();
    await phone.sync();
    assert.equal(getSignOutReason(phone), 'expired');

    await phone.launch();
    await phone.signIn(phone.user);
    assert.equal(simulation.server.listRecords(phone.user).length, 2);
    assert.equal(phone.listIds('session').length, 2);
    assert.equal(phone.select(selectActiveSession).name, 'Active');
});

test('S2: after a 401, someone else who signs in sees and uploads none of it', async () => {
    const phone = await openUsedPhone();
    revokeTokens();
    await phone.sync();
    await phone.signIn(await simulation.server.createUser());

    assert.deepEqual(phone.listIds('session'), []);
    assert.equal(phone.select(selectActiveSession), null);
    assert.equal(simulation.server.tables.records.length, 1);
});

test('signing out offline leaves only the queue and the active session', async () => {
    const phone = await openUsedPhone();
    assert.match(getStoredText(phone), /Cached/);
    await phone.runtime.signOut();

    assert.deepEqual(phone.listRowKeys(/^member/), phone.listRowKeys(/queue\/|activeSession/));
    assert.match(getStoredText(phone), /Queued.*Active/);
    assert.doesNotMatch(getStoredText(phone), /Synced|Cached/);
    assert.equal(await phone.services.tokenVault.readToken(), null);
});

test('signing out revokes the token, cancels reminders and removes exports', async () => {
    const phone = await simulation.openPhone();
    const { notifier, fileSharer } = phone.services;
    await notifier.schedule({ id: 'water' });
    await fileSharer.writeFile({ fileName: 'export.json', chunks: ['{}'] });
    await phone.runtime.signOut();
    await simulation.advanceTime(0);

    assert.deepEqual(simulation.server.tables.tokens, []);
    assert.deepEqual(notifier.scheduled, []);
    assert.equal(fileSharer.storedFile, null);
});

test('signing out is refused while the queue cannot be stored', async (t) => {
    const phone = await openUsedPhone();
    t.mock.method(phone.services.storage, 'setItem', failWrite);
    phone.saveDrink();

    await assert.rejects(phone.runtime.signOut(), /aren't saved on this phone/);
    assert.equal(phone.select(selectQueueLength), 2);
});

test('a 401 signs out only once the queue is stored', async (t) => {
    const phone = await openUsedPhone();
    const setItem = t.mock.method(phone.services.storage, 'setItem', failWrite);
    const drinkId = phone.saveDrink();
    revokeTokens();
    await phone.sync();
    assert.deepEqual(phone.listIds('drink'), [drinkId]);

    setItem.mock.restore();
    await simulation.advanceTime(10_000);
    assert.equal(getSignOutReason(phone), 'expired');
    assert.ok(getStoredText(phone).includes(drinkId));
});

test("responses that arrive after a switch of account reach nobody's data", async () => {
    const phone = await openUsedPhone();
    phone.transport = simulation.delayResponse(5000);
    const { syncScheduler, queryClient, apiClient } = phone.getMember();
    const { email } = phone.user;
    syncScheduler.syncNow();
    queryClient.prefetchQuery({ queryKey: ['me'], queryFn: () => apiClient.get('/me') });
    await simulation.advanceTime(1000);
    await phone.runtime.signOut();
    await phone.signIn(await simulation.server.createUser());
    await simulation.advanceTime(10_000);

    assert.deepEqual(phone.listIds('session'), []);
    assert.deepEqual(phone.listRowKeys(/records|query/), []);
    assert.ok(!getStoredText(phone).includes(email));
});

test('a late 401 for the previous member does not sign out the next', async () => {
    const phone = await simulation.openPhone();
    revokeTokens();
    phone.transport = simulation.delayResponse(5000);
    const lateCall = assert.rejects(phone.getMember().apiClient.get('/me'), { status: 401 });
    await phone.runtime.signOut();
    await phone.signIn(await simulation.server.createUser());
    await simulation.advanceTime(10_000);

    await lateCall;
    assert.equal(phone.getMember().memberId, phone.user.id);
});

test("unwritable storage never pairs a token with the previous member's queue", async (t) => {
    const phone = await openUsedPhone();
    t.mock.method(phone.services.storage, 'setItem', failWrite);
    await phone.runtime.signOut();
    await assert.rejects(phone.signIn(await simulation.server.createUser()), /Free up some space/);

    await phone.launch();
    assert.equal(phone.getMember(), null);
});

test('two sign-ins at once open one store', async () => {
    const phone = await simulation.openPhone();
    await phone.runtime.signOut();
    phone.requests = [];
    const credentials = await simulation.server.issueCredentials(phone.user);
    await Promise.all([phone.runtime.signIn(credentials), phone.runtime.signIn(credentials)]);
    await simulation.advanceTime(0);

    assert.equal(phone.requests.filter(({ url }) => url === '/sync').length, 1);
});

test('deleting the account removes every row, and the queue recreates nothing', async () => {
    const phone = await openUsedPhone();
    phone.transport = simulation.server.handleRequest;
    await phone.runtime.deleteAccount();
    await simulation.advanceTime(60_000);

    assert.equal(getSignOutReason(phone), 'deleted');
    assert.deepEqual(phone.listRowKeys(/^member/), []);
    assert.deepEqual(simulation.server.tables.records, []);
});

test('a deletion whose response was lost ends in a full wipe, even after a restart', async () => {
    const phone = await openUsedPhone();
    await deleteWithLostResponse(phone);
    await phone.launch();
    await phone.sync();

    assert.equal(getSignOutReason(phone), 'deleted');
    assert.deepEqual(phone.listRowKeys(/^member/), []);
});

test('repeating a deletion whose response was lost succeeds', async () => {
    const phone = await openUsedPhone();
    await deleteWithLostResponse(phone);
    await simulation.advanceTime(0);
    phone.transport = simulation.server.handleRequest;
    await phone.runtime.deleteAccount();
    assert.equal(getSignOutReason(phone), 'deleted');
});

test('a deletion with a revoked token is not reported as done', async () => {
    const phone = await openUsedPhone();
    revokeTokens();
    phone.transport = simulation.server.handleRequest;
    await phone.runtime.deleteAccount();

    assert.equal(getSignOutReason(phone), 'expired');
    assert.match(getStoredText(phone), /Queued/);
});

test('a deletion tried offline does not turn a later 401 into a wipe', async () => {
    const phone = await openUsedPhone();
    await assert.rejects(phone.runtime.deleteAccount(), { isOffline: true });
    revokeTokens();
    await phone.sync();

    assert.equal(getSignOutReason(phone), 'expired');
    assert.match(getStoredText(phone), /Queued/);
});

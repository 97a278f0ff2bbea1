import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createClub } from '../../mobile/src/api/clubs.js';
import { requeueEntries } from '../../mobile/src/store/logs/actions.js';
import { selectRecords, selectSyncState } from '../../mobile/src/store/logs/selectors.js';
import { selectRejectedEntries, selectSyncStatus } from '../../mobile/src/store/syncStatus.js';
import { finishSession, startSession } from '../../mobile/src/store/training/actions.js';
import { createChange, createSessionChange } from '../support/syncChanges.js';
import { DAY_MS } from '../support/testClock.js';
import { SYNC_DELAY_MS, dropRequest, setUpSimulation } from './support/simulation.js';
import { failWrite } from './support/testPhone.js';

const simulation = setUpSimulation();

const REJECTED_NAME = 'Rejected';

/** Two phones of one member that both hold the session `sessionId`, named "Original". */
const openTwoPhones = async () => {
    const phone = await simulation.openPhone();
    const sessionId = phone.saveSession({ name: 'Original' });
    await simulation.advanceTime(SYNC_DELAY_MS);
    const otherPhone = await simulation.openPhone({ user: phone.user });
    const syncBoth = async () => {
        for (const nextPhone of [phone, otherPhone, phone]) {
            await nextPhone.sync();
        }
    };
    const listNames = () => [phone, otherPhone].map((each) => each.getSession(sessionId)?.name);
    return { phone, otherPhone, sessionId, syncBoth, listNames };
};

/** Saves a session that a server with stricter rules than the app's then rejects. */
const saveRejectedSession = async (phone, id) => {
    phone.transport = (request) => {
        request.body.changes
            .filter(({ data }) => data?.name === REJECTED_NAME)
            .forEach(({ data }) => Object.assign(data, { date: '2027-02-30' }));
        return simulation.server.handleRequest(request);
    };
    const sessionId = phone.saveSession({ name: REJECTED_NAME }, id);
    await simulation.advanceTime(SYNC_DELAY_MS);
    return sessionId;
};

const discardRejectedChange = async (phone) => {
    await phone.getMember().discardChange(phone.select(selectRejectedEntries)[0]);
    await simulation.advanceTime(0);
};

test('S1: three taps on Finish, answered after 16 s, make one session', async () => {
    const phone = await simulation.openPhone();
    const { apiClient } = phone.getMember();
    await createClub(apiClient, { name: 'Northfield Fitness Club' });
    phone.transport = simulation.delayResponse(16_000);
    phone.dispatch(startSession());
    range(3).forEach(() => phone.dispatch(finishSession(new Date().toISOString())));
    await simulation.advanceTime(20_000);
    assert.equal(phone.select(selectSyncStatus), 'offline');

    phone.transport = simulation.server.handleRequest;
    await simulation.advanceTime(30_000);
    assert.equal(simulation.server.listRecords(phone.user).length, 1);
    assert.equal(phone.listIds('session').length, 1);
    assert.equal(phone.select(selectSyncStatus), 'synced');
    const { items } = await apiClient.get('/leaderboard', { params: { weekStart: '2027-01-04' } });
    assert.equal(items[0].value, 1);
});

test('S3: sessions logged offline on two phones reach both, with all their sets', async () => {
    const phone = await simulation.openPhone({ transport: dropRequest });
    const phones = [
        phone,
        await simulation.openPhone({ user: phone.user, transport: dropRequest }),
    ];
    const sessionIds = phones.map((each) => each.saveSession()).sort();
    phones.forEach((each) => Object.assign(each, { transport: simulation.server.handleRequest }));
    await simulation.advanceTime(30_000);

    const { exercises } = createSessionChange().data;
    for (const each of phones) {
        assert.deepEqual(each.listIds('session'), sessionIds);
        sessionIds.forEach((id) => assert.deepEqual(each.getSession(id).exercises, exercises));
    }
});

test('S4: a deleted session disappears from a phone that still held it', async () => {
    const { phone, sessionId, syncBoth, listNames } = await openTwoPhones();
    phone.removeSession(sessionId);
    await syncBoth();

    assert.deepEqual(listNames(), [undefined, undefined]);
    assert.equal(simulation.server.listRecords(phone.user)[0].data, null);
});

test('of two edits, the later wins even when it arrives first', async () => {
    const { phone, otherPhone, sessionId, syncBoth, listNames } = await openTwoPhones();
    otherPhone.saveSession({ name: 'Earlier' }, sessionId);
    await simulation.advanceTime(1);
    phone.saveSession({ name: 'Later' }, sessionId);
    await syncBoth();
    assert.deepEqual(listNames(), ['Later', 'Later']);
});

test('of two edits with one stamp, the first to arrive wins', async () => {
    const { phone, otherPhone, sessionId, syncBoth, listNames } = await openTwoPhones();
    otherPhone.saveSession({ name: 'Second' }, sessionId);
    phone.saveSession({ name: 'First' }, sessionId);
    await syncBoth();
    assert.deepEqual(listNames(), ['First', 'First']);
});

test('an edit on a clock that is a day behind beats the version it replaced', async () => {
    const { otherPhone, sessionId, syncBoth, listNames } = await openTwoPhones();
    simulation.clock.setSystemTime(Date.now() - DAY_MS);
    otherPhone.saveSession({ name: 'Edited' }, sessionId);
    await syncBoth();
    assert.deepEqual(listNames(), ['Edited', 'Edited']);
});

test('an edit stays queued when its earlier version is acknowledged', async () => {
    const phone = await simulation.openPhone();
    phone.transport = simulation.delayResponse(1000);
    const sessionId = phone.saveSession({ name: 'In flight' });
    await simulation.advanceTime(SYNC_DELAY_MS);
    phone.saveSession({ name: 'Edited' }, sessionId);
    await simulation.advanceTime(1000);

    assert.equal(phone.getSession(sessionId).name, 'Edited');
    assert.equal(phone.select(selectSyncState, 'session', sessionId), 'pending');
});

test('a deletion beats a later edit that was still queued', async () => {
    const { phone, otherPhone, sessionId, syncBoth, listNames } = await openTwoPhones();
    phone.removeSession(sessionId);
    await simulation.advanceTime(1);
    otherPhone.saveSession({ name: 'Edited' }, sessionId);
    await syncBoth();

    assert.deepEqual(listNames(), [undefined, undefined]);
    assert.equal(otherPhone.select(selectSyncStatus), 'synced');
});

test('saves from an editor that was open when a deletion arrived make one new record', async () => {
    const { phone, otherPhone, sessionId, syncBoth } = await openTwoPhones();
    phone.removeSession(sessionId);
    await syncBoth();
    otherPhone.saveSession({ name: 'First save' }, sessionId);
    const newId = otherPhone.saveSession({ name: 'Second save' }, sessionId);
    await syncBoth();

    assert.notEqual(newId, sessionId);
    assert.deepEqual(phone.listIds('session'), [newId]);
    assert.equal(phone.getSession(newId).name, 'Second save');
});

test("pulling back the phone's own change leaves its records identical", async () => {
    const phone = await simulation.openPhone();
    phone.saveDrink();
    const drinks = phone.select(selectRecords, 'drink');
    await phone.sync();
    assert.equal(phone.select(selectRecords, 'drink'), drinks);
});

test('a queue longer than one request drains in one run', async () => {
    const phone = await simulation.openPhone();
    range(450).forEach(() => phone.saveDrink());
    await phone.sync();
    assert.equal(simulation.server.listRecords(phone.user).length, 450);
});

test('a record type that only a newer app knows is skipped', async () => {
    const phone = await simulation.openPhone();
    const changes = [createChange('sleep', {}), createSessionChange()];
    await simulation.server.models.records.applyChanges(phone.user.id, changes);
    await phone.sync();
    assert.deepEqual(phone.listIds('session'), [changes[1].id]);
});

test('an invalid record is refused before it is queued', async () => {
    const phone = await simulation.openPhone();
    assert.throws(() => phone.saveSession({ date: '2027-02-30' }), /Invalid session record.*date/);
    assert.deepEqual(phone.listIds('session'), []);
});

test('a rejected change keeps its reason across a restart, and blocks no other', async () => {
    const phone = await simulation.openPhone();
    const drinkId = phone.saveDrink();
    const sessionId = await saveRejectedSession(phone);
    await phone.launch();

    assert.equal(phone.select(selectRejectedEntries)[0].record.rejection, 'Choose a real date.');
    assert.equal(phone.getSession(sessionId).name, REJECTED_NAME);
    assert.equal(phone.select(selectSyncState, 'drink', drinkId), 'synced');
});

test('a rejected change is sent again only when the member asks', async () => {
    const phone = await simulation.openPhone();
    await saveRejectedSession(phone);
    await phone.sync();
    assert.equal(phone.select(selectSyncStatus), 'rejected');

    phone.dispatch(requeueEntries(phone.select(selectRejectedEntries)));
    await simulation.advanceTime(SYNC_DELAY_MS);
    assert.equal(phone.select(selectSyncStatus), 'synced');
});

test('editing a rejected record syncs it', async () => {
    const phone = await simulation.openPhone();
    phone.saveSession({ name: 'Fixed' }, await saveRejectedSession(phone));
    await simulation.advanceTime(SYNC_DELAY_MS);
    assert.equal(simulation.server.listRecords(phone.user)[0].data.name, 'Fixed');
});

test("discarding a rejected edit brings back the server's version", async () => {
    const { phone, sessionId } = await openTwoPhones();
    await saveRejectedSession(phone, sessionId);
    await discardRejectedChange(phone);

    assert.equal(phone.getSession(sessionId).name, 'Original');
    assert.equal(phone.select(selectSyncStatus), 'synced');
});

test('discarding a rejected new record removes it', async () => {
    const phone = await simulation.openPhone();
    await saveRejectedSession(phone);
    await discardRejectedChange(phone);
    await phone.launch();
    assert.deepEqual(phone.listIds('session'), []);
});

test('a discard that cannot be stored keeps the change', async (t) => {
    const phone = await simulation.openPhone();
    const sessionId = await saveRejectedSession(phone);
    t.mock.method(phone.services.storage, 'setItem', failWrite);
    await discardRejectedChange(phone);

    assert.deepEqual(phone.listIds('session'), [sessionId]);
    assert.equal(phone.select(selectSyncStatus), 'rejected');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit, range } from 'es-toolkit';
import { savePreferences, selectPreferences } from '../../mobile/src/store/preferences.js';
import { selectReceivedCount, selectSyncStatus } from '../../mobile/src/store/syncStatus.js';
import { createDrinkChange } from '../support/syncChanges.js';
import { dropRequest, setUpSimulation } from './support/simulation.js';

const PAGE_RECORD_COUNT = 10;
const PAGE_DURATION_MS = 1000;

const simulation = setUpSimulation({ pageSize: PAGE_RECORD_COUNT });

/** A phone that has just asked for the first of ten pages of drinks. */
const openNewPhone = async () => {
    const user = await simulation.server.createUser();
    const changes = range(10 * PAGE_RECORD_COUNT).map(() => createDrinkChange());
    await simulation.server.models.records.applyChanges(user.id, changes);
    return simulation.openPhone({ user, transport: simulation.delayResponse(PAGE_DURATION_MS) });
};

const MERGED_PREFERENCES = {
    units: 'imperial',
    bottleMl: 750,
    isRestTimerOn: true,
    restSeconds: { squat: 180, plank: 30 },
};

/** An offline new phone on which preferences were changed, while the server holds others. */
const openPhoneWithEarlyPreferences = async () => {
    const oldPhone = await simulation.openPhone();
    oldPhone.dispatch(savePreferences({ units: 'imperial', restSeconds: { squat: 180 } }));
    await simulation.advanceTime(1000);
    const phone = await simulation.openPhone({ user: oldPhone.user, transport: dropRequest });
    phone.dispatch(savePreferences({ bottleMl: 750, restSeconds: { plank: 30 } }));
    await simulation.advanceTime(0);
    return phone;
};

const getServerPreferences = ({ user }) => simulation.server.listRecords(user)[0].data;

test('progress counts each page as it arrives', async () => {
    const phone = await openNewPhone();
    for (const pageCount of range(10)) {
        assert.equal(phone.select(selectSyncStatus), 'firstSync');
        assert.equal(phone.select(selectReceivedCount), pageCount * PAGE_RECORD_COUNT);
        await simulation.advanceTime(PAGE_DURATION_MS);
    }
    assert.equal(phone.select(selectSyncStatus), 'synced');
    assert.equal(phone.listIds('drink').length, 100);
});

test('a session logged meanwhile reaches the server before the history is complete', async () => {
    const phone = await openNewPhone();
    const sessionId = phone.saveSession();
    await simulation.advanceTime(2 * PAGE_DURATION_MS);

    assert.equal(phone.select(selectSyncStatus), 'firstSync');
    assert.equal(simulation.server.listRecords(phone.user).at(-1).id, sessionId);
});

test('a restart continues from the stored cursor', async () => {
    const phone = await openNewPhone();
    await simulation.advanceTime(8.5 * PAGE_DURATION_MS);
    await phone.launch();
    await simulation.advanceTime(2 * PAGE_DURATION_MS);
    assert.equal(phone.listIds('drink').length, 100);
});

test('a preference changed before the first sync applies at once', async () => {
    const phone = await openPhoneWithEarlyPreferences();
    assert.equal(phone.select(selectPreferences).bottleMl, 750);
});

test("a preference changed before the first sync keeps the member's other preferences", async () => {
    const phone = await openPhoneWithEarlyPreferences();
    await phone.sync();

    assert.deepEqual(getServerPreferences(phone), MERGED_PREFERENCES);
    assert.deepEqual(
        omit(phone.select(selectPreferences), ['id', 'updatedAt']),
        MERGED_PREFERENCES,
    );
});

test('a preference changed before the first sync outlives a sign-out', async () => {
    const phone = await openPhoneWithEarlyPreferences();
    await phone.runtime.signOut();
    await phone.signIn(phone.user);
    await phone.sync();
    assert.deepEqual(getServerPreferences(phone), MERGED_PREFERENCES);
});

test('an invalid preference is refused before the first sync too', async () => {
    const phone = await openPhoneWithEarlyPreferences();
    assert.throws(() => phone.dispatch(savePreferences({ bottleMl: 0 })), /bottle size/);
});

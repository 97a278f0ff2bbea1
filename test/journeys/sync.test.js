import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { pullChanges, pushChanges } from '../../dev/apiCalls.js';
import { createDrinkChange } from '../support/syncChanges.js';
import { getButton, tapButton, waitForText, waitForTextRemoval } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import {
    clearSyncFaults,
    holdLaterPages,
    rejectPushes,
    serveCaptivePortal,
} from './support/syncFaults.js';

const journey = setUpJourney();

const addDrink = async ({ page, openTab }) => {
    await openTab('Fuel');
    await tapButton(page, '+250 ml');
};

const countServerRecords = async ({ api }) => (await pullChanges(api)).changes.length;

test('behind a Wi-Fi log-in page a drink waits, outlives a restart and syncs by itself', async () => {
    const phone = await journey.openSignedInPhone();
    const { page, member } = phone;
    await serveCaptivePortal(page);
    await addDrink(phone);
    await getButton(page, 'Sync: Offline · 1 change waiting').waitFor();
    await phone.relaunch();
    await tapButton(page, 'Sync: Offline · 1 change waiting');
    await waitForText(page, 'Water · Today');
    assert.equal(await countServerRecords(member), 0);

    await clearSyncFaults(page);
    await waitForText(page, 'Everything is synced');
    assert.equal(await countServerRecords(member), 1);
});

test('a rejected drink shows its reason, and Discard removes it', async () => {
    const phone = await journey.openSignedInPhone();
    const { page, member } = phone;
    await rejectPushes(page, 'drink');
    await addDrink(phone);
    await getButton(page, 'Drinks (1)').waitFor();
    await waitForText(page, 'Not synced');
    await tapButton(page, 'Sync: 1 change not synced');
    await waitForText(page, 'Choose a real date.');
    await tapButton(page, 'Discard');
    await tapButton(page, 'Discard change');
    await waitForText(page, 'Everything is synced');
    await tapButton(page, 'Close');

    await getButton(page, '+250 ml').waitFor();
    assert.equal(await getButton(page, 'Drinks (1)').count(), 0);
    assert.equal(await countServerRecords(member), 0);
});

test('a 401 leads to sign-in, after which the queue syncs', async () => {
    const phone = await journey.openSignedInPhone();
    const { page, member } = phone;
    const { pool } = journey.server;
    await phone.goOffline();
    await addDrink(phone);
    await pool.query('DELETE FROM tokens WHERE user_id = $1', [member.user.id]);
    await phone.goOnline();
    await waitForText(page, /You've been signed out/);

    await phone.signIn(member);
    await phone.openTab('Me');
    await waitForText(page, 'Everything is synced');
    const { rows } = await pool.query('SELECT type FROM records WHERE user_id = $1', [
        member.user.id,
    ]);
    assert.deepEqual(rows, [{ type: 'drink' }]);
});

test('a new phone shows progress, and can log while its history arrives', async () => {
    const member = await journey.createMember();
    await pushChanges(
        member.api,
        range(2001).map(() => createDrinkChange({ date: '2026-03-02' })),
    );
    const beforeLaunch = ({ page }) => holdLaterPages(page);
    const phone = await journey.openSignedInPhone({ member, beforeLaunch });
    await waitForText(phone.page, 'Getting your history: 2,000 items so far');
    await addDrink(phone);

    await clearSyncFaults(phone.page);
    await waitForTextRemoval(phone.page, /your history/i);
    await phone.openTab('Me');
    await waitForText(phone.page, 'Everything is synced');
    assert.equal(await countServerRecords(member), 2002);
});

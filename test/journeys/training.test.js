import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getButton, getText, tapButton, waitForText } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import {
    createCredentials,
    fillProfile,
    requestSignUpCode,
    submitNewClub,
    submitSignUpCode,
} from './support/signUp.js';
import {
    fetchRecords,
    logBenchPressSession,
    logSet,
    readSet,
    startEmptySession,
    typeSet,
} from './support/training.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const journey = setUpJourney();

const readRecordCard = async (page, exerciseName) => {
    await tapButton(page, 'Records');
    return getButton(page, new RegExp(`^${exerciseName}`)).innerText();
};

test('a new student signs up, logs a session and finds it on a second phone', async () => {
    const credentials = createCredentials();
    const { page } = await journey.openPhone();
    await requestSignUpCode(page, credentials);
    await submitSignUpCode(page, journey.server.mailbox, credentials);
    await submitNewClub(page, 'Hillside Lifters');
    await tapButton(page, 'Continue');
    await tapButton(page, 'I understand and accept');
    await fillProfile(page);
    await tapButton(page, 'See my targets');
    await tapButton(page, 'Start training');
    await waitForText(page, 'No sessions yet — start one');
    await logBenchPressSession(page);
    await waitForText(page, '2 records');

    const secondPhone = await journey.openSignedInPhone({ member: credentials });
    assert.match(
        await getButton(secondPhone.page, /^Chest session/).innerText(),
        /Today · 1 min · 1 set/,
    );
});

test('acceptance 3: Bench Press 10 × 60 kg gives records of 60 kg and 80 kg', async () => {
    const { page } = await journey.openSignedInPhone();
    await logBenchPressSession(page);
    assert.match(
        await readRecordCard(page, 'Bench Press'),
        /Best weight\n.*\n60 kg\nEstimated 1RM\n.*\n80 kg/,
    );
});

test('acceptance 4, T1: a force-quit session resumes next day with a half-typed row', async () => {
    const { page, relaunch } = await journey.openSignedInPhone();
    await startEmptySession(page, ['Bench Press']);
    await logSet(page, 'Bench Press set 1', { reps: '10', weight: '60' });
    await tapButton(page, 'Add set to Bench Press');
    await page.clock.setFixedTime(Date.now() + DAY_MS);
    await typeSet(page, 'Bench Press set 2', { reps: '8', weight: '62.5' });
    await relaunch();

    assert.deepEqual(await readSet(page, 'Bench Press set 1'), {
        weight: '60',
        reps: '10',
        isTicked: true,
    });
    assert.deepEqual(await readSet(page, 'Bench Press set 2'), {
        weight: '62.5',
        reps: '8',
        isTicked: false,
    });
});

test('acceptance 6: a session logged offline is pending, then syncs on reconnect', async () => {
    const { page, member, goOffline, goOnline, relaunch } = await journey.openSignedInPhone();
    await goOffline();
    await logBenchPressSession(page);
    await relaunch();
    await waitForText(page, 'Pending');
    assert.equal((await fetchRecords(member, 'session')).length, 0);

    await goOnline();
    await getText(page, 'Pending').waitFor({ state: 'detached', timeout: 30_000 });
    const [session] = await fetchRecords(member, 'session');
    assert.deepEqual(session.exercises, [
        { exerciseId: 'bench-press', sets: [{ reps: 10, weightKg: 60, done: true }] },
    ]);
});

test('finishing with nothing ticked asks to discard the session', async () => {
    const { page } = await journey.openSignedInPhone();
    await startEmptySession(page, ['Squat']);
    await tapButton(page, 'Finish');
    await waitForText(page, 'No sets are ticked');
    await tapButton(page, 'Discard session');
    await waitForText(page, 'No sessions yet — start one');
    assert.equal(await page.getByTestId('active-session-bar').count(), 0);
});

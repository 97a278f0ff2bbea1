import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, toDay } from '../../common/rules/days.js';
import {
    fillField,
    getButton,
    tapButton,
    tapRadio,
    waitForText,
    waitForTextRemoval,
} from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import {
    addExercises,
    createBenchPressChange,
    fetchRecords,
    dragExercise,
    finishSession,
    getTick,
    logSet,
    openPhoneWithHistory,
    tapRow,
} from './support/training.js';

const journey = setUpJourney();

const openMistakenSession = async () => {
    const phone = await openPhoneWithHistory(journey, [
        createBenchPressChange({ dayOffset: -2, weightKg: 60, name: 'Good day' }),
        createBenchPressChange({ dayOffset: -1, weightKg: 400, name: 'Typo day' }),
    ]);
    await tapRow(phone.page, 'Typo day');
    return phone;
};

test('T7: correcting a session in its editor recomputes the records', async () => {
    const { page } = await openMistakenSession();
    await tapButton(page, 'Edit');
    await fillField(page, 'Bench Press set 1 weight', '40');
    await tapButton(page, 'Save session');
    await waitForText(page, '40 kg × 10');
    await tapRow(page, 'Bench Press');
    await waitForText(page, 'Record history');
    assert.match(
        await page.locator('body').innerText(),
        /60 kg\nBEST WEIGHT\n80 kg\nESTIMATED 1RM/,
    );
});

test('a deleted session comes back with Undo', async () => {
    const { page } = await openMistakenSession();
    await tapButton(page, 'Session options');
    await tapButton(page, 'Delete session');
    await tapButton(page, 'Delete');
    await waitForTextRemoval(page, 'Typo day');
    await tapButton(page, 'Undo');
    assert.match(await getButton(page, /^Typo day/).innerText(), /Yesterday/);
});

test('a forgotten session is logged for a past day', async () => {
    const pastDay = addDays(toDay(Date.now()), -3);
    const { page, member, pickDate } = await journey.openSignedInPhone();
    await tapButton(page, 'History');
    await tapButton(page, 'Log a past session');
    await tapButton(page, 'Date, Today');
    await pickDate(pastDay);
    await addExercises(page, ['Squat']);
    await logSet(page, 'Squat set 1', { reps: '5', weight: '40' });
    await tapButton(page, 'Save session');
    await waitForText(page, '2 records');
    assert.equal((await fetchRecords(member, 'session'))[0].date, pastDay);
});

test('a new routine is reordered by dragging, and starts with its default sets', async () => {
    const { page, drag } = await journey.openSignedInPhone();
    await tapButton(page, 'New routine');
    await fillField(page, 'Routine name', 'Tuesday');
    await addExercises(page, ['Squat', 'Push-Up']);
    await tapButton(page, 'One set fewer of Squat');
    await dragExercise({ page, drag }, 1, { to: page.getByTestId('drag-handle').first() });
    await tapButton(page, 'One set fewer of Squat');
    await tapButton(page, 'Save');
    await tapButton(page, 'Start Tuesday');
    await getTick(page, 'Squat set 1').waitFor();

    const tickLabels = await page
        .getByRole('checkbox')
        .evaluateAll((ticks) => ticks.map((tick) => tick.ariaLabel));
    assert.deepEqual(tickLabels, [
        'Push-Up set 1 done',
        'Push-Up set 2 done',
        'Push-Up set 3 done',
        'Squat set 1 done',
    ]);
});

test("T10: a member's own timed exercise gets a longest time and no weight record", async () => {
    const { page } = await journey.openSignedInPhone();
    await tapButton(page, 'Start empty session');
    await tapButton(page, 'Add exercises');
    await fillField(page, 'Search exercises', 'Quidditch');
    await tapButton(page, 'Add my own exercise');
    await tapRadio(page, 'Time');
    await tapButton(page, 'Save exercise');
    await tapButton(page, 'Done · 1 added');
    await fillField(page, 'Quidditch set 1 time', '200');
    await getTick(page, 'Quidditch set 1').tap();
    await finishSession(page);
    await waitForText(page, 'Longest time 2:00');
    assert.doesNotMatch(await page.locator('body').innerText(), /\b0\skg/i);
});

test('starting an unchanged starter routine from its page keeps the other starters', async () => {
    const { page } = await journey.openSignedInPhone();
    await tapRow(page, 'No equipment');
    await tapButton(page, 'Start');
    await tapButton(page, 'Minimise session');
    await tapButton(page, 'Back');
    await getButton(page, 'Start First dumbbells').waitFor();
});

test('a routine saved offline is marked as pending', async () => {
    const { page, goOffline } = await journey.openSignedInPhone();
    await goOffline();
    await tapRow(page, 'No equipment');
    await tapButton(page, 'Save');
    assert.match(await getButton(page, /^No equipment/).innerText(), /Pending/);
});

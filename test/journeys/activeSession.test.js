import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSessionChange } from '../support/syncChanges.js';
import { fillField, getButton, getField, tapButton, waitForText } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import {
    createBenchPressChange,
    createRoutineChange,
    dragExercise,
    finishSession,
    getTick,
    openPhoneWithHistory,
    pickExercise,
    readSet,
    typeSet,
} from './support/training.js';

const journey = setUpJourney();

const FIRST_SET = 'Bench Press set 1';

/** Starts a routine for a member whose last Bench Press was 10 × 55 kg. */
const startRoutine = async (setCountsByExerciseId = { 'bench-press': 1 }, phoneOptions) => {
    const changes = [
        createBenchPressChange({ dayOffset: -3, weightKg: 55 }),
        createRoutineChange('Push day', setCountsByExerciseId),
    ];
    const phone = await openPhoneWithHistory(journey, changes, phoneOptions);
    await tapButton(phone.page, 'Start Push day');
    return phone;
};

const isAbove = async (page, upperName, lowerName) => {
    const getTop = async (name) =>
        (await page.getByRole('heading', { name, exact: true }).boundingBox()).y;
    return (await getTop(upperName)) < (await getTop(lowerName));
};

test('repeating 6 exercises × 4 sets takes 26 taps from Start to the summary', async () => {
    const lastSession = createSessionChange({ date: '2026-01-05' });
    const setCounts = Object.fromEntries(
        lastSession.data.exercises.map(({ exerciseId }) => [exerciseId, 4]),
    );
    const { page } = await openPhoneWithHistory(journey, [
        lastSession,
        createRoutineChange('Full body', setCounts),
    ]);
    await page.evaluate(() => {
        window.tapCount = 0;
        document.addEventListener('touchend', () => (window.tapCount += 1), true);
    });

    await tapButton(page, 'Start Full body');
    for (let index = 0; index < 24; index += 1) {
        await page.getByRole('checkbox').nth(index).tap();
    }
    await finishSession(page);

    await waitForText(page, '12,960');
    assert.equal(await page.evaluate(() => window.tapCount), 26);
});

test('T2, T4: one tap with the keyboard up ticks 62,5 kg, and its 1RM is 79.2', async () => {
    const { page } = await startRoutine();
    await typeSet(page, FIRST_SET, { reps: '8', weight: '62,5' });
    await getTick(page, FIRST_SET).tap();
    await getButton(page, `${FIRST_SET} options, new record`).waitFor();
    await finishSession(page);
    assert.match(
        await page.locator('body').innerText(),
        /Best weight 62\.5 kg\n\+7\.5 kg[^]*Estimated 1RM 79\.2 kg/,
    );
});

test('focusing a field selects its value, so typing replaces it', async () => {
    const { page } = await startRoutine();
    await getField(page, `${FIRST_SET} weight`).tap();
    await page.waitForFunction(() => getSelection().toString() === '55');
    await page.keyboard.type('60');
    assert.equal((await readSet(page, FIRST_SET)).weight, '60');
});

test('a weight out of range is explained, kept, and cannot be ticked', async () => {
    const { page } = await startRoutine();
    await fillField(page, `${FIRST_SET} weight`, '600');
    await getTick(page, FIRST_SET).tap();
    await waitForText(page, 'Weight must be from 0 to 500 kg.');
    assert.deepEqual(await readSet(page, FIRST_SET), {
        weight: '600',
        reps: '10',
        isTicked: false,
    });
});

test('T5: the last of 49 rows stays above the keyboard on a small phone', async () => {
    const KEYBOARD_TOP = 667 - 260;
    const { page } = await startRoutine(
        { squat: 42, 'bench-press': 7 },
        { width: 375, height: 667 },
    );
    const field = getField(page, 'Bench Press set 7 weight');
    await field.tap();
    await field.evaluate((input) => input.scrollIntoView({ block: 'end' }));
    await page.setViewportSize({ width: 375, height: KEYBOARD_TOP });
    await page.waitForFunction(
        () => document.activeElement.getBoundingClientRect().bottom <= window.innerHeight,
    );

    const { y, height } = await getTick(page, 'Bench Press set 7').boundingBox();
    assert.ok(y > 57 && y + height <= KEYBOARD_TOP, `The tick is at y = ${y}`);
});

test('T8: a rest runs from its end time, schedules one alert, and Finish cancels it', async () => {
    const { page, relaunch, getScheduledNotifications } = await startRoutine();
    const startMs = Date.now();
    await page.clock.setFixedTime(startMs);
    await getTick(page, FIRST_SET).tap();
    await waitForText(page, '1:30');

    await page.clock.setFixedTime(startMs + 60_000);
    await relaunch();
    await waitForText(page, '0:30');
    assert.deepEqual(
        (await getScheduledNotifications()).map(({ fireAt }) => fireAt),
        [startMs + 90_000],
    );

    await finishSession(page);
    assert.deepEqual(await getScheduledNotifications(), []);
});

test('a session left open for hours can end at its last tick', async () => {
    const { page } = await startRoutine();
    await page.clock.setFixedTime(Date.now() + 40 * 60_000);
    await getTick(page, FIRST_SET).tap();
    await page.clock.setFixedTime(Date.now() + 300 * 60_000);
    await tapButton(page, 'Finish');
    await tapButton(page, 'At my last tick');
    await waitForText(page, 'Session complete');
    assert.match(await page.locator('body').innerText(), /\n40\nMINUTES/);
});

test('dragging a handle by touch reorders the exercises for good', async () => {
    const { page, drag, relaunch } = await startRoutine({ 'bench-press': 1, plank: 1 });
    await getTick(page, FIRST_SET).tap();
    await dragExercise({ page, drag }, 1, { to: page.getByTestId('drag-handle').first() });
    await getTick(page, FIRST_SET).tap();
    await relaunch();
    await getTick(page, FIRST_SET).waitFor();
    assert.equal(await isAbove(page, 'Plank', 'Bench Press'), true);
});

test("dragging to the screen's edge scrolls the session", async () => {
    const { page, drag } = await startRoutine({ 'bench-press': 1, squat: 20 });
    await dragExercise({ page, drag }, 0, { deltaY: 720 });
    const { y } = await page.getByRole('heading', { name: 'Squat', exact: true }).boundingBox();
    assert.ok(y < 57, `Expected Squat to scroll under the top bar, but it is at y = ${y}`);
});

test('replacing an exercise keeps its ticked sets', async () => {
    const { page } = await startRoutine();
    await getTick(page, FIRST_SET).tap();
    await tapButton(page, 'Bench Press options');
    await tapButton(page, 'Replace exercise');
    await pickExercise(page, 'Incline Bench Press');
    assert.deepEqual(await readSet(page, 'Incline Bench Press set 1'), {
        weight: '55',
        reps: '10',
        isTicked: true,
    });
});

test('cancelling the end time question keeps the unticked sets', async () => {
    const { page } = await startRoutine({ 'bench-press': 3 });
    await getTick(page, FIRST_SET).tap();
    await page.clock.setFixedTime(Date.now() + 300 * 60_000);
    await tapButton(page, 'Finish');
    await tapButton(page, 'Save ticked sets only');
    await tapButton(page, 'Cancel');
    await getTick(page, FIRST_SET).waitFor();
    assert.equal(await page.getByRole('checkbox').count(), 3);
});

test("a new exercise's name opens its instructions", async () => {
    const { page } = await startRoutine({ plank: 1 });
    await page.getByRole('heading', { name: 'Plank' }).tap();
    await waitForText(page, /^Start light/);
});

test("an exercise's note is shown in the next session", async () => {
    const { page } = await startRoutine();
    await tapButton(page, 'Bench Press options');
    await tapButton(page, 'Add a note');
    await page.keyboard.type('Rack on pin 7');
    await getTick(page, FIRST_SET).tap();
    await finishSession(page);
    await tapButton(page, 'Done');
    await tapButton(page, 'Start Push day');
    await waitForText(page, 'Last note: Rack on pin 7');
});

test("a working set is compared with last time's working set after a warm-up is added", async () => {
    const { page } = await startRoutine({ 'bench-press': 2 });
    await tapButton(page, `${FIRST_SET} options`);
    await tapButton(page, 'Mark as warm-up');
    assert.match(await getTick(page, FIRST_SET).locator('..').innerText(), /55 × 10/);
});

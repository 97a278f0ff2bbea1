import { createChange, createSessionChange } from '../../support/syncChanges.js';
import { addDays, toDay } from '../../../common/rules/days.js';
import { fillField, getField, tapButton, waitForText } from './controls.js';

export const getTick = (page, setName) =>
    page.getByRole('checkbox', { name: `${setName} done`, exact: true });

export const tapRow = (page, title) =>
    page
        .getByRole('button', { name: new RegExp(`^${title}`) })
        .first()
        .tap();

export const pickExercise = async (page, name) => {
    await fillField(page, 'Search exercises', name);
    await page.getByRole('checkbox', { name, exact: true }).tap();
};

export const addExercises = async (page, names) => {
    await tapButton(page, 'Add exercises');
    for (const name of names) {
        await pickExercise(page, name);
    }
    await tapButton(page, `Done · ${names.length} added`);
};

export const startEmptySession = async (page, exerciseNames) => {
    await tapButton(page, 'Start empty session');
    await addExercises(page, exerciseNames);
};

export const typeSet = async (page, setName, { weight, reps }) => {
    await fillField(page, `${setName} reps`, reps);
    await fillField(page, `${setName} weight`, weight);
};

export const logSet = async (page, setName, values) => {
    await typeSet(page, setName, values);
    await getTick(page, setName).tap();
};

export const readSet = async (page, setName) => ({
    weight: await getField(page, `${setName} weight`).inputValue(),
    reps: await getField(page, `${setName} reps`).inputValue(),
    isTicked: await getTick(page, setName).isChecked(),
});

/** Drags the handle of the exercise at `index`. `destination` is that of the phone's `drag`. */
export const dragExercise = async ({ page, drag }, index, destination) => {
    const handle = page.getByTestId('drag-handle').nth(index);
    // The list ignores drags until it has measured its cards and positioned them absolutely.
    await handle
        .locator('xpath=ancestor::*[position() < 10][contains(@style, "position: absolute")]')
        .waitFor();
    await drag(handle, destination);
};

export const finishSession = async (page) => {
    await tapButton(page, 'Finish');
    await waitForText(page, 'Session complete');
};

/** Logs Bench Press 10 × 60 kg from the Train tab, and returns to it. */
export const logBenchPressSession = async (page) => {
    await startEmptySession(page, ['Bench Press']);
    await logSet(page, 'Bench Press set 1', { reps: '10', weight: '60' });
    await finishSession(page);
    await tapButton(page, 'Done');
};

export const createBenchPressChange = ({ dayOffset, weightKg, name }) =>
    createSessionChange({
        date: addDays(toDay(Date.now()), dayOffset),
        name,
        exercises: [{ exerciseId: 'bench-press', sets: [{ reps: 10, weightKg, done: true }] }],
    });

export const createRoutineChange = (name, setCountsByExerciseId) =>
    createChange('routine', {
        name,
        items: Object.entries(setCountsByExerciseId).map(([exerciseId, defaultSets]) => ({
            exerciseId,
            defaultSets,
        })),
    });

/** A signed-in phone whose member already has `changes` on the server. */
export const openPhoneWithHistory = async (journey, changes, phoneOptions) => {
    const member = await journey.createMember();
    await member.api.post('/sync', { changes });
    return journey.openSignedInPhone({ member, ...phoneOptions });
};

export const fetchRecords = async (member, type) => {
    const { changes } = await member.api.post('/sync', {});
    return changes
        .filter((change) => change.type === type && !change.deleted)
        .map(({ data }) => data);
};

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { POUND, toDisplayValue } from '../../common/rules/units.js';
import { deleteRecord } from '../../mobile/src/store/logs/actions.js';
import { savePreferences } from '../../mobile/src/store/preferences.js';
import { saveDraft } from '../../mobile/src/store/training/actions.js';
import { createEditorStore } from '../../mobile/src/store/training/editorStore.js';
import { selectBests } from '../../mobile/src/store/training/selectors.js';
import { createDraftDriver, openTrainingStore } from './support/trainingStore.js';

const MONDAY = '2026-01-05';
const TUESDAY = '2026-01-06';

const editSession = (training, sessionId, applyEdits) => {
    const editorStore = createEditorStore(training.getState(), { sessionId });
    applyEdits(createDraftDriver(editorStore.getState, editorStore.dispatch));
    training.dispatch(saveDraft(editorStore.getState()));
};

const readBenchPressRecords = (training) => {
    const { weight, oneRepMax } = selectBests(training.getState(), 'bench-press');
    return { weightKg: weight.value, oneRepMaxKg: oneRepMax.value, date: weight.date };
};

const openWithMistakenTuesday = async (testContext) => {
    const training = await openTrainingStore(testContext);
    training.saveBenchPress(MONDAY, [60]);
    return { training, tuesdayId: training.saveBenchPress(TUESDAY, [400]) };
};

test('T3: 135 lb is still 135 lb after five edits', async (t) => {
    const training = await openTrainingStore(t);
    training.dispatch(savePreferences({ units: 'imperial' }));
    training.startExercise('bench-press');
    training.typeWeight(0, '135');
    training.typeAmount(0, '10');
    training.tickSet(0);
    const { id } = training.finishAndRead();
    for (const reps of ['9', '8', '7', '6', '10']) {
        editSession(training, id, (draft) => draft.typeAmount(0, reps));
    }
    assert.equal(toDisplayValue(readBenchPressRecords(training).weightKg, POUND, 10), 135);
});

test('editing in pounds does not round a weight that was logged in kilograms', async (t) => {
    const training = await openTrainingStore(t);
    const sessionId = training.saveBenchPress(MONDAY, [60]);
    training.dispatch(savePreferences({ units: 'imperial' }));
    editSession(training, sessionId, (draft) => draft.typeAmount(0, '8'));
    assert.equal(readBenchPressRecords(training).weightKg, 60);
});

test("T7: correcting a mistaken weight restores Monday's records", async (t) => {
    const { training, tuesdayId } = await openWithMistakenTuesday(t);
    editSession(training, tuesdayId, (draft) => draft.typeWeight(0, '40'));
    assert.deepEqual(readBenchPressRecords(training), {
        weightKg: 60,
        oneRepMaxKg: 80,
        date: MONDAY,
    });
});

test("T7: deleting the mistaken session restores Monday's records", async (t) => {
    const { training, tuesdayId } = await openWithMistakenTuesday(t);
    training.dispatch(deleteRecord('session', tuesdayId));
    assert.deepEqual(readBenchPressRecords(training), {
        weightKg: 60,
        oneRepMaxKg: 80,
        date: MONDAY,
    });
});

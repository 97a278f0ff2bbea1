import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDraftError, isStaleSession } from '../../common/rules/training/sessionDraft.js';
import { selectRecords } from '../../mobile/src/store/logs/selectors.js';
import { savePreferences } from '../../mobile/src/store/preferences.js';
import { adjustRest, finishSession } from '../../mobile/src/store/training/actions.js';
import { draftActions } from '../../mobile/src/store/training/draftSlice.js';
import { selectRestSeconds } from '../../mobile/src/store/training/selectors.js';
import { openTrainingStore } from './support/trainingStore.js';

const HOUR_MS = 60 * 60 * 1000;

const repeatBenchPress = async (testContext, previousWeightsKg, defaultSets) => {
    const training = await openTrainingStore(testContext);
    training.saveBenchPress('2026-01-05', previousWeightsKg);
    training.startExercise('bench-press', defaultSets);
    return training;
};

test('rows are prefilled from last time, and extra rows repeat its last set', async (t) => {
    const training = await repeatBenchPress(t, [40, 60], 3);
    assert.deepEqual(training.getWeights(), [40, 60, 60]);
});

test('a changed weight carries down to unticked rows that had the same one', async (t) => {
    const training = await repeatBenchPress(t, [60, 60, 60, 50, 60]);
    training.tickSet(2);
    training.typeWeight(1, '62.5');
    assert.deepEqual(training.getWeights(), [60, 62.5, 60, 50, 62.5]);
});

test('a row that only matches a half-typed weight keeps its own', async (t) => {
    const training = await repeatBenchPress(t, [50, 60]);
    training.typeWeight(0, '60.5');
    assert.deepEqual(training.getWeights(), [60.5, 60]);
});

test("a first-time exercise copies a ticked row's reps to the next", async (t) => {
    const training = await openTrainingStore(t);
    training.startExercise('push-up', 2);
    training.typeAmount(0, '12');
    training.tickSet(0);
    assert.equal(training.getSets()[1].amount, 12);
});

test('a ticked row that is edited out of range is not saved', async (t) => {
    const training = await repeatBenchPress(t, [60, 70]);
    training.dispatch(draftActions.validSetsTicked());
    training.typeWeight(1, '700');
    assert.deepEqual(training.finishAndRead().exercises[0].sets, [
        { reps: 10, weightKg: 60, done: true },
    ]);
});

test('T10: a plank of 2:00 is stored as 120 seconds', async (t) => {
    const training = await openTrainingStore(t);
    training.startExercise('plank');
    training.typeAmount(0, '2:00');
    training.tickSet(0);
    assert.deepEqual(training.finishAndRead().exercises[0].sets, [
        { seconds: 120, weightKg: 0, done: true },
    ]);
});

test('starting a second session leaves the first untouched', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    const { activeSession } = training.getState();
    training.startExercise('squat');
    assert.equal(training.getState().activeSession, activeSession);
});

test('finishing three times saves one session', async (t) => {
    const training = await openTrainingStore(t);
    training.startExercise('plank');
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
        training.dispatch(finishSession(new Date().toISOString()));
    }
    assert.equal(selectRecords(training.getState(), 'session').length, 1);
});

test('an exercise takes no more sets than the server accepts', async (t) => {
    const training = await repeatBenchPress(t, [60], 60);
    training.dispatch(draftActions.setAdded(training.getKeys(0)));
    assert.equal(training.getSets().length, 60);
});

test('a note over the limit is named before it can be saved', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.dispatch(draftActions.detailsChanged({ note: 'x'.repeat(1001) }));
    assert.equal(
        findDraftError(training.getState().activeSession),
        'The note can be up to 1000 characters long.',
    );
});

test('changing units mid-session keeps the weights', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.typeWeight(0, '65');
    training.dispatch(draftActions.unitsChanged('imperial'));
    const { weightKg, weightText } = training.getSets()[0];
    assert.deepEqual({ weightKg, weightText }, { weightKg: 65, weightText: undefined });
});

test('a session is stale two hours after its last tick', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.tickSet(0);
    const { activeSession } = training.getState();
    assert.equal(isStaleSession(activeSession, Date.now() + HOUR_MS), false);
    assert.equal(isStaleSession(activeSession, Date.now() + 2 * HOUR_MS), true);
});

test('an adjusted rest is remembered for that exercise only', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.tickSet(0, 90);
    training.dispatch(adjustRest(15));
    assert.equal(selectRestSeconds(training.getState(), 'bench-press'), 105);
    assert.equal(selectRestSeconds(training.getState(), 'squat'), 90);
});

test('no rest starts while the timer is off', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.dispatch(savePreferences({ isRestTimerOn: false }));
    const restSeconds = selectRestSeconds(training.getState(), 'bench-press');
    assert.equal(restSeconds, 0);
    training.tickSet(0, restSeconds);
    assert.equal(training.getState().activeSession.rest, undefined);
});

test('a rest ends its length after the tick', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.tickSet(0, 90);
    const { rest, lastTickAt } = training.getState().activeSession;
    assert.equal(rest.endsAtMs, Date.parse(lastTickAt) + 90_000);
});

test('a tick with a rest length of 0 ends the running rest', async (t) => {
    const training = await repeatBenchPress(t, [60, 60]);
    training.tickSet(0, 90);
    training.tickSet(1, 0);
    assert.equal(training.getState().activeSession.rest, undefined);
});

test('adjusting a rest that has been ended changes nothing', async (t) => {
    const training = await repeatBenchPress(t, [60]);
    training.tickSet(0, 0);
    training.dispatch(adjustRest(15));
    assert.equal(selectRestSeconds(training.getState(), 'bench-press'), 90);
});

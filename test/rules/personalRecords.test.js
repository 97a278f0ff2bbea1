import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { derivePersonalRecords, sortSessions } from '../../common/rules/personalRecords.js';
import {
    flagRecordSets,
    listShownRecordKinds,
} from '../../common/rules/training/exerciseHistory.js';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const NEXT_TUESDAY = '2027-01-12';

const createSet = (reps, weightKg) => ({ reps, weightKg, done: true });

const deriveRecords = (setsByDate) => {
    const sessions = Object.entries(setsByDate).map(([date, sets]) => ({
        id: date,
        date,
        startedAt: `${date}T15:00:00.000Z`,
        endedAt: `${date}T16:00:00.000Z`,
        exercises: [{ exerciseId: 'lift', sets }],
    }));
    const { bestsByExerciseId, recordsBySessionId } = derivePersonalRecords(sortSessions(sessions));
    const bests = bestsByExerciseId.get('lift') ?? {};
    return {
        bests,
        values: mapValues(bests, ({ value }) => value),
        listKindsSetOn: (date) => recordsBySessionId.get(date).map(({ kind }) => kind),
    };
};

test('10 × 60 kg gives a best weight of 60 and an estimated 1RM of 80', () => {
    assert.deepEqual(deriveRecords({ [MONDAY]: [createSet(10, 60)] }).values, {
        weight: 60,
        oneRepMax: 80,
    });
});

test('an unticked set makes no record', () => {
    assert.deepEqual(
        deriveRecords({ [MONDAY]: [{ ...createSet(10, 60), done: false }] }).values,
        {},
    );
});

test('a ticked warm-up counts', () => {
    assert.equal(
        deriveRecords({ [MONDAY]: [{ ...createSet(10, 20), warmUp: true }] }).values.weight,
        20,
    );
});

test('T6: a better set, repeated that day and next week, makes each record once', () => {
    const betterSets = Array(3).fill(createSet(10, 60));
    const { listKindsSetOn } = deriveRecords({
        [MONDAY]: [createSet(10, 55)],
        [TUESDAY]: betterSets,
        [NEXT_TUESDAY]: betterSets,
    });
    assert.deepEqual(listKindsSetOn(TUESDAY), ['weight', 'oneRepMax']);
    assert.deepEqual(listKindsSetOn(NEXT_TUESDAY), []);
});

test('T6: only the first of equal sets is flagged as it is ticked', () => {
    const { bests } = deriveRecords({ [MONDAY]: [createSet(10, 55)] });
    assert.deepEqual(flagRecordSets(Array(3).fill(createSet(10, 60)), 'weight', bests), [
        true,
        false,
        false,
    ]);
});

test('the earlier session keeps a tied 1RM, whatever order the sessions arrive in', () => {
    const { bests } = deriveRecords({
        [TUESDAY]: [createSet(2, 75)],
        [MONDAY]: [createSet(10, 60)],
    });
    assert.equal(bests.oneRepMax.date, MONDAY);
});

test('T10: a timed set has a longest time, and no weight or 1RM record', () => {
    assert.deepEqual(
        deriveRecords({ [MONDAY]: [{ seconds: 120, weightKg: 0, done: true }] }).values,
        { time: 120 },
    );
});

test('an unloaded set has a most-reps record only', () => {
    assert.deepEqual(deriveRecords({ [MONDAY]: [createSet(15, 0)] }).values, { reps: 15 });
});

test("a bodyweight exercise's added load shows no 1RM", () => {
    const { bests } = deriveRecords({ [MONDAY]: [createSet(15, 0), createSet(5, 10)] });
    assert.deepEqual(listShownRecordKinds('bodyweight', bests), ['reps', 'weight']);
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
    DEFAULT_PREFERENCES,
    RECORD_LIMITS,
    recordSchemas,
    setSchema,
} from '../../common/rules/recordSchemas.js';
import { MAX_REQUEST_BYTES, validateChange } from '../../common/rules/syncSchemas.js';
import { ONE_YEAR_SCALE, generateHistory } from '../bench/history.js';
import { getErrorPaths } from '../support/schemaErrors.js';
import {
    createChange,
    createDrinkChange,
    createSessionChange,
    toDeletion,
} from '../support/syncChanges.js';

const SET = { reps: 10, weightKg: 61.23496995, done: true, warmUp: false };

const createSizedSession = (exerciseCount, setCount, note) =>
    createSessionChange({
        exercises: Array(exerciseCount).fill({
            exerciseId: 'squat',
            note,
            sets: Array(setCount).fill(SET),
        }),
    });

describe('setSchema', () => {
    const cases = [
        [{ reps: 1, weightKg: 0 }, []],
        [{ reps: 100, weightKg: 500 }, []],
        [{ seconds: 21600 }, []],
        [{ reps: 0, weightKg: -1 }, ['reps', 'weightKg']],
        [{ reps: 101, weightKg: 500.5 }, ['reps', 'weightKg']],
        [{ reps: 8.5 }, ['reps']],
        [{ seconds: 21601 }, ['seconds']],
        [{ reps: 10, seconds: 30 }, ['reps']],
        [{}, ['reps']],
    ];
    for (const [fields, expectedPaths] of cases) {
        it(`${expectedPaths.length > 0 ? 'refuses' : 'accepts'} ${JSON.stringify(fields)}`, () => {
            assert.deepEqual(getErrorPaths(setSchema, { ...fields, done: true }), expectedPaths);
        });
    }

    it('reads a missing weight as 0', () => {
        assert.equal(setSchema.parse({ reps: 10, done: true }).weightKg, 0);
    });
});

describe('recordSchemas', () => {
    it('refuses a 61st exercise', () => {
        assert.deepEqual(getErrorPaths(recordSchemas.session, createSizedSession(61, 1).data), [
            'exercises',
        ]);
    });

    it('refuses a 61st set', () => {
        assert.deepEqual(getErrorPaths(recordSchemas.session, createSizedSession(1, 61).data), [
            'exercises.0.sets',
        ]);
    });

    it('reports only the first of 3,600 invalid sets', () => {
        const exercises = Array(60).fill({ exerciseId: 'squat', sets: Array(60).fill(null) });
        assert.deepEqual(
            getErrorPaths(recordSchemas.session, createSessionChange({ exercises }).data),
            ['exercises.0.sets.0'],
        );
    });

    it('allows no session too large for one request', () => {
        const { change } = validateChange(
            createSizedSession(60, 60, '\u0001'.repeat(RECORD_LIMITS.noteLength.max)),
        );
        assert.ok(Buffer.byteLength(JSON.stringify(change)) < MAX_REQUEST_BYTES / 2);
    });

    it('keeps a drink typed in fl oz unrounded', () => {
        assert.equal(
            recordSchemas.drink.parse(createDrinkChange({ ml: 236.5882365 }).data).ml,
            236.5882365,
        );
    });

    it('fills in the default preferences', () => {
        assert.deepEqual(recordSchemas.preferences.parse({}), DEFAULT_PREFERENCES);
    });
});

describe('validateChange', () => {
    it('names an invalid field by its path within data', () => {
        assert.deepEqual(validateChange(createDrinkChange({ ml: 2001 })), {
            fields: { ml: 'A drink must be a number from 1 to 2000 ml.' },
        });
    });

    it("drops a deletion's content", () => {
        assert.equal(validateChange({ ...createDrinkChange(), deleted: true }).change.data, null);
    });

    it('refuses to delete a custom exercise', () => {
        assert.deepEqual(Object.keys(validateChange(toDeletion(createChange('exercise'))).fields), [
            'deleted',
        ]);
    });

    it("accepts every change of the benchmarks' history", () => {
        const history = generateHistory({ scale: ONE_YEAR_SCALE });
        assert.deepEqual(
            history.map((change) => validateChange(change).change),
            history,
        );
    });
});

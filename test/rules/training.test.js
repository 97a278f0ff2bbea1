import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getCatalogExercise } from '../../common/catalog/exercises.js';
import { STARTER_ROUTINES } from '../../common/catalog/starterRoutines.js';
import { BARBELL_SETS, calculatePlates } from '../../common/rules/training/plates.js';
import { summarizeSession, summarizeWeek } from '../../common/rules/training/sessionStats.js';
import {
    changeEndTime,
    changeSessionDay,
    changeStartTime,
    createPastSessionTimes,
} from '../../common/rules/training/sessionTimes.js';
import { maskDurationInput, parseSetAmount } from '../../common/rules/training/setInput.js';

process.env.TZ = 'Europe/Berlin';

describe('time input', () => {
    for (const [text, expectedSeconds] of [
        ['45', 45],
        ['90', 90],
        ['200', 120],
        ['2:00', 120],
        ['2.00', 120],
        ['10500', 3900],
    ]) {
        test(`"${text}" is ${expectedSeconds} seconds`, () => {
            assert.deepEqual(parseSetAmount(maskDurationInput(text), true), {
                value: expectedSeconds,
            });
        });
    }

    test('more than six hours is refused', () => {
        assert.equal(parseSetAmount('6:00:01', true).error, 'Time must be from 0:01 to 6:00:00.');
    });

    test('deleting the last digit empties the field', () => {
        assert.equal(maskDurationInput('0:0'), '');
    });
});

describe('plates', () => {
    const calculate = (totalWeight) =>
        calculatePlates({ totalWeight, barWeight: 20, plates: BARBELL_SETS.metric.plates });

    test('the heaviest plates go on first', () => {
        assert.deepEqual(calculate(102.5), { platesPerSide: [20, 20, 1.25], remainder: 0 });
    });

    test('what the plates cannot make up is reported', () => {
        assert.deepEqual(calculate(61), { platesPerSide: [20], remainder: 1 });
    });
});

describe('the week', () => {
    const MONDAY = '2027-01-11';
    const summarize = (...dates) =>
        summarizeWeek(
            dates.map((date) => ({ date })),
            MONDAY,
        );

    test('Sunday belongs to the week before', () => {
        assert.equal(summarize('2027-01-10', MONDAY).sessionCount, 1);
    });

    test('a streak survives a week that has only just begun', () => {
        assert.equal(summarize('2026-12-28', '2027-01-10').streakWeekCount, 2);
    });

    test('a streak ends at a week with no session', () => {
        assert.equal(
            summarize('2026-12-27', '2027-01-04', '2027-01-05', MONDAY).streakWeekCount,
            2,
        );
    });
});

describe('session times', () => {
    const TIMES = {
        date: '2027-03-27',
        startedAt: '2027-03-27T15:00:00.000Z',
        endedAt: '2027-03-27T16:00:00.000Z',
    };

    test('a new day keeps the local time across a clock change', () => {
        assert.deepEqual(changeSessionDay(TIMES, '2027-03-29'), {
            date: '2027-03-29',
            startedAt: '2027-03-29T14:00:00.000Z',
            endedAt: '2027-03-29T15:00:00.000Z',
        });
    });

    test('a new start keeps the duration', () => {
        assert.equal(
            changeStartTime(TIMES, new Date('2027-01-01T18:30')).endedAt,
            '2027-03-27T18:30:00.000Z',
        );
    });

    test('an end before the start falls on the next day', () => {
        assert.equal(
            changeEndTime(TIMES, new Date('2027-01-01T00:30')).endedAt,
            '2027-03-27T23:30:00.000Z',
        );
    });

    test('a session logged for today never ends in the future', () => {
        const now = new Date('2027-01-08T00:20');
        assert.deepEqual(createPastSessionTimes('2027-01-08', now.getTime()), {
            date: '2027-01-08',
            startedAt: new Date('2027-01-08T00:00').toISOString(),
            endedAt: now.toISOString(),
        });
    });

    test('the summary counts ticked sets only', () => {
        const sets = [true, false].map((done) => ({ reps: 10, weightKg: 60, done }));
        assert.deepEqual(summarizeSession({ ...TIMES, exercises: [{ sets }] }), {
            durationMinutes: 60,
            setCount: 1,
            repCount: 10,
            volumeKg: 600,
        });
    });
});

describe('starter routines', () => {
    const listValues = ({ items }, field) => [
        ...new Set(items.map(({ exerciseId }) => getCatalogExercise(exerciseId)[field])),
    ];

    test('each holds only beginner exercises from the library', () => {
        for (const routine of STARTER_ROUTINES) {
            assert.deepEqual(listValues(routine, 'level'), ['beginner'], routine.name);
        }
    });

    test('the first needs no equipment', () => {
        assert.deepEqual(listValues(STARTER_ROUTINES[0], 'equipment'), ['Bodyweight']);
    });
});

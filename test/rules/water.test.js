import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
    countStreakDays,
    getNextLoggedAt,
    isFarBeyondTarget,
    planSubtraction,
    summarizeWaterDay,
} from '../../common/rules/water.js';

process.env.TZ = 'Europe/Berlin';

const createDrink = (fields) => ({
    id: 'a',
    loggedAt: '2027-01-07T12:00:00.000Z',
    ml: 250,
    targetMl: 2100,
    ...fields,
});

describe('summarizeWaterDay', () => {
    it('gives a day without drinks no target', () => {
        assert.deepEqual(summarizeWaterDay([]), { ml: 0, targetMl: null, isTargetMet: false });
    });

    it('meets a target that is reached exactly, despite floating-point error', () => {
        const drinks = [520.3, 700.4, 779.3].map((ml) => createDrink({ ml, targetMl: 2000 }));
        assert.deepEqual(summarizeWaterDay(drinks), {
            ml: 2000,
            targetMl: 2000,
            isTargetMet: true,
        });
    });

    it("takes the newest drink's target, comparing instants and not text", () => {
        const drinks = [
            createDrink({ loggedAt: '2027-01-07T13:00:00+05:00', targetMl: 1000 }),
            createDrink({ loggedAt: '2027-01-07T09:00:00Z', targetMl: 2000 }),
        ];
        assert.equal(summarizeWaterDay(drinks).targetMl, 2000);
    });

    it('breaks a tie by the greater id', () => {
        const drinks = [createDrink({ id: 'a' }), createDrink({ id: 'b', targetMl: 1800 })];
        assert.equal(summarizeWaterDay(drinks).targetMl, 1800);
    });
});

describe('planSubtraction', () => {
    const listRemainders = (drinks) =>
        planSubtraction(drinks, 250).map(({ drink, remainingMl }) => [drink.id, remainingMl]);

    it('carries on into older drinks', () => {
        const drinks = [createDrink({ id: 'a', ml: 500 }), createDrink({ id: 'b', ml: 100 })];
        assert.deepEqual(listRemainders(drinks), [
            ['b', 0],
            ['a', 350],
        ]);
    });

    it('leaves older drinks alone when the newest covers the amount', () => {
        assert.deepEqual(listRemainders([createDrink(), createDrink({ id: 'b' })]), [['b', 0]]);
    });

    it('empties a drink that would keep less than 1 ml', () => {
        assert.deepEqual(listRemainders([createDrink({ ml: 250.5 })]), [['a', 0]]);
    });
});

describe('getNextLoggedAt', () => {
    it('puts the current time of day on a past day', () => {
        const now = Date.parse('2027-01-08T09:30:00Z');
        assert.equal(
            getNextLoggedAt({ drinks: [], day: '2027-01-07', now }),
            '2027-01-07T09:30:00.000Z',
        );
    });

    it('follows a drink with a later time', () => {
        const now = Date.parse('2027-01-08T09:30:00Z');
        assert.equal(
            getNextLoggedAt({ drinks: [createDrink()], day: '2027-01-07', now }),
            '2027-01-07T12:00:00.001Z',
        );
    });

    it('keeps the instant in the hour that repeats when clocks go back', () => {
        const now = Date.parse('2027-10-31T01:30:00Z');
        assert.equal(
            getNextLoggedAt({ drinks: [], day: '2027-10-31', now }),
            '2027-10-31T01:30:00.000Z',
        );
    });
});

describe('countStreakDays', () => {
    it('counts across a new year, and stops at a day below its target', () => {
        const mlByDay = {
            '2027-01-01': 2100,
            '2026-12-31': 4000,
            '2026-12-30': 2099,
            '2026-12-29': 2100,
        };
        const getDrinksOnDay = (day) => [createDrink({ ml: mlByDay[day] })];
        assert.equal(countStreakDays(getDrinksOnDay, '2027-01-01'), 2);
    });
});

describe('isFarBeyondTarget', () => {
    it('starts a litre past the target', () => {
        assert.equal(isFarBeyondTarget({ ml: 3099, targetMl: 2100 }), false);
        assert.equal(isFarBeyondTarget({ ml: 3100, targetMl: 2100 }), true);
    });
});

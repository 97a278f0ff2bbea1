import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { GOALS, SEXES, createProfileSchema } from '../../common/rules/accountSchemas.js';
import {
    computeKcalFromMacros,
    computeTargets,
    createTargetsSchema,
    getTargetRanges,
} from '../../common/rules/targets.js';
import { SAMPLE_PROFILE } from '../../dev/apiCalls.js';
import { getErrorPaths } from '../support/schemaErrors.js';

const YEAR = 2027;
const TEENAGER = { ...SAMPLE_PROFILE, birthYear: YEAR - 16 };
const ADULT = {
    birthYear: 2007,
    heightCm: 164,
    weightKg: 58,
    sex: 'female',
    activity: 2,
    goal: 'maintain',
};

describe('computeTargets', () => {
    it('follows Mifflin–St Jeor for a 16-year-old male', () => {
        assert.deepEqual(computeTargets(TEENAGER, YEAR), {
            kcal: 2461,
            proteinG: 96,
            carbsG: 365,
            fatG: 68,
            waterMl: 2100,
        });
    });

    it('moves a female adult by 300 kcal for each goal', () => {
        // (580 + 1025 − 100 − 161) × 1.375 = 1848
        const totals = GOALS.map((goal) => computeTargets({ ...ADULT, goal }, YEAR).kcal);
        assert.deepEqual(totals, [1848, 2148, 1548]);
    });

    it('ignores the birthday answer', () => {
        const profile = { ...TEENAGER, birthYear: 2009 };
        assert.deepEqual(
            computeTargets({ ...profile, hadBirthday: true }, YEAR),
            computeTargets(profile, YEAR),
        );
    });

    it('never gives negative carbs', () => {
        const profile = {
            ...ADULT,
            birthYear: 1940,
            heightCm: 100,
            weightKg: 25,
            activity: 1,
            goal: 'lose',
        };
        assert.equal(computeTargets(profile, YEAR).carbsG, 0);
    });
});

describe('edited targets', () => {
    const getCarbsErrorPaths = (profile, changeG) => {
        const targets = computeTargets(profile, YEAR);
        return getErrorPaths(createTargetsSchema(profile, YEAR), {
            ...targets,
            carbsG: targets.carbsG + changeG,
        });
    };

    it('give kcal at 4, 4 and 9 per gram', () => {
        assert.equal(computeKcalFromMacros({ proteinG: 100, carbsG: 300, fatG: 70 }), 2230);
    });

    it("range from 75% to 150% of the formula's", () => {
        assert.deepEqual(getTargetRanges(TEENAGER, YEAR).waterMl, { min: 1575, max: 3150 });
    });

    it("can't total less than maintenance under 18", () => {
        assert.deepEqual(getCarbsErrorPaths(TEENAGER, -5), ['carbsG']);
    });

    it('can total up to 300 kcal less for an adult', () => {
        assert.deepEqual(getCarbsErrorPaths({ ...ADULT, activity: 5 }, -75), []);
        assert.deepEqual(getCarbsErrorPaths({ ...ADULT, activity: 5 }, -80), ['carbsG']);
    });

    it("can always equal the formula's own", () => {
        const profiles = fc
            .record({
                birthYear: fc.integer({ min: 1927, max: 2015 }),
                heightCm: fc.double({ min: 100, max: 250, noNaN: true }),
                weightKg: fc.double({ min: 25, max: 300, noNaN: true }),
                sex: fc.constantFrom(...SEXES),
                activity: fc.integer({ min: 1, max: 5 }),
                goal: fc.constantFrom(...GOALS),
            })
            .filter((profile) => createProfileSchema(YEAR).safeParse(profile).success);
        fc.assert(
            fc.property(profiles, (profile) =>
                assert.deepEqual(getCarbsErrorPaths(profile, 0), []),
            ),
            { seed: 1, numRuns: 500 },
        );
    });
});

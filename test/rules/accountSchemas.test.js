import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
    codeSchema,
    createProfileSchema,
    displayNameSchema,
    inviteCodeSchema,
    isProfileComplete,
    passwordSchema,
} from '../../common/rules/accountSchemas.js';
import { getAge, isAdult, needsBirthdayAnswer } from '../../common/rules/age.js';
import { SAMPLE_PROFILE } from '../../dev/apiCalls.js';
import { getErrorPaths } from '../support/schemaErrors.js';

const YEAR = 2027;
const PROFILE = { ...SAMPLE_PROFILE, birthYear: YEAR - 16 };

describe('age', () => {
    it('needs the birthday answer only in the years of turning 11 and 18', () => {
        const ages = [10, 11, 12, 17, 18, 19].filter((age) =>
            needsBirthdayAnswer(YEAR - age, YEAR),
        );
        assert.deepEqual(ages, [11, 18]);
    });

    it('is a year less before a deciding birthday', () => {
        assert.equal(getAge({ birthYear: 2009, hadBirthday: false }, YEAR), 17);
    });

    it('ignores the birthday answer in other years', () => {
        assert.equal(getAge({ birthYear: 2008, hadBirthday: false }, YEAR), 19);
    });

    it('counts a member without a birth year as under 18', () => {
        assert.equal(isAdult({ birthYear: null }, YEAR), false);
    });
});

describe('createProfileSchema', () => {
    const cases = [
        [{ heightCm: 100, weightKg: 25, activity: 1 }, []],
        [{ heightCm: 250, weightKg: 300, activity: 5 }, []],
        [{ heightCm: 99.9, weightKg: 24.9, activity: 0 }, ['heightCm', 'weightKg', 'activity']],
        [{ heightCm: 250.1, weightKg: 300.1, activity: 6 }, ['heightCm', 'weightKg', 'activity']],
        [{ birthYear: 2017, hadBirthday: true }, ['birthYear']],
        [{ birthYear: 2016 }, ['birthYear']],
        [{ birthYear: 2016, hadBirthday: true }, []],
        [{ birthYear: 11 }, ['birthYear']],
        [{ goal: 'lose' }, ['goal']],
        [{ goal: 'lose', birthYear: 2009 }, ['goal']],
        [{ goal: 'lose', birthYear: 2009, hadBirthday: true }, []],
    ];
    for (const [fields, expectedPaths] of cases) {
        it(`${expectedPaths.length > 0 ? 'refuses' : 'accepts'} ${JSON.stringify(fields)}`, () => {
            assert.deepEqual(
                getErrorPaths(createProfileSchema(YEAR), { ...PROFILE, ...fields }),
                expectedPaths,
            );
        });
    }
});

describe('isProfileComplete', () => {
    it('needs every field of the formula', () => {
        assert.equal(isProfileComplete(PROFILE), true);
        assert.equal(isProfileComplete({ ...PROFILE, sex: null }), false);
    });
});

describe('displayNameSchema', () => {
    it('puts a name on one line, with single spaces', () => {
        assert.equal(displayNameSchema.parse(' Zoë \n\n Okafor '), 'Zoë Okafor');
    });

    it('refuses a name that is invisible, reverses text or poses as a former admin', () => {
        for (const name of ['\u200b\u3164', 'Sam\u202e', 'former  ADMÍN']) {
            assert.equal(displayNameSchema.safeParse(name).success, false, name);
        }
    });
});

describe('credentials', () => {
    it('takes a code typed with spaces', () => {
        assert.equal(codeSchema.parse(' 012 345 '), '012345');
    });

    it('takes an invite code in any letter case, with spaces or a dash', () => {
        assert.equal(inviteCodeSchema.parse(' k5mj-aj53 '), 'K5MJAJ53');
    });

    it('keeps a password exactly as typed', () => {
        assert.equal(passwordSchema.parse('  Otter Jumps '), '  Otter Jumps ');
    });

    it('takes passwords of 8 to 128 characters', () => {
        const lengths = [7, 8, 128, 129].filter(
            (length) => passwordSchema.safeParse('x'.repeat(length)).success,
        );
        assert.deepEqual(lengths, [8, 128]);
    });
});

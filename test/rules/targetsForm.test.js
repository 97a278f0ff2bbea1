import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { toFieldErrors } from '../../common/rules/fieldSchemas.js';
import { computeTargets } from '../../common/rules/targets.js';
import { createTargetsFormSchema, toTargetFields } from '../../common/rules/targetsForm.js';
import { FLUID_OUNCE, MILLILITRE } from '../../common/rules/units.js';

const currentYear = 2027;
const profile = {
    birthYear: 2011,
    heightCm: 170,
    weightKg: 61,
    sex: 'male',
    activity: 3,
    goal: 'maintain',
};
const initialTargets = computeTargets(profile, currentYear);

const parseFields = (changedFields, volumeUnit = MILLILITRE) =>
    createTargetsFormSchema({ profile, initialTargets, volumeUnit, currentYear }).safeParse({
        ...toTargetFields(initialTargets, volumeUnit),
        ...changedFields,
    });

describe('the targets form', () => {
    it('parses a typed target with stray spaces', () => {
        assert.equal(parseFields({ proteinG: ' 110 ' }).data.proteinG, 110);
    });

    it('keeps an untouched water target exact in fluid ounces', () => {
        assert.equal(parseFields({ proteinG: '110' }, FLUID_OUNCE).data.waterMl, 2135);
    });

    it('reads typed fluid ounces back unchanged', () => {
        const { data } = parseFields({ waterMl: '80,5' }, FLUID_OUNCE);
        assert.equal(data.waterMl, 2381);
        assert.equal(toTargetFields(data, FLUID_OUNCE).waterMl, '80.5');
    });

    it('reports only the field that is out of range', () => {
        assert.deepEqual(toFieldErrors(parseFields({ waterMl: '9000' }).error), {
            waterMl: 'Water must be from 1601 to 3203 ml.',
        });
    });

    it('refuses too little fuel without naming calories', () => {
        const { carbsG } = toFieldErrors(parseFields({ carbsG: '300' }).error);
        assert.match(carbsG, /^Together these are less fuel\D+$/);
    });
});

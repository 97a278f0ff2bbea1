import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import {
    FLUID_OUNCE,
    MILLILITRE,
    toDisplayValue,
    toStoredValue,
} from '../../common/rules/units.js';
import {
    createBottleFormSchema,
    createDrinkFormSchema,
    toVolumeInput,
} from '../../common/rules/waterForms.js';
import { getEffectiveTargetMl, getStepMl } from '../../common/rules/waterUnits.js';
import { getErrorPaths } from '../support/schemaErrors.js';

process.env.TZ = 'UTC';

const DRINK = { date: '2027-01-07', loggedAt: '2027-01-07T12:00:40.000Z' };

const createSchema = ({ unit = MILLILITRE, ...drinkFields } = {}) =>
    createDrinkFormSchema({
        drink: { ...DRINK, ...drinkFields },
        unit,
        getNow: () => Date.parse('2027-01-07T15:00:10Z'),
    });

const createValues = (ml, loggedAt = DRINK.loggedAt) => ({ ml, loggedAt: new Date(loggedAt) });

describe('fluid ounces', () => {
    it('read back as typed, for every valid amount', () => {
        const schema = createSchema({ unit: FLUID_OUNCE });
        for (const hundredths of range(4, 6763)) {
            const text = String(hundredths / 100);
            assert.equal(toVolumeInput(schema.parse(createValues(text)).ml, FLUID_OUNCE), text);
        }
    });

    it('are rounded when converted to or from millilitres', () => {
        assert.equal(toVolumeInput(500, FLUID_OUNCE), '16.9');
        assert.equal(toVolumeInput(getStepMl(FLUID_OUNCE), MILLILITRE), '237');
    });

    it('meet any target once the amount shown for it is logged', () => {
        for (const waterMl of range(600, 16_000)) {
            const targetMl = getEffectiveTargetMl(waterMl, FLUID_OUNCE);
            const displayedTarget = toDisplayValue(waterMl, FLUID_OUNCE, 0);
            assert.equal(toDisplayValue(targetMl, FLUID_OUNCE, 0), displayedTarget);
            assert.ok(toStoredValue(displayedTarget, FLUID_OUNCE) >= targetMl, `${waterMl} ml`);
        }
    });
});

describe('the drink form', () => {
    it('takes a decimal comma and stray spaces', () => {
        assert.equal(createSchema().parse(createValues(' 62,5 ')).ml, 62.5);
    });

    for (const text of ['', '0', '-250', '2001', '1,500', 'lots']) {
        it(`refuses the amount "${text}"`, () => {
            assert.deepEqual(getErrorPaths(createSchema(), createValues(text)), ['ml']);
        });
    }

    it('keeps an amount whose rounded text is unchanged', () => {
        const schema = createSchema({ unit: FLUID_OUNCE, ml: 500 });
        assert.equal(schema.parse(createValues('16.9')).ml, 500);
    });

    it("puts a picked time on the drink's own day", () => {
        const { loggedAt } = createSchema().parse(createValues('250', '2027-01-09T08:15:00Z'));
        assert.equal(loggedAt, '2027-01-07T08:15:00.000Z');
    });

    it('takes the current minute', () => {
        assert.deepEqual(
            getErrorPaths(createSchema(), createValues('250', '2027-01-07T15:00:40Z')),
            [],
        );
    });

    it('refuses a time in the future', () => {
        assert.deepEqual(
            getErrorPaths(createSchema(), createValues('250', '2027-01-07T15:01:00Z')),
            ['loggedAt'],
        );
    });

    it('keeps an unchanged time from a phone whose clock was ahead', () => {
        const loggedAt = '2027-01-07T18:00:00.000Z';
        assert.equal(
            createSchema({ loggedAt }).parse(createValues('250', loggedAt)).loggedAt,
            loggedAt,
        );
    });
});

describe('the bottle form', () => {
    it('refuses a bottle larger than a drink can be', () => {
        const schema = createBottleFormSchema({ unit: MILLILITRE, currentMl: 500 });
        assert.deepEqual(getErrorPaths(schema, { bottleMl: '2001' }), ['bottleMl']);
    });
});

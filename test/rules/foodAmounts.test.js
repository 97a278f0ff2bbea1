import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FOODS } from '../../common/catalog/foods.js';
import {
    createFoodFormSchema,
    getDefaultAmount,
    parseAmountInput,
    switchAmountUnit,
    toAmountInput,
} from '../../common/rules/foodAmounts.js';
import { getErrorPaths } from '../support/schemaErrors.js';

const BREAD = { portions: [{ label: '1 slice', grams: 28.3 }] };

const inGrams = (text) => ({ text, portionLabel: null });
const inSlices = (text) => ({ text, portionLabel: '1 slice' });

describe('parseAmountInput', () => {
    for (const [text, grams] of Object.entries({ 1: 1, 2000: 2000, ' 62,5 ': 62.5 })) {
        it(`reads "${text}" as ${grams} g`, () => {
            assert.deepEqual(parseAmountInput(BREAD, inGrams(text)), { amount: { grams } });
        });
    }

    for (const text of ['', '0', '0.9', '-5', '2000.1']) {
        it(`answers "${text}" with the range of grams`, () => {
            const { error } = parseAmountInput(BREAD, inGrams(text));
            assert.equal(error, 'The amount must be from 1 to 2000 g.');
        });
    }

    it('converts a fractional count of portions to grams', () => {
        assert.deepEqual(parseAmountInput(BREAD, inSlices('1,5')).amount, {
            grams: 42.45,
            portion: { label: '1 slice', count: 1.5 },
        });
    });

    it('answers more than 2000 g of portions with their range', () => {
        const { error } = parseAmountInput(BREAD, inSlices('71'));
        assert.equal(error, 'The amount must be from 0.1 to 70.6 portions.');
    });
});

describe('toAmountInput', () => {
    it("round-trips every food's default amount", () => {
        for (const food of FOODS) {
            const amount = getDefaultAmount(food);
            assert.deepEqual(parseAmountInput(food, toAmountInput(food, amount)), { amount });
        }
    });

    it('uses grams for a portion that the food no longer lists', () => {
        const amount = { grams: 70, portion: { label: '1 crust', count: 2 } };
        assert.deepEqual(toAmountInput(BREAD, amount), inGrams('70'));
    });
});

describe('switchAmountUnit', () => {
    it('keeps the weight when switching to grams', () => {
        assert.deepEqual(switchAmountUnit(BREAD, inSlices('2'), null), inGrams('56.6'));
    });

    it('starts at 100 g when the count of portions is invalid', () => {
        assert.deepEqual(switchAmountUnit(BREAD, inSlices(''), null), inGrams('100'));
    });

    it('keeps a weight that was typed before switching to grams', () => {
        assert.deepEqual(switchAmountUnit(BREAD, inSlices('150'), null), inGrams('150'));
    });

    it('starts a portion at one', () => {
        assert.deepEqual(switchAmountUnit(BREAD, inGrams('150'), '1 slice'), inSlices('1'));
    });

    it('keeps the text when the unit is unchanged', () => {
        assert.deepEqual(switchAmountUnit(BREAD, inSlices('3'), '1 slice'), inSlices('3'));
    });
});

describe('createFoodFormSchema', () => {
    it('reports an invalid amount at its field', () => {
        const input = { amount: inGrams('lots'), meal: 'lunch' };
        assert.deepEqual(getErrorPaths(createFoodFormSchema(BREAD), input), ['amount']);
    });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { FOODS } from '../../common/catalog/foods.js';
import {
    computeNutrients,
    createFoodEntry,
    getEntryFood,
    listMealEntries,
    sumNutrients,
} from '../../common/rules/nutrition.js';
import { recordSchemas } from '../../common/rules/recordSchemas.js';
import { UNLISTED_ENTRY, createEntryOf, getFoodByName } from '../support/foodEntries.js';
import { getErrorPaths } from '../support/schemaErrors.js';

const computeProtein = (proteinG, grams) => computeNutrients({ proteinG }, grams).proteinG;

describe('computeNutrients', () => {
    it('scales every figure to the weight', () => {
        const { per100g } = getFoodByName('Chicken breast, cooked');
        const expected = { kcal: 247.5, proteinG: 46.5, carbsG: 0, fatG: 5.4 };
        assert.deepEqual(computeNutrients(per100g, 150), expected);
    });

    it('rounds 2.3 g per 100 g × 50 g up to 1.2', () => {
        assert.equal(computeProtein(2.3, 50), 1.2);
    });

    it('rounds every half at 50 g up', () => {
        for (let tenths = 1; tenths < 9000; tenths += 2) {
            assert.equal(computeProtein(tenths / 10, 50), (tenths + 1) / 2 / 10);
        }
    });

    it('agrees with integer arithmetic', () => {
        const property = fc.property(
            fc.integer({ min: 0, max: 9000 }),
            fc.integer({ min: 100, max: 200_000 }),
            (tenthsPer100g, centigrams) => {
                const expectedTenths = Math.floor((tenthsPer100g * centigrams + 5000) / 10_000);
                return computeProtein(tenthsPer100g / 10, centigrams / 100) === expectedTenths / 10;
            },
        );
        fc.assert(property, { seed: 7, numRuns: 5000 });
    });
});

describe('sumNutrients', () => {
    it('leaves no floating-point error', () => {
        assert.equal(sumNutrients([{ fatG: 0.1 }, { fatG: 0.2 }]).fatG, 0.3);
    });

    it('is zero without entries', () => {
        assert.deepEqual(sumNutrients([]), { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
    });
});

describe('createFoodEntry', () => {
    it('makes a valid record from 2000 g of every food', () => {
        for (const food of FOODS) {
            const entry = createEntryOf(food.name, { grams: 2000 });
            assert.deepEqual(getErrorPaths(recordSchemas.foodEntry, entry), [], food.name);
        }
    });
});

describe('a food that the catalogue lacks', () => {
    const food = getEntryFood(UNLISTED_ENTRY);

    it('keeps its id and figures at the same weight', () => {
        assert.deepEqual(createFoodEntry(food, UNLISTED_ENTRY), UNLISTED_ENTRY);
    });

    it('scales its figures to a new weight', () => {
        const expected = { kcal: 322.6, proteinG: 24.2, carbsG: 41, fatG: 6.6 };
        assert.deepEqual(computeNutrients(food.per100g, 160), expected);
    });

    it("offers the entry's portion", () => {
        assert.deepEqual(food.portions, [{ label: '1 skewer', grams: 40 }]);
    });
});

describe('listMealEntries', () => {
    it("lists one meal's entries by food name", () => {
        const [pear, apple] = ['Pear', 'Apple'].map((name) => createEntryOf(name));
        const banana = createEntryOf('Banana', { meal: 'snack' });
        assert.deepEqual(listMealEntries([pear, banana, apple], 'lunch'), [apple, pear]);
    });
});

import { FOODS } from '../../common/catalog/foods.js';
import { createFoodEntry } from '../../common/rules/nutrition.js';

export const getFoodByName = (foodName) => FOODS.find(({ name }) => name === foodName);

/** By default, 100 g at lunch on 7 January 2027. */
export const createEntryOf = (foodName, fields) =>
    createFoodEntry(getFoodByName(foodName), {
        date: '2027-01-07',
        meal: 'lunch',
        grams: 100,
        ...fields,
    });

/** An entry from a newer app, whose food this catalogue lacks. */
export const UNLISTED_ENTRY = {
    date: '2027-01-07',
    meal: 'lunch',
    foodId: 'f9999',
    grams: 80,
    kcal: 161.3,
    proteinG: 12.1,
    carbsG: 20.5,
    fatG: 3.3,
    portion: { label: '1 skewer', count: 2 },
};

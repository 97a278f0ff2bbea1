import { fillField, getButton, tapButton, tapRadio } from './controls.js';

export const getMeal = (page, title) => page.getByRole('group', { name: title, exact: true });

/** A search result or an entry. Its accessible name is the food's, then a badge or the amount. */
export const getFoodRow = (scope, foodName) =>
    getButton(scope, new RegExp(`^${foodName} (\\d|Added|Pending)`));

/** From the search screen. */
export const openFoodSheet = async (page, foodName) => {
    await fillField(page, 'Search foods', foodName);
    await getFoodRow(page, foodName).tap();
};

export const fillGrams = async (page, text) => {
    await tapRadio(page, 'Grams');
    await fillField(page, 'Amount', text);
};

/** Starts and ends on the Fuel tab. */
export const logFood = async (page, { foodName, grams, mealName }) => {
    await tapButton(page, `Add food to ${mealName}`);
    await openFoodSheet(page, foodName);
    await fillGrams(page, grams);
    await tapButton(page, 'Add food');
    await tapButton(page, 'Done · 1 added');
};

import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { FOODS } from '../../../common/catalog/foods.js';
import { addDays, toDay } from '../../../common/rules/days.js';
import { parseAmountInput } from '../../../common/rules/foodAmounts.js';
import { createFoodEntry } from '../../../common/rules/nutrition.js';
import { MEALS } from '../../../common/rules/recordSchemas.js';
import { pushChanges } from '../../apiCalls.js';

const DAY_COUNT = 14;
const MEALS_LOGGED_TODAY = ['breakfast', 'lunch'];

// A menu maps a food's name to a count of its first portion.
// prettier-ignore
const MENUS_BY_MEAL = {
    breakfast: [
        { 'Oats, dry': 0.75, 'Milk, semi-skimmed': 1, Banana: 1 },
        { 'Toast, wholemeal': 2, 'Egg, scrambled': 2, 'Orange juice': 1 },
    ],
    lunch: [
        { 'Jacket potato': 1, 'Baked beans': 1, 'Cheddar cheese': 1 },
        { 'Bread, wholemeal': 2, 'Ham, sliced': 2, 'Crisps, ready salted': 1, Apple: 1 },
        { 'Pizza, cheese': 2, Cucumber: 1, 'Apple juice': 1 },
    ],
    dinner: [
        { 'Spaghetti bolognese': 1, 'Ice cream, vanilla': 1 },
        { 'Chicken breast, cooked': 0.75, 'Rice, white, cooked': 2, 'Broccoli, cooked': 1 },
        { 'Fish fingers': 4, 'Mashed potato, with milk and butter': 1.5, 'Peas, cooked': 0.5 },
        { 'Salmon, cooked': 1.5, 'Noodles, egg, cooked': 2, 'Carrots, cooked': 1 },
    ],
    snack: [
        { 'Yoghurt, fruit, low-fat': 1, Grapes: 1, 'Milk chocolate': 1 },
        { 'Bagel, plain': 1, 'Peanut butter, smooth': 1, Orange: 1 },
    ],
};

const createMealEntries = (date, meal, menuIndex) => {
    const menus = MENUS_BY_MEAL[meal];
    return Object.entries(menus[menuIndex % menus.length]).map(([foodName, portionCount]) => {
        const food = FOODS.find(({ name }) => name === foodName);
        const input = { text: String(portionCount), portionLabel: food.portions[0].label };
        return createFoodEntry(food, { date, meal, ...parseAmountInput(food, input).amount });
    });
};

/** Logs DAY_COUNT days of meals, up to today's lunch. `menuOffset` varies them between members. */
export const logSampleFood = (api, menuOffset = 0) => {
    const entries = range(DAY_COUNT).flatMap((daysAgo) => {
        const date = addDays(toDay(Date.now()), -daysAgo);
        const meals = daysAgo === 0 ? MEALS_LOGGED_TODAY : MEALS;
        return meals.flatMap((meal) => createMealEntries(date, meal, daysAgo + menuOffset));
    });
    const updatedAt = new Date().toISOString();
    return pushChanges(
        api,
        entries.map((data) => ({ type: 'foodEntry', id: randomUUID(), updatedAt, data })),
    );
};

export const seedFood = async ({ getAllMembers }) => {
    const members = await getAllMembers();
    await Promise.all(members.map(({ api }, index) => logSampleFood(api, index)));
};

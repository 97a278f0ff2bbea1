import { round, sortBy, sumBy } from 'es-toolkit';
import { getFood } from '../catalog/foods.js';

const NUTRIENT_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG'];
const UNLISTED_FOOD_NAME = 'Unlisted food';

// Removes floating-point error, which puts 2.3 × 50 / 100 just below the half at 1.15.
const EXACT_DECIMALS = 6;

const roundToTenth = (value) => Math.round(round(value * 10, EXACT_DECIMALS)) / 10;

const mapNutrients = (getValue) =>
    Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, getValue(key)]));

/** `{ kcal, proteinG, carbsG, fatG }` for `grams` of a food, to one decimal. Halves round up. */
export const computeNutrients = (per100g, grams) =>
    mapNutrients((key) => roundToTenth((per100g[key] * grams) / 100));

/** Adds the entries' rounded figures, so a total equals the sum of the rows shown above it. */
export const sumNutrients = (entries) =>
    mapNutrients((key) => roundToTenth(sumBy(entries, (entry) => entry[key])));

/** The data of a foodEntry record. `portion` is `{ label, count }`, or undefined for plain grams. */
export const createFoodEntry = (food, { date, meal, grams, portion }) => ({
    date,
    meal,
    foodId: food.id,
    grams,
    ...computeNutrients(food.per100g, grams),
    ...(portion && { portion }),
});

const deriveUnlistedFood = ({ foodId, grams, portion, ...nutrients }) => ({
    id: foodId,
    name: UNLISTED_FOOD_NAME,
    isUnlisted: true,
    per100g: mapNutrients((key) => (nutrients[key] * 100) / grams),
    portions: portion?.count > 0 ? [{ label: portion.label, grams: grams / portion.count }] : [],
});

/** The entry's food. One that this catalogue lacks is derived from the entry's own figures. */
export const getEntryFood = (entry) => getFood(entry.foodId) ?? deriveUnlistedFood(entry);

/** The entries of `meal`, by food name: an order that an edit, an Undo or a sync cannot change. */
export const listMealEntries = (entries, meal) =>
    sortBy(
        entries.filter((entry) => entry.meal === meal),
        [(entry) => getEntryFood(entry).name, 'id'],
    );

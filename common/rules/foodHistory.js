import { countBy, difference, orderBy, uniq } from 'es-toolkit';
import { getFood } from '../catalog/foods.js';
import { addDays, listDays } from './days.js';
import { listMealEntries } from './nutrition.js';

// Longer than a summer holiday, and bounds the cost at any history size.
const RECENT_DAY_COUNT = 90;
const MIN_FREQUENT_ENTRY_COUNT = 2;
const MAX_FREQUENT_FOOD_COUNT = 5;
const MAX_RECENT_FOOD_COUNT = 12;

/** The entries of the RECENT_DAY_COUNT days up to `today`, newest first. */
export const listRecentEntries = (getEntriesOnDay, today) => {
    const days = listDays(addDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);
    const entries = days.flatMap((day) => getEntriesOnDay(day));
    return orderBy(entries, ['date', 'updatedAt'], ['desc', 'desc']);
};

/** A Map from food id to that food's newest entry. */
export const indexLastEntries = (recentEntries) =>
    new Map(recentEntries.map((entry) => [entry.foodId, entry]).reverse());

/** The foods logged most often at `meal`, and the newest of the others. Ties go to the newer. */
export const suggestFoods = (recentEntries, meal) => {
    const foods = uniq(recentEntries.flatMap(({ foodId }) => getFood(foodId) ?? []));
    const countsByFoodId = countBy(
        recentEntries.filter((entry) => entry.meal === meal),
        ({ foodId }) => foodId,
    );
    const frequentFoods = orderBy(
        foods.filter(({ id }) => countsByFoodId[id] >= MIN_FREQUENT_ENTRY_COUNT),
        [({ id }) => countsByFoodId[id]],
        ['desc'],
    ).slice(0, MAX_FREQUENT_FOOD_COUNT);
    const recentFoods = difference(foods, frequentFoods).slice(0, MAX_RECENT_FOOD_COUNT);
    return { frequentFoods, recentFoods };
};

/** The previous day's entries for `meal`, less the foods that it has on `day`, so a copy is idempotent. */
export const listCopyableEntries = (getEntriesOnDay, day, meal) => {
    const loggedFoodIds = listMealEntries(getEntriesOnDay(day), meal).map(({ foodId }) => foodId);
    return listMealEntries(getEntriesOnDay(addDays(day, -1)), meal).filter(
        ({ foodId }) => !loggedFoodIds.includes(foodId),
    );
};

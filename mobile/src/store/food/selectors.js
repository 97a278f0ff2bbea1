import { createSelector } from '@reduxjs/toolkit';
import { indexLastEntries, listRecentEntries } from '../../../../common/rules/foodHistory.js';
import { selectUser } from '../account.js';
import { selectDayLookup } from '../logs/selectors.js';

/**
 * Whether food screens show calories. The server sends `showCalories: false` for anyone under 18,
 * so the phone's clock has no say in it.
 */
export const selectShowsCalories = (state) => selectUser(state).showCalories;

/** Returns `getEntriesOnDay(day)`, which is stable until a food entry changes. */
export const selectFoodDayLookup = (state) => selectDayLookup(state, 'foodEntry');

export const selectRecentFoodEntries = createSelector(
    [selectFoodDayLookup, (_state, today) => today],
    listRecentEntries,
);

/** Takes `(state, today)`. */
export const selectLastEntriesByFoodId = createSelector(
    [selectRecentFoodEntries],
    indexLastEntries,
);

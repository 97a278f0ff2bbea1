import { toDay } from '../../../../common/rules/days.js';
import { listCopyableEntries } from '../../../../common/rules/foodHistory.js';
import { createFoodEntry, getEntryFood } from '../../../../common/rules/nutrition.js';
import { saveRecord } from '../logs/actions.js';
import { selectFoodDayLookup } from './selectors.js';

// `fields` is `{ meal, grams, portion? }`. An omitted `date` is read from the clock, so a screen
// that was opened before midnight logs to the new day.

/** Returns the new entry's id. */
export const addFoodEntry = (food, fields, date = toDay(Date.now())) =>
    saveRecord('foodEntry', createFoodEntry(food, { ...fields, date }));

/** The entry stays on its day. */
export const changeFoodEntry = (entry, fields) =>
    saveRecord(
        'foodEntry',
        createFoodEntry(getEntryFood(entry), { ...fields, date: entry.date }),
        entry.id,
    );

/** Copies `meal` from the day before `date`. Returns the new entries' ids. */
export const copyPreviousMeal =
    (meal, date = toDay(Date.now())) =>
    (dispatch, getState) =>
        listCopyableEntries(selectFoodDayLookup(getState()), date, meal).map((entry) =>
            dispatch(saveRecord('foodEntry', { ...entry, date })),
        );

import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getEntryFood } from '../../../common/rules/nutrition.js';
import { useToaster } from '../context/ToastHost.js';
import { addFoodEntry, changeFoodEntry, copyPreviousMeal } from '../store/food/actions.js';
import { selectFoodDayLookup } from '../store/food/selectors.js';
import { deleteRecord, saveRecord } from '../store/logs/actions.js';
import { MEAL_NAMES } from '../utils/foodFormat.js';
import { formatCount } from '../utils/numberFormat.js';

export const useFoodEntries = (day) => {
    const getEntriesOnDay = useSelector(selectFoodDayLookup);
    return useMemo(() => getEntriesOnDay(day), [getEntriesOnDay, day]);
};

const createFoodActions = (dispatch, toaster) => {
    const offerDeletion = (message, ids) =>
        toaster.showUndo(message, () =>
            ids.forEach((id) => dispatch(deleteRecord('foodEntry', id))),
        );
    const offerRestore = (message, entry) =>
        toaster.showUndo(message, () => dispatch(saveRecord('foodEntry', entry, entry.id)));
    return {
        addFood: (food, fields, pastDay) => {
            const id = dispatch(addFoodEntry(food, fields, pastDay));
            offerDeletion(`Added ${food.name}`, [id]);
        },
        copyMeal: (meal, pastDay) => {
            const ids = dispatch(copyPreviousMeal(meal, pastDay));
            // A double tap copies nothing, and must not replace the first tap's Undo.
            if (ids.length > 0) {
                const foodCount = formatCount(ids.length, 'food');
                offerDeletion(`Copied ${foodCount} to ${MEAL_NAMES[meal]}`, ids);
            }
        },
        changeEntry: (entry, fields) => {
            const id = dispatch(changeFoodEntry(entry, fields));
            offerRestore(`Changed ${getEntryFood(entry).name}`, { ...entry, id });
        },
        removeEntry: (entry) => {
            dispatch(deleteRecord('foodEntry', entry.id));
            offerRestore(`Removed ${getEntryFood(entry).name}`, entry);
        },
    };
};

/** Stable functions that change the food log, each with an Undo toast. */
export const useFoodActions = () => {
    const dispatch = useDispatch();
    const toaster = useToaster();
    return useMemo(() => createFoodActions(dispatch, toaster), [dispatch, toaster]);
};

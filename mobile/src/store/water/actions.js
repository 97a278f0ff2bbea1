import { toDay } from '../../../../common/rules/days.js';
import { getNextLoggedAt, planSubtraction } from '../../../../common/rules/water.js';
import { deleteRecord, saveRecord } from '../logs/actions.js';
import { selectWaterDayLookup } from './selectors.js';

// Each action reads the store and the clock when it runs, so a tap never acts on a stale render.
// An omitted `day` is the current one.

const getWaterDay = (state, day) => selectWaterDayLookup(state)(day, toDay(Date.now()));

/** Saves `drink` with its day's target. A deleted drink is restored under a new id. */
export const saveDrink = (drink) => (dispatch, getState) => {
    const { targetMl } = getWaterDay(getState(), drink.date);
    dispatch(saveRecord('drink', { ...drink, targetMl }, drink.id));
};

/** Returns whether this drink is the one that met the day's target. */
export const addDrink = (ml, day) => (dispatch, getState) => {
    const now = Date.now();
    const date = day ?? toDay(now);
    const { drinks, isTargetMet } = getWaterDay(getState(), date);
    dispatch(saveDrink({ date, ml, loggedAt: getNextLoggedAt({ drinks, day: date, now }) }));
    return !isTargetMet && getWaterDay(getState(), date).isTargetMet;
};

/** Takes up to `ml` off the day's newest drinks. Returns their previous versions, for Undo. */
export const subtractWater =
    (ml, day = toDay(Date.now())) =>
    (dispatch, getState) => {
        const reductions = planSubtraction(getWaterDay(getState(), day).drinks, ml);
        for (const { drink, remainingMl } of reductions) {
            dispatch(
                remainingMl > 0
                    ? saveDrink({ ...drink, ml: remainingMl })
                    : deleteRecord('drink', drink.id),
            );
        }
        return reductions.map(({ drink }) => drink);
    };

/** Undo: saves earlier versions of drinks, each with the target that it had. */
export const restoreDrinks = (drinks) => (dispatch) =>
    drinks.forEach((drink) => dispatch(saveRecord('drink', drink, drink.id)));

/** Call after the member changes their target: a day is judged by its newest drink's. */
export const applyTargetToToday = () => (dispatch, getState) => {
    const { drinks, targetMl } = getWaterDay(getState(), toDay(Date.now()));
    if (drinks.length > 0 && drinks[0].targetMl !== targetMl) {
        dispatch(saveDrink(drinks[0]));
    }
};

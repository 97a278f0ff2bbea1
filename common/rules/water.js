import { round, sumBy } from 'es-toolkit';
import { addDays, combineDayAndTime, toDay } from './days.js';
import { RECORD_LIMITS } from './recordSchemas.js';

// Removes floating-point error, so that a sum equals PostgreSQL's exact decimal one.
const ML_DECIMALS = 6;
const MIN_DRINK_ML = RECORD_LIMITS.ml.min;
const EXCESS_MARGIN_ML = 1000;

const compareNewestFirst = (first, second) =>
    Date.parse(second.loggedAt) - Date.parse(first.loggedAt) || (first.id < second.id ? 1 : -1);

/** By `loggedAt`, then by id: the order that `refresh_daily_activity` uses in the database. */
export const sortNewestFirst = (drinks) => [...drinks].sort(compareNewestFirst);

/**
 * One day's `{ ml, targetMl, isTargetMet }`. The target defaults to that of the newest drink, and
 * to null if there is none.
 */
export const summarizeWaterDay = (drinks, { targetMl } = {}) => {
    const ml = round(
        sumBy(drinks, (drink) => drink.ml),
        ML_DECIMALS,
    );
    const dayTargetMl = targetMl ?? sortNewestFirst(drinks)[0]?.targetMl ?? null;
    return { ml, targetMl: dayTargetMl, isTargetMet: dayTargetMl !== null && ml >= dayTargetMl };
};

/** A past day keeps the target of its drinks. Today, and a day without any, use the current one. */
export const getDayTargetMl = ({ drinks, day, today, currentTargetMl }) =>
    day < today && drinks.length > 0 ? summarizeWaterDay(drinks).targetMl : currentTargetMl;

export const isFarBeyondTarget = ({ ml, targetMl }) => ml >= targetMl + EXCESS_MARGIN_ML;

/** The time of `now` on `day`, but after all of `drinks`, so that a subtraction reverses the addition. */
export const getNextLoggedAt = ({ drinks, day, now }) => {
    const clockMs = day === toDay(now) ? now : combineDayAndTime(day, now).getTime();
    const earliestTimesMs = drinks.map((drink) => Date.parse(drink.loggedAt) + 1);
    return new Date(Math.max(clockMs, ...earliestTimesMs)).toISOString();
};

/** Takes up to `ml` off the newest drinks. Returns `{ drink, remainingMl }` for each one affected. */
export const planSubtraction = (drinks, ml) => {
    const reductions = [];
    let outstandingMl = ml;
    for (const drink of sortNewestFirst(drinks)) {
        const differenceMl = round(drink.ml - outstandingMl, ML_DECIMALS);
        // A remainder below MIN_DRINK_ML would not be a valid record.
        reductions.push({ drink, remainingMl: differenceMl < MIN_DRINK_ML ? 0 : differenceMl });
        outstandingMl = -differenceMl;
        if (outstandingMl < MIN_DRINK_ML) {
            break;
        }
    }
    return reductions;
};

/** The number of consecutive days that met their target, counting back from `lastDay`. */
export const countStreakDays = (getDrinksOnDay, lastDay) => {
    let dayCount = 0;
    while (summarizeWaterDay(getDrinksOnDay(addDays(lastDay, -dayCount))).isTargetMet) {
        dayCount += 1;
    }
    return dayCount;
};

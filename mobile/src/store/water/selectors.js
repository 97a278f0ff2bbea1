import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addDays } from '../../../../common/rules/days.js';
import {
    countStreakDays,
    getDayTargetMl,
    sortNewestFirst,
    summarizeWaterDay,
} from '../../../../common/rules/water.js';
import { getEffectiveTargetMl } from '../../../../common/rules/waterUnits.js';
import { selectTargets } from '../account.js';
import { selectDayLookup } from '../logs/selectors.js';
import { EMPTY_TABLES } from '../logs/tables.js';
import { selectUnits } from '../preferences.js';

export const selectVolumeUnit = (state) => selectUnits(state).volume;

const selectDrinkLookup = (state) => selectDayLookup(state, 'drink');

const selectCurrentTargetMl = (state) =>
    getEffectiveTargetMl(selectTargets(state).waterMl, selectVolumeUnit(state));

/**
 * Returns `getWaterDay(day, today)`, which gives `{ drinks, ml, targetMl, isTargetMet }` with the
 * newest drink first. The function is stable until a drink or the target changes.
 */
export const selectWaterDayLookup = createSelector(
    [selectDrinkLookup, selectCurrentTargetMl],
    (getDrinksOnDay, currentTargetMl) => (day, today) => {
        const drinks = sortNewestFirst(getDrinksOnDay(day));
        const targetMl = getDayTargetMl({ drinks, day, today, currentTargetMl });
        return { drinks, ...summarizeWaterDay(drinks, { targetMl }) };
    },
);

const hasSameItems = (first, second) =>
    first.length === second.length && first.every((item, index) => item === second[index]);

// One filter per shard. Its result keeps its identity when only today's drinks have changed.
const pastDrinkFilters = EMPTY_TABLES.drink.map(() =>
    lruMemoize((shard, today) => shard.filter(({ date }) => date < today), {
        resultEqualityCheck: hasSameItems,
    }),
);

const countPastStreakDays = lruMemoize(
    ({ getDrinksOnDay, today }) => countStreakDays(getDrinksOnDay, addDays(today, -1)),
    (previous, next) =>
        previous.today === next.today && hasSameItems(previous.pastShards, next.pastShards),
);

/** The streak up to yesterday. It can span years, so logging a drink today does not recount it. */
export const selectPastStreakDayCount = (state, today) =>
    countPastStreakDays({
        today,
        getDrinksOnDay: selectDrinkLookup(state),
        pastShards: state.logs.records.drink.map((shard, index) =>
            pastDrinkFilters[index](shard, today),
        ),
    });

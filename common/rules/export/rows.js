import { groupBy, maxBy, pick, round, sortBy } from 'es-toolkit';
import { getCatalogExercise } from '../../catalog/exercises.js';
import { getFood } from '../../catalog/foods.js';
import { RECORD_KINDS, sortSessions } from '../personalRecords.js';
import { MEALS } from '../recordSchemas.js';
import { MAX_DECIMALS } from '../units.js';
import { sortNewestFirst, summarizeWaterDay } from '../water.js';

// A record is `{ id, updatedAt, ...data }`. Each function here also accepts its own output, and
// keeps a name from it that this version of the catalogue lacks.

export const sortByUpdateTime = (records) => sortBy(records, ['updatedAt', 'id']);

/** Returns `addExerciseName(item)`, which puts `exerciseName` beside the item's `exerciseId`. */
export const createExerciseNamer = (customExercises) => {
    const customNamesById = new Map(customExercises.map(({ id, name }) => [id, name]));
    return ({ exerciseId, exerciseName = null, ...fields }) => ({
        exerciseId,
        exerciseName:
            getCatalogExercise(exerciseId)?.name ?? customNamesById.get(exerciseId) ?? exerciseName,
        ...fields,
    });
};

export const toRecordRow = ({ id, updatedAt, ...fields }) => ({ id, ...fields, updatedAt });

export const toSessionRows = (sessions, addExerciseName) =>
    sortSessions(sessions).map((session) =>
        toRecordRow({ ...session, exercises: session.exercises.map(addExerciseName) }),
    );

export const toRoutineRows = (routines, addExerciseName) =>
    sortByUpdateTime(routines).map((routine) =>
        toRecordRow({ ...routine, items: routine.items.map(addExerciseName) }),
    );

export const toFoodEntryRows = (entries) =>
    sortBy(entries, ['date', ({ meal }) => MEALS.indexOf(meal), 'updatedAt', 'id']).map(
        ({ id, date, meal, foodId, foodName = null, updatedAt, ...amounts }) => ({
            id,
            date,
            meal,
            foodId,
            foodName: getFood(foodId)?.name ?? foodName,
            ...amounts,
            updatedAt,
        }),
    );

/** `drinks` must hold every drink of each day that it covers. */
export const toWaterLogRows = (drinks) => {
    const drinksByDate = groupBy(drinks, ({ date }) => date);
    return Object.keys(drinksByDate)
        .sort()
        .map((date) => ({
            date,
            ...pick(summarizeWaterDay(drinksByDate[date]), ['ml', 'targetMl']),
            drinks: sortNewestFirst(drinksByDate[date])
                .reverse()
                .map(({ date: _date, ...drink }) => toRecordRow(drink)),
        }));
};

const toBestSetRow = ({ kind, set, sessionId, date, achievedAt }) => ({
    kind,
    ...pick(set, ['reps', 'seconds', 'weightKg']),
    sessionId,
    date,
    achievedAt,
});

const getAchievedMs = ({ achievedAt }) => Date.parse(achievedAt);

/** `bestsByExerciseId` comes from `derivePersonalRecords`. */
export const toPersonalRecordRows = (bestsByExerciseId, addExerciseName) => {
    const rows = [...bestsByExerciseId].map(([exerciseId, bests]) => {
        const bestSets = RECORD_KINDS.flatMap((kind) => bests[kind] ?? []).map(toBestSetRow);
        return addExerciseName({
            exerciseId,
            bestWeightKg: bests.weight?.value ?? null,
            best1RM: bests.oneRepMax ? round(bests.oneRepMax.value, MAX_DECIMALS) : null,
            mostReps: bests.reps?.value ?? null,
            longestSeconds: bests.time?.value ?? null,
            ...pick(maxBy(bestSets, getAchievedMs), ['sessionId', 'achievedAt']),
            bestSets,
        });
    });
    return sortBy(rows, [getAchievedMs, 'exerciseId']);
};

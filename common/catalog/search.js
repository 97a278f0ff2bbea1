import { memoize, once } from 'es-toolkit';
import { EXERCISES } from './exercises.js';
import { FOODS } from './foods.js';
import { createQueryParser } from './search/query.js';
import { sortByPopularity } from './search/ranking.js';
import { createSearchIndex, searchIndexes } from './search/searchIndex.js';
import {
    EXERCISE_KEYWORDS,
    EXERCISE_VOCABULARY,
    FOOD_KEYWORDS,
    FOOD_VOCABULARY,
} from './search/vocabulary.js';

const parseExerciseQuery = createQueryParser(EXERCISE_VOCABULARY);
const parseFoodQuery = createQueryParser(FOOD_VOCABULARY);

const getExerciseKeywords = ({ muscleGroup, equipment }) =>
    [muscleGroup, equipment].flatMap((label) => [label, ...(EXERCISE_KEYWORDS[label] ?? [])]);

const getFoodKeywords = ({ category }) => FOOD_KEYWORDS[category] ?? [];

// Keyed by array identity, so custom exercises are reindexed only when their array is replaced.
const getExerciseIndex = memoize((exercises) => createSearchIndex(exercises, getExerciseKeywords), {
    cache: new WeakMap(),
});
const getFoodIndex = once(() => createSearchIndex(FOODS, getFoodKeywords));

/** Builds the exercise index ahead of the first keystroke. Idempotent. */
export const prepareExerciseSearch = () => {
    getExerciseIndex(EXERCISES);
};

/** Builds the food index ahead of the first keystroke. Idempotent. */
export const prepareFoodSearch = () => {
    getFoodIndex();
};

/** Returns matching exercises, best first. An empty query returns all and builds no index. */
export const findExercises = (query, { muscleGroup, equipment, customExercises = [] } = {}) => {
    const parsedQuery = parseExerciseQuery(query);
    const exercises =
        parsedQuery.variants.length === 0
            ? sortByPopularity([...customExercises, ...EXERCISES])
            : searchIndexes(
                  [getExerciseIndex(customExercises), getExerciseIndex(EXERCISES)],
                  parsedQuery,
              );
    return exercises.filter(
        (exercise) =>
            (!muscleGroup || exercise.muscleGroup === muscleGroup) &&
            (!equipment || exercise.equipment === equipment),
    );
};

/** Searches only `exercises`, which the caller memoizes. An empty query returns them as given. */
export const findAmongExercises = (query, exercises) => {
    const parsedQuery = parseExerciseQuery(query);
    return parsedQuery.variants.length === 0
        ? exercises
        : searchIndexes([getExerciseIndex(exercises)], parsedQuery);
};

/** Returns matching foods, best first. An empty query returns all and builds no index. */
export const findFoods = (query) => {
    const parsedQuery = parseFoodQuery(query);
    return parsedQuery.variants.length === 0
        ? sortByPopularity(FOODS)
        : searchIndexes([getFoodIndex()], parsedQuery);
};

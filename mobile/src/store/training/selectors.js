import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { sortBy, uniq } from 'es-toolkit';
import { getCatalogExercise } from '../../../../common/catalog/exercises.js';
import { derivePersonalRecords, sortSessions } from '../../../../common/rules/personalRecords.js';
import {
    indexExerciseHistory,
    listShownRecordKinds,
} from '../../../../common/rules/training/exerciseHistory.js';
import { toSessionFields } from '../../../../common/rules/training/sessionDraft.js';
import { selectRecords } from '../logs/selectors.js';
import { selectPreferences } from '../preferences.js';

const DEFAULT_REST_SECONDS = 90;
const NO_ITEMS = [];

// A newer version of the app, on another phone, can log an exercise that this catalogue lacks.
const UNKNOWN_EXERCISE = {
    name: 'Unknown exercise',
    muscleGroup: 'Other',
    equipment: 'Other',
    measure: 'weight',
};

// Keeps only the latest result, since each one is as large as the history.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

const selectSessions = (state) => selectRecords(state, 'session');
const selectAllCustomExercises = (state) => selectRecords(state, 'exercise');

export const selectActiveSession = (state) => state.activeSession;

export const selectHasActiveSession = (state) => state.activeSession !== null;

/** The active session in the shape of a session record, or null. */
export const selectActiveSessionRecord = createSelector(
    [selectActiveSession],
    (draft) => draft && { id: draft.id, ...toSessionFields(draft), endedAt: null, state: 'active' },
);

export const selectSortedSessions = createSelector([selectSessions], sortSessions);

export const selectPersonalRecords = createSelector([selectSortedSessions], derivePersonalRecords);

export const selectBests = (state, exerciseId) =>
    selectPersonalRecords(state).bestsByExerciseId.get(exerciseId);

const selectHistoryIndex = createSelector([selectSortedSessions], indexExerciseHistory);

/** `{ session, sets }` for each session with ticked sets of the exercise, oldest first. */
export const selectExerciseHistory = (state, exerciseId) =>
    selectHistoryIndex(state).get(exerciseId) ?? NO_ITEMS;

const selectPreviousEntry = (state, exerciseId, startedAt) => {
    const isEarlier = ({ session }) => Date.parse(session.startedAt) < Date.parse(startedAt);
    return selectExerciseHistory(state, exerciseId).findLast(isEarlier);
};

/** The exercise's ticked sets in the last session that started before `startedAt`. */
export const selectPreviousSets = (state, exerciseId, startedAt) =>
    selectPreviousEntry(state, exerciseId, startedAt)?.sets ?? NO_ITEMS;

/** The exercise's note in the last session that started before `startedAt`. */
export const selectPreviousNote = (state, exerciseId, startedAt) => {
    const exercises = selectPreviousEntry(state, exerciseId, startedAt)?.session.exercises;
    return exercises?.find((exercise) => exercise.exerciseId === exerciseId).note;
};

export const selectCustomExercises = createSelector([selectAllCustomExercises], (exercises) =>
    exercises.filter((exercise) => !exercise.archived),
);

/** Returns `getExercise(id)` over the catalogue and the member's own exercises. */
export const selectExerciseLookup = createSelector([selectAllCustomExercises], (exercises) => {
    const customExercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
    return (id) => getCatalogExercise(id) ?? customExercisesById.get(id) ?? UNKNOWN_EXERCISE;
});

export const selectExercise = (state, exerciseId) => selectExerciseLookup(state)(exerciseId);

/** The exercises that have a record, the most recently improved first. */
export const selectExercisesWithRecords = createSelector(
    [selectPersonalRecords, selectExerciseLookup],
    ({ recordsBySessionId }, getExercise) => {
        const newestRecordsFirst = [...recordsBySessionId.values()].reverse().flat();
        const exerciseIds = uniq(newestRecordsFirst.map(({ exerciseId }) => exerciseId));
        return exerciseIds.map((id) => ({ ...getExercise(id), id }));
    },
);

/** The records that a session set, of the kinds that suit each exercise. Not memoized. */
export const selectSessionRecords = (state, sessionId) => {
    const records = selectPersonalRecords(state).recordsBySessionId.get(sessionId) ?? NO_ITEMS;
    return records.filter(({ exerciseId, kind }) => {
        const { measure } = selectExercise(state, exerciseId);
        return listShownRecordKinds(measure, selectBests(state, exerciseId)).includes(kind);
    });
};

export const selectRoutines = createSelector(
    [(state) => selectRecords(state, 'routine')],
    (routines) => sortBy(routines, [(routine) => routine.name.toLowerCase(), 'id']),
);

/** The rest after a set of the exercise. 0 means no timer. */
export const selectRestSeconds = (state, exerciseId) => {
    const { isRestTimerOn, restSeconds } = selectPreferences(state);
    const isCardio = selectExercise(state, exerciseId).muscleGroup === 'Cardio';
    const defaultSeconds = isCardio ? 0 : DEFAULT_REST_SECONDS;
    return isRestTimerOn ? (restSeconds[exerciseId] ?? defaultSeconds) : 0;
};

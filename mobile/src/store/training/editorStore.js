import { configureStore } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { toDraftExercise } from '../../../../common/rules/training/sessionDraft.js';
import { createPastSessionTimes } from '../../../../common/rules/training/sessionTimes.js';
import { selectRecord } from '../logs/selectors.js';
import { selectPreferences } from '../preferences.js';
import { draftActions, draftReducer } from './draftSlice.js';
import { selectExercise } from './selectors.js';

/** A draft store for the finished session `sessionId` or, without one, a new session on `date`. */
export const createEditorStore = (state, { sessionId, date }) => {
    const { exercises, ...fields } = sessionId
        ? selectRecord(state, 'session', sessionId)
        : { id: createUuid(), exercises: [], ...createPastSessionTimes(date, Date.now()) };
    const draftExercises = exercises.map((exercise) =>
        toDraftExercise(exercise, selectExercise(state, exercise.exerciseId).measure),
    );
    const store = configureStore({ reducer: draftReducer, devTools: false });
    store.dispatch(draftActions.draftOpened({ ...fields, units: selectPreferences(state).units }));
    store.dispatch(draftActions.exercisesInserted({ exercises: draftExercises }));
    return store;
};

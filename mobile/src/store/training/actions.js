import { v4 as createUuid } from 'uuid';
import { toDay } from '../../../../common/rules/days.js';
import { prefillSets, toSessionFields } from '../../../../common/rules/training/sessionDraft.js';
import { saveRecord } from '../logs/actions.js';
import { savePreferences, selectPreferences } from '../preferences.js';
import { draftActions } from './draftSlice.js';
import { selectActiveSession, selectExercise, selectPreviousSets } from './selectors.js';

/** A draft exercise prefilled from last time. Without `defaultSets`, it has as many sets as then. */
export const createDraftExercise = (state, { exerciseId, defaultSets }, startedAt) => {
    const isTimed = selectExercise(state, exerciseId).measure === 'time';
    const previousSets = selectPreviousSets(state, exerciseId, startedAt).filter(
        (set) => isTimed === (set.seconds !== undefined),
    );
    const setCount = defaultSets ?? Math.max(previousSets.length, 1);
    return { exerciseId, isTimed, sets: prefillSets(previousSets, setCount) };
};

/** Starts a session from a routine's `name`, `items` and `id`. Does nothing if one is active. */
export const startSession =
    ({ id: routineId, name = '', items = [] } = {}) =>
    (dispatch, getState) => {
        const state = getState();
        if (selectActiveSession(state)) {
            return;
        }
        const startedAt = new Date().toISOString();
        const { units } = selectPreferences(state);
        const date = toDay(startedAt);
        dispatch(
            draftActions.draftOpened({ id: createUuid(), date, startedAt, name, routineId, units }),
        );
        const exercises = items.map((item) => createDraftExercise(state, item, startedAt));
        dispatch(draftActions.exercisesInserted({ exercises }));
    };

/** Saves a draft that has an `endedAt` as a finished session, and returns the record's id. */
export const saveDraft = (draft) => {
    const session = { ...toSessionFields(draft), endedAt: draft.endedAt, state: 'finished' };
    return saveRecord('session', session, draft.id);
};

/**
 * Returns the finished session's id, or undefined if none was active, as after a repeated tap.
 * Storage writes the queue before it clears the active session, so a restart cannot lose both.
 */
export const finishSession = (endedAt) => (dispatch, getState) => {
    const draft = selectActiveSession(getState());
    if (!draft) {
        return undefined;
    }
    const sessionId = dispatch(saveDraft({ ...draft, endedAt }));
    dispatch(draftActions.draftClosed());
    return sessionId;
};

/** Choosing a length also turns the timer on, so that the choice has an effect. */
export const saveRestSeconds = (exerciseId, seconds) => (dispatch, getState) => {
    const { isRestTimerOn, restSeconds } = selectPreferences(getState());
    dispatch(
        savePreferences({
            isRestTimerOn: isRestTimerOn || seconds > 0,
            restSeconds: { ...restSeconds, [exerciseId]: seconds },
        }),
    );
};

/** Lengthens or shortens the running rest, and remembers the new length for its exercise. */
export const adjustRest = (deltaSeconds) => (dispatch, getState) => {
    // The rest bar unmounts one task after a tick ends the rest.
    if (!selectActiveSession(getState())?.rest) {
        return;
    }
    dispatch(draftActions.restAdjusted(deltaSeconds));
    const { exerciseId, seconds } = selectActiveSession(getState()).rest;
    dispatch(saveRestSeconds(exerciseId, seconds));
};

import { createSlice } from '@reduxjs/toolkit';
import { clamp, sortBy } from 'es-toolkit';
import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import {
    BLANK_DRAFT_SET,
    isTickedSet,
    isValidSet,
    listDraftSets,
} from '../../../../common/rules/training/sessionDraft.js';
import {
    maskDurationInput,
    parseSetAmount,
    parseSetWeight,
} from '../../../../common/rules/training/setInput.js';
import { UNITS_BY_SYSTEM } from '../../../../common/rules/units.js';

export const REST_STEP_SECONDS = 15;

export const findExercise = (draft, exerciseKey) =>
    draft.exercises.find((exercise) => exercise.key === exerciseKey);

export const locateSet = (draft, { exerciseKey, setKey }) => {
    const exercise = findExercise(draft, exerciseKey);
    const index = exercise.sets.findIndex((set) => set.key === setKey);
    return {
        exercise,
        index,
        set: exercise.sets[index],
        laterSets: exercise.sets.slice(index + 1),
    };
};

const assignKey = (draft, item) => {
    draft.lastKey += 1;
    return { ...item, key: draft.lastKey };
};

const assignSetKeys = (draft, exercise) => ({
    ...exercise,
    sets: exercise.sets.map((set) => assignKey(draft, set)),
});

const insertSet = (draft, exercise, index, set) => {
    if (exercise.sets.length < RECORD_LIMITS.setsPerExercise.max) {
        exercise.sets.splice(index, 0, assignKey(draft, set));
    }
};

const createRest = ({ exerciseId }, startedAt, seconds) => ({
    exerciseId,
    seconds,
    endsAtMs: Date.parse(startedAt) + seconds * 1000,
});

const exerciseReducers = {
    exercisesInserted: (draft, { payload: { exercises, index = draft.exercises.length } }) => {
        const freeCount = RECORD_LIMITS.exercisesPerSession.max - draft.exercises.length;
        const keyedExercises = exercises
            .slice(0, freeCount)
            .map((exercise) => assignKey(draft, assignSetKeys(draft, exercise)));
        draft.exercises.splice(index, 0, ...keyedExercises);
    },
    exerciseReplaced: (draft, { payload: { exerciseKey, exercise } }) => {
        Object.assign(findExercise(draft, exerciseKey), assignSetKeys(draft, exercise));
    },
    exerciseRemoved: (draft, { payload: { exerciseKey } }) => {
        draft.exercises = draft.exercises.filter((exercise) => exercise.key !== exerciseKey);
    },
    exercisesReordered: (draft, { payload: orderedKeys }) => {
        draft.exercises = sortBy([...draft.exercises], [({ key }) => orderedKeys.indexOf(key)]);
    },
    exerciseNoteChanged: (draft, { payload: { exerciseKey, note } }) => {
        findExercise(draft, exerciseKey).note = note;
    },
};

const setReducers = {
    setAdded: (draft, { payload: { exerciseKey } }) => {
        const exercise = findExercise(draft, exerciseKey);
        const { warmUp, ...lastSet } = exercise.sets.at(-1) ?? BLANK_DRAFT_SET;
        insertSet(draft, exercise, exercise.sets.length, { ...lastSet, done: false });
    },
    setRestored: (draft, { payload: { exerciseKey, index, set } }) => {
        insertSet(draft, findExercise(draft, exerciseKey), index, set);
    },
    setRemoved: (draft, { payload: { exerciseKey, setKey } }) => {
        const exercise = findExercise(draft, exerciseKey);
        exercise.sets = exercise.sets.filter((set) => set.key !== setKey);
    },
    weightTyped: (draft, { payload }) => {
        const { set, laterSets } = locateSet(draft, payload);
        // Followers are chosen at the first keystroke. Otherwise, typing 62 would also capture a
        // later row of 6 on the way.
        if (draft.weightEdit?.setKey !== set.key) {
            const followers = laterSets.filter(
                ({ done, weightKg }) => !done && weightKg === set.weightKg,
            );
            draft.weightEdit = { setKey: set.key, followerKeys: followers.map(({ key }) => key) };
        }
        const followers = laterSets.filter(({ key }) =>
            draft.weightEdit.followerKeys.includes(key),
        );
        const { value = null } = parseSetWeight(payload.text, UNITS_BY_SYSTEM[draft.units].weight);
        for (const changedSet of [set, ...followers]) {
            changedSet.weightText = payload.text;
            changedSet.weightKg = value;
        }
    },
    amountTyped: (draft, { payload }) => {
        const { exercise, set } = locateSet(draft, payload);
        set.amountText = exercise.isTimed ? maskDurationInput(payload.text) : payload.text;
        set.amount = parseSetAmount(set.amountText, exercise.isTimed).value ?? null;
    },
    setTicked: (draft, { payload }) => {
        const { tickedAt, restSeconds } = payload;
        const { exercise, set, laterSets } = locateSet(draft, payload);
        set.done = true;
        draft.lastTickAt = tickedAt;
        draft.rest = restSeconds ? createRest(exercise, tickedAt, restSeconds) : undefined;
        // A first-time exercise has no last time to copy, so its next row copies this one.
        if (laterSets[0]?.amountText === '') {
            laterSets[0].amount = set.amount;
            laterSets[0].amountText = set.amountText;
        }
    },
    setUnticked: (draft, { payload }) => {
        locateSet(draft, payload).set.done = false;
    },
    warmUpToggled: (draft, { payload }) => {
        const { set } = locateSet(draft, payload);
        set.warmUp = !set.warmUp;
    },
    validSetsTicked: (draft) => {
        for (const set of listDraftSets(draft).filter(isValidSet)) {
            set.done = true;
        }
    },
    untickedSetsRemoved: (draft) => {
        for (const exercise of draft.exercises) {
            exercise.sets = exercise.sets.filter(isTickedSet);
        }
    },
};

const sessionReducers = {
    draftOpened: (_draft, { payload }) => ({
        name: '',
        note: '',
        lastKey: 0,
        exercises: [],
        ...payload,
    }),
    draftClosed: () => null,
    detailsChanged: (draft, { payload }) => {
        Object.assign(draft, payload);
    },
    unitsChanged: (draft, { payload: units }) => {
        draft.units = units;
        for (const set of listDraftSets(draft)) {
            set.done = isTickedSet(set);
            set.weightKg ??= 0;
            delete set.weightText;
        }
    },
    restAdjusted: ({ rest }, { payload: deltaSeconds }) => {
        const seconds = clamp(
            rest.seconds + deltaSeconds,
            REST_STEP_SECONDS,
            RECORD_LIMITS.restSeconds.max,
        );
        rest.endsAtMs += (seconds - rest.seconds) * 1000;
        rest.seconds = seconds;
    },
    restCancelled: (draft) => {
        delete draft.rest;
    },
};

/** Edits one draft: the active session in the member's store, or a finished one in its editor's. */
const draftSlice = createSlice({
    name: 'draft',
    initialState: null,
    reducers: { ...sessionReducers, ...exerciseReducers, ...setReducers },
    extraReducers: (builder) => {
        const endsWeightEdit = ({ type }) =>
            type.startsWith('draft/') && type !== 'draft/weightTyped';
        builder.addMatcher(endsWeightEdit, (draft) =>
            draft?.weightEdit ? { ...draft, weightEdit: undefined } : draft,
        );
    },
});

export const draftActions = draftSlice.actions;
export const draftReducer = draftSlice.reducer;

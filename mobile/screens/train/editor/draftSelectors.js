import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { flagRecordSets } from '../../../../common/rules/training/exerciseHistory.js';
import {
    isTickedSet,
    listDraftSets,
    toSet,
} from '../../../../common/rules/training/sessionDraft.js';
import { getSetNumber } from '../../../../common/rules/training/sessionStats.js';
import { UNITS_BY_SYSTEM } from '../../../../common/rules/units.js';
import { findExercise } from '../../../src/store/training/draftSlice.js';

export const selectWeightUnit = (draft) => UNITS_BY_SYSTEM[draft.units].weight;

export const selectExerciseKeys = (draft) => draft.exercises.map(({ key }) => key);

export const selectNextSetKey = lruMemoize(
    (draft) => listDraftSets(draft).find((set) => !isTickedSet(set))?.key,
);

const describeSets = weakMapMemoize(({ sets, isTimed }, measure, bests) => {
    const recordFlags = flagRecordSets(
        sets.map((set) => toSet(set, isTimed)),
        measure,
        bests,
    );
    return sets.map((set, index) => ({
        set,
        setNumber: getSetNumber(sets, index),
        isRecord: recordFlags[index],
    }));
});

/** `{ set, setNumber, isRecord }`, or undefined once the set has been removed. */
export const selectSetRow = (draft, { exerciseKey, setKey, measure, bests }) => {
    const exercise = findExercise(draft, exerciseKey);
    return exercise && describeSets(exercise, measure, bests).find(({ set }) => set.key === setKey);
};

import { isTickedSet } from '../../../../common/rules/training/sessionDraft.js';
import { UNITS_BY_SYSTEM } from '../../../../common/rules/units.js';

export const selectWeightUnit = (draft) => UNITS_BY_SYSTEM[draft.units].weight;

export const selectExerciseKeys = (draft) => draft.exercises.map(({ key }) => key);

export const findUntickedSet = ({ sets }) => sets.find((set) => !isTickedSet(set));

/** The key of the draft's first unticked set, if that set is in the exercise `exerciseKey`. */
export const selectNextSetKey = (draft, exerciseKey) => {
    const exercise = draft.exercises.find(findUntickedSet);
    return exercise?.key === exerciseKey ? findUntickedSet(exercise).key : undefined;
};

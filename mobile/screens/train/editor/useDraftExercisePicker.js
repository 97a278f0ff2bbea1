import { useStore } from 'react-redux';
import { isTickedSet } from '../../../../common/rules/training/sessionDraft.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useExercisePicker } from '../../../src/hooks/useExercisePicker.js';
import { createDraftExercise } from '../../../src/store/training/actions.js';
import { draftActions, findExercise } from '../../../src/store/training/draftSlice.js';
import { useDraftStore } from './draftStore.js';

/** `useExercisePicker`, with its choices added to the draft or replacing one of its exercises. */
export const useDraftExercisePicker = () => {
    const store = useStore();
    const { dispatch, getState: getDraft } = useDraftStore();
    const toaster = useToaster();
    const prefillExercise = (item) =>
        createDraftExercise(store.getState(), item, getDraft().startedAt);

    const replaceExercise = (exerciseKey, exerciseId) => {
        const original = findExercise(getDraft(), exerciseKey);
        const prefilled = prefillExercise({ exerciseId, defaultSets: original.sets.length });
        // Ticked sets mean that the work was done under the wrong name, so they move across.
        const keepsSets = original.isTimed === prefilled.isTimed && original.sets.some(isTickedSet);
        const exercise = keepsSets ? { ...prefilled, sets: original.sets } : prefilled;
        dispatch(draftActions.exerciseReplaced({ exerciseKey, exercise }));
        toaster.showUndo('Exercise replaced', () =>
            dispatch(draftActions.exerciseReplaced({ exerciseKey, exercise: original })),
        );
    };

    return useExercisePicker(({ exerciseIds, replacedKey }) => {
        if (replacedKey) {
            replaceExercise(replacedKey, exerciseIds[0]);
        } else {
            const exercises = exerciseIds.map((exerciseId) => prefillExercise({ exerciseId }));
            dispatch(draftActions.exercisesInserted({ exercises }));
        }
    });
};

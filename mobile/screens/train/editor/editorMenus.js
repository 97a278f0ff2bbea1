import { draftActions, findExercise, locateSet } from '../../../src/store/training/draftSlice.js';
import { createMoveOptions } from '../moveOptions.js';
import { findUntickedSet, selectExerciseKeys } from './draftSelectors.js';

/** The menus of a set and of an exercise. */
export const createEditorMenus = ({
    draftStore,
    dialogs,
    toaster,
    showPicker,
    showSheet,
    hasRestTimer,
}) => {
    const { dispatch, getState: getDraft } = draftStore;

    const createPlatesOption = (exercise, set) =>
        exercise.equipment === 'Barbell' && {
            label: 'Plate helper',
            icon: 'barbell-outline',
            onPress: () => showSheet({ name: 'plates', weightKg: set?.weightKg }),
        };

    const showSetMenu = ({ exerciseKey, exercise, setKey, setName }) => {
        const keys = { exerciseKey, setKey };
        const { set, index } = locateSet(getDraft(), keys);
        const removeSet = () => {
            dispatch(draftActions.setRemoved(keys));
            toaster.showUndo('Set removed', () =>
                dispatch(draftActions.setRestored({ exerciseKey, index, set })),
            );
        };
        dialogs.showMenu({
            title: setName,
            options: [
                {
                    label: set.warmUp ? 'Make it a normal set' : 'Mark as warm-up',
                    icon: 'flame-outline',
                    onPress: () => dispatch(draftActions.warmUpToggled(keys)),
                },
                createPlatesOption(exercise, set),
                { label: 'Remove set', icon: 'trash-outline', tone: 'danger', onPress: removeSet },
            ],
        });
    };

    const showExerciseMenu = ({ exerciseKey, exercise }) => {
        const draftExercise = findExercise(getDraft(), exerciseKey);
        const { exerciseId, note, sets } = draftExercise;
        const exerciseKeys = selectExerciseKeys(getDraft());
        const removeDraftExercise = () => {
            const restoration = {
                exercises: [draftExercise],
                index: exerciseKeys.indexOf(exerciseKey),
            };
            dispatch(draftActions.exerciseRemoved({ exerciseKey }));
            toaster.showUndo(`${exercise.name} removed`, () =>
                dispatch(draftActions.exercisesInserted(restoration)),
            );
        };
        dialogs.showMenu({
            title: exercise.name,
            options: [
                exercise.instructions && {
                    label: 'How to do it',
                    icon: 'information-circle-outline',
                    onPress: () => showSheet({ name: 'instructions', exercise }),
                },
                note === undefined && {
                    label: 'Add a note',
                    icon: 'create-outline',
                    onPress: () =>
                        dispatch(draftActions.exerciseNoteChanged({ exerciseKey, note: '' })),
                },
                hasRestTimer && {
                    label: 'Rest timer',
                    icon: 'timer-outline',
                    onPress: () => showSheet({ name: 'restLength', exerciseId }),
                },
                createPlatesOption(exercise, findUntickedSet(draftExercise) ?? sets.at(-1)),
                {
                    label: 'Replace exercise',
                    icon: 'swap-horizontal',
                    onPress: () => showPicker({ maxCount: 1, replacedKey: exerciseKey }),
                },
                ...createMoveOptions(exerciseKeys, exerciseKey, (keys) =>
                    dispatch(draftActions.exercisesReordered(keys)),
                ),
                {
                    label: 'Remove exercise',
                    icon: 'trash-outline',
                    tone: 'danger',
                    onPress: removeDraftExercise,
                },
            ],
        });
    };

    return { showSetMenu, showExerciseMenu };
};

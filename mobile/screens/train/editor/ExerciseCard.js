import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import { draftActions, findExercise } from '../../../src/store/training/draftSlice.js';
import {
    selectBests,
    selectExercise,
    selectPreviousNote,
    selectPreviousSets,
} from '../../../src/store/training/selectors.js';
import SortableExerciseHeader from '../SortableExerciseHeader.js';
import { selectWeightUnit } from './draftSelectors.js';
import { useDraftSelector, useDraftStore } from './draftStore.js';
import ExerciseNote from './ExerciseNote.js';
import SetHeadings from './SetHeadings.js';
import SetRow from './SetRow.js';

/** Redraws when a set is added or removed, but not when one is typed in or ticked. */
const ExerciseCard = ({ exerciseKey, menus, onTick }) => {
    const { dispatch } = useDraftStore();
    // The sortable list unmounts a card one render after its exercise is removed.
    const { exerciseId, isTimed, startedAt } = useDraftSelector((draft) => {
        const { exerciseId, isTimed } = findExercise(draft, exerciseKey) ?? {};
        return { exerciseId, isTimed, startedAt: draft.startedAt };
    }, shallowEqual);
    const setKeys = useDraftSelector(
        (draft) => findExercise(draft, exerciseKey)?.sets.map(({ key }) => key),
        shallowEqual,
    );
    const weightUnit = useDraftSelector(selectWeightUnit);
    const exercise = useSelector((state) => selectExercise(state, exerciseId));
    const bests = useSelector((state) => selectBests(state, exerciseId));
    const previousSets = useSelector((state) => selectPreviousSets(state, exerciseId, startedAt));
    const previousNote = useSelector((state) => selectPreviousNote(state, exerciseId, startedAt));

    const card = useMemo(
        () => ({
            exerciseKey,
            exercise,
            isTimed,
            weightUnit,
            bests,
            previousSets,
            onTick: () => onTick?.(exerciseId),
            showSetMenu: (row) => menus.showSetMenu({ exerciseKey, exercise, ...row }),
        }),
        [
            exerciseKey,
            exerciseId,
            exercise,
            isTimed,
            weightUnit,
            bests,
            previousSets,
            menus,
            onTick,
        ],
    );
    if (!setKeys) {
        return null;
    }

    return (
        <Card style={styles.card}>
            <SortableExerciseHeader
                exerciseId={exerciseId}
                exercise={exercise}
                onShowMenu={() => menus.showExerciseMenu({ exerciseKey, exercise })}
            />
            <ExerciseNote
                exerciseKey={exerciseKey}
                exerciseName={exercise.name}
                previousNote={previousNote}
            />
            <SetHeadings measure={exercise.measure} isTimed={isTimed} weightUnit={weightUnit} />
            {setKeys.map((setKey) => (
                <SetRow key={setKey} card={card} setKey={setKey} />
            ))}
            <Button
                label="Add set"
                aria-label={`Add set to ${exercise.name}`}
                icon="add"
                variant="plain"
                disabled={setKeys.length >= RECORD_LIMITS.setsPerExercise.max}
                onPress={() => dispatch(draftActions.setAdded({ exerciseKey }))}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: 'hidden' } });

export default ExerciseCard;

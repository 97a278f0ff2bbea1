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
import SetList from './SetList.js';

/** Redraws when a set is added or removed, but not when one is typed in or ticked. */
const ExerciseCard = ({ exerciseKey, menus, getRestSeconds }) => {
    const { dispatch } = useDraftStore();
    // The sortable list unmounts a card one render after its exercise is removed.
    const { exerciseId, isTimed, setCount, startedAt } = useDraftSelector((draft) => {
        const { exerciseId, isTimed, sets } = findExercise(draft, exerciseKey) ?? {};
        return { exerciseId, isTimed, setCount: sets?.length, startedAt: draft.startedAt };
    }, shallowEqual);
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
            getRestSeconds: () => getRestSeconds?.(exerciseId),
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
            getRestSeconds,
        ],
    );
    if (!exerciseId) {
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
            <SetList card={card} />
            <Button
                label="Add set"
                aria-label={`Add set to ${exercise.name}`}
                icon="add"
                variant="plain"
                disabled={setCount >= RECORD_LIMITS.setsPerExercise.max}
                onPress={() => dispatch(draftActions.setAdded({ exerciseKey }))}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: 'hidden' } });

export default ExerciseCard;

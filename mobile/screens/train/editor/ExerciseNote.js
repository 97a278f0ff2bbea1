import { StyleSheet } from 'react-native';
import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import TextField from '../../../components/TextField.js';
import { draftActions, findExercise } from '../../../src/store/training/draftSlice.js';
import { useDraftSelector, useDraftStore } from './draftStore.js';

/** Shown once the exercise has a note, even an empty one. */
const ExerciseNote = ({ exerciseKey, exerciseName }) => {
    const { dispatch } = useDraftStore();
    const note = useDraftSelector((draft) => findExercise(draft, exerciseKey)?.note);
    if (note === undefined) {
        return null;
    }
    return (
        <TextField
            aria-label={`${exerciseName} note`}
            placeholder="Seat height, grip, how it felt…"
            icon="create-outline"
            value={note}
            onChange={(text) =>
                dispatch(draftActions.exerciseNoteChanged({ exerciseKey, note: text }))
            }
            lengthLimit={RECORD_LIMITS.noteLength.max}
            style={styles.field}
        />
    );
};

const styles = StyleSheet.create({ field: { marginHorizontal: 12, marginBottom: 10 } });

export default ExerciseNote;

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RECORD_LIMITS } from '../../../../common/rules/recordSchemas.js';
import AppText from '../../../components/AppText.js';
import TextField from '../../../components/TextField.js';
import { draftActions, findExercise } from '../../../src/store/training/draftSlice.js';
import { useDraftSelector, useDraftStore } from './draftStore.js';

/** Last time's note, and a field once the exercise has a note of its own, even an empty one. */
const ExerciseNote = ({ exerciseKey, exerciseName, previousNote }) => {
    const { dispatch } = useDraftStore();
    const note = useDraftSelector((draft) => findExercise(draft, exerciseKey)?.note);
    const hasNote = note !== undefined;
    const [hadNoteOnMount] = useState(hasNote);
    return (
        <>
            {Boolean(previousNote) && (
                <AppText variant="meta" tone="soft" numberOfLines={3} style={styles.note}>
                    Last note: {previousNote}
                </AppText>
            )}
            {hasNote && (
                <TextField
                    aria-label={`${exerciseName} note`}
                    placeholder="Seat height, grip, how it felt…"
                    icon="create-outline"
                    autoFocus={!hadNoteOnMount}
                    value={note}
                    onChange={(text) =>
                        dispatch(draftActions.exerciseNoteChanged({ exerciseKey, note: text }))
                    }
                    lengthLimit={RECORD_LIMITS.noteLength.max}
                    style={styles.note}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({ note: { marginHorizontal: 12, marginBottom: 10 } });

export default ExerciseNote;

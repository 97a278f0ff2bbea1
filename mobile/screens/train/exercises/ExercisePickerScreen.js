import { useEffect, useState } from 'react';
import { prepareExerciseSearch } from '../../../../common/catalog/search.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import CustomExerciseForm from './CustomExerciseForm.js';
import ExerciseSearch from './ExerciseSearch.js';
import InstructionsSheet from './InstructionsSheet.js';
import { usePickedExercises } from './usePickedExercises.js';

const ExercisePickerScreen = ({ navigation }) => {
    const [sheetExercise, setSheetExercise] = useState(null);
    const { exerciseIds, toggleExercise, isReplacing, isFull } = usePickedExercises();
    useEffect(() => navigation.addListener('transitionEnd', prepareExerciseSearch), [navigation]);

    const closeSheet = () => setSheetExercise(null);
    const showNewExerciseForm = ({ name = '', muscleGroup = 'Full body', equipment = 'Other' }) =>
        setSheetExercise({ name, muscleGroup, equipment, measure: 'weight' });
    const handleExerciseSaved = (exerciseId) => {
        closeSheet();
        if (!sheetExercise.id) {
            toggleExercise(exerciseId);
        }
    };

    const footer = !isReplacing && exerciseIds.length > 0 && (
        <>
            {isFull && <Notice message="That's as many exercises as will fit." />}
            <Button
                label={`Done · ${exerciseIds.length} added`}
                onPress={() => navigation.goBack()}
            />
        </>
    );

    return (
        <Screen
            title={isReplacing ? 'Replace exercise' : 'Add exercises'}
            trailing={
                <IconButton
                    icon="add"
                    label="New exercise"
                    onPress={() => showNewExerciseForm({})}
                />
            }
            footer={footer}
            isScrollable={false}
        >
            <ExerciseSearch
                pickedIds={exerciseIds}
                onToggle={toggleExercise}
                onShowDetails={setSheetExercise}
                onCreate={showNewExerciseForm}
            />
            {sheetExercise?.instructions && (
                <InstructionsSheet exercise={sheetExercise} onClose={closeSheet} />
            )}
            {sheetExercise && !sheetExercise.instructions && (
                <BottomSheet title="Your own exercise" onClose={closeSheet}>
                    <CustomExerciseForm
                        exercise={sheetExercise}
                        onSaved={handleExerciseSaved}
                        onArchived={closeSheet}
                    />
                </BottomSheet>
            )}
        </Screen>
    );
};

export default ExercisePickerScreen;

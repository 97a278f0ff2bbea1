import { useDispatch } from 'react-redux';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '../../../../common/catalog/exercises.js';
import { RECORD_LIMITS, recordSchemas } from '../../../../common/rules/recordSchemas.js';
import Button from '../../../components/Button.js';
import ChipSelect from '../../../components/ChipSelect.js';
import FormField from '../../../components/FormField.js';
import PickerField from '../../../components/PickerField.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { saveRecord } from '../../../src/store/logs/actions.js';

const toOptions = (labels) => labels.map((label) => ({ value: label, label }));

const MEASURE_OPTIONS = [
    { value: 'weight', label: 'Weight and reps' },
    { value: 'bodyweight', label: 'Reps' },
    { value: 'time', label: 'Time' },
];

/** Creates a member's own exercise or, if `exercise` has an id, edits it. */
const CustomExerciseForm = ({ exercise, onSaved, onArchived }) => {
    const dispatch = useDispatch();
    const toaster = useToaster();
    const saveExercise = (data) => dispatch(saveRecord('exercise', data, exercise.id));
    const { control, submit } = useSchemaForm({
        schema: recordSchemas.exercise,
        defaultValues: exercise,
        onSubmit: (data) => onSaved(saveExercise(data)),
    });

    const archiveExercise = () => {
        saveExercise({ ...exercise, archived: true });
        toaster.showUndo('Removed from your list. Your history keeps it.', () =>
            saveExercise(exercise),
        );
        onArchived();
    };

    return (
        <>
            <FormField
                control={control}
                name="name"
                label="Exercise name"
                icon="barbell-outline"
                autoCapitalize="words"
                lengthLimit={RECORD_LIMITS.nameLength.max}
            />
            <FormField
                as={ChipSelect}
                control={control}
                name="measure"
                label="What do you count?"
                options={MEASURE_OPTIONS}
            />
            <FormField
                as={PickerField}
                control={control}
                name="muscleGroup"
                label="Muscle group"
                icon="body-outline"
                options={toOptions(MUSCLE_GROUPS)}
            />
            <FormField
                as={PickerField}
                control={control}
                name="equipment"
                label="Equipment"
                icon="cube-outline"
                options={toOptions(EQUIPMENT_TYPES)}
            />
            <Button label="Save exercise" onPress={submit} />
            {exercise.id && (
                <Button
                    label="Remove from my list"
                    variant="plain"
                    tone="danger"
                    onPress={archiveExercise}
                />
            )}
        </>
    );
};

export default CustomExerciseForm;

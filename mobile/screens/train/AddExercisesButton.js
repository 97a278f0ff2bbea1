import { RECORD_LIMITS } from '../../../common/rules/recordSchemas.js';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';

const MAX_EXERCISE_COUNT = RECORD_LIMITS.exercisesPerSession.max;

const AddExercisesButton = ({ exerciseCount, showPicker }) => {
    const maxCount = MAX_EXERCISE_COUNT - exerciseCount;
    return maxCount > 0 ? (
        <Button
            label="Add exercises"
            icon="add"
            variant="tinted"
            onPress={() => showPicker({ maxCount })}
        />
    ) : (
        <Notice message={`That's the limit of ${MAX_EXERCISE_COUNT} exercises.`} />
    );
};

export default AddExercisesButton;

import { memo } from 'react';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import SearchResultRow from '../../../components/SearchResultRow.js';
import { describeExercise } from '../../../src/utils/trainingFormat.js';

const PickerRow = ({ exercise, isPicked, onToggle, onShowDetails }) => {
    const isCustom = !exercise.instructions;
    const description = describeExercise(exercise);
    return (
        <SearchResultRow
            role="checkbox"
            aria-checked={isPicked}
            aria-label={exercise.name}
            accessibilityHint={description}
            onPress={() => onToggle(exercise.id)}
            isHighlighted={isPicked}
            leading={
                <Icon
                    name={isPicked ? 'checkmark-circle' : 'add-circle-outline'}
                    size={26}
                    tone="accent"
                />
            }
            title={exercise.name}
            subtitle={description}
            action={
                <IconButton
                    icon={isCustom ? 'create-outline' : 'information-circle-outline'}
                    label={`${isCustom ? 'Edit' : 'How to do'} ${exercise.name}`}
                    tone="faint"
                    size={22}
                    onPress={() => onShowDetails(exercise)}
                />
            }
        />
    );
};

export default memo(PickerRow);

import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Touchable from '../../../components/Touchable.js';
import { GUTTER, createThemedStyles } from '../../../src/theme/index.js';
import { describeExercise } from '../../../src/utils/trainingFormat.js';

// Flatter than ListRow, because a whole screen of these redraws on every keystroke.
const PickerRow = ({ exercise, isPicked, onToggle, onShowDetails }) => {
    const styles = useStyles();
    const isCustom = !exercise.instructions;
    return (
        <View style={[styles.row, isPicked && styles.pickedRow]}>
            <Touchable
                role="checkbox"
                aria-checked={isPicked}
                aria-label={exercise.name}
                accessibilityHint={describeExercise(exercise)}
                onPress={() => onToggle(exercise.id)}
                style={styles.choice}
            >
                <Icon
                    name={isPicked ? 'checkmark-circle' : 'add-circle-outline'}
                    size={26}
                    tone="accent"
                />
                <View style={styles.names}>
                    <AppText variant="rowTitle">{exercise.name}</AppText>
                    <AppText variant="meta" tone="soft">
                        {describeExercise(exercise)}
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                icon={isCustom ? 'create-outline' : 'information-circle-outline'}
                label={`${isCustom ? 'Edit' : 'How to do'} ${exercise.name}`}
                tone="faint"
                size={22}
                onPress={() => onShowDetails(exercise)}
            />
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 6,
        borderBottomWidth: 1,
        borderBottomColor: palette.border,
        backgroundColor: palette.card,
    },
    pickedRow: { backgroundColor: palette.tints.accent },
    choice: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: GUTTER,
        paddingVertical: 12,
    },
    names: { flex: 1, gap: 2 },
}));

export default memo(PickerRow);

import { StyleSheet, View } from 'react-native';
import { LEARNING_LIMITS } from '../../../../common/rules/learningSchemas.js';
import FormField from '../../../components/FormField.js';
import IconButton from '../../../components/IconButton.js';
import { CONTROL_HEIGHT, TOUCH_TARGET } from '../../../src/theme/index.js';
import { getOptionLetter } from '../../learn/lessons/lessonDisplay.js';

const OptionRow = ({ control, name, index, isCorrect, isRemovable, onMarkCorrect, onRemove }) => {
    const letter = getOptionLetter(index);
    return (
        <View style={styles.row}>
            <IconButton
                role="radio"
                aria-checked={isCorrect}
                label={`Answer ${letter} is right`}
                icon={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isCorrect ? 'success' : 'outline'}
                size={28}
                onPress={onMarkCorrect}
                style={styles.button}
            />
            <FormField
                control={control}
                name={name}
                aria-label={`Answer ${letter}`}
                placeholder={`Answer ${letter}`}
                lengthLimit={LEARNING_LIMITS.optionLength}
                isWrapping
                style={styles.field}
            />
            <IconButton
                label={`Remove answer ${letter}`}
                icon="close"
                tone="soft"
                size={20}
                disabled={!isRemovable}
                onPress={onRemove}
                style={styles.button}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -10 },
    field: { flex: 1 },
    button: { marginTop: (CONTROL_HEIGHT - TOUCH_TARGET) / 2 },
});

export default OptionRow;

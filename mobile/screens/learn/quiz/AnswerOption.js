import AppText from '../../../components/AppText.js';
import Touchable from '../../../components/Touchable.js';
import { createThemedStyles } from '../../../src/theme/index.js';
import CircleMark from '../CircleMark.js';
import { getOptionLetter } from '../lessons/lessonDisplay.js';

const AnswerOption = ({ index, label, isChosen, onPress }) => {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={onPress}
            style={[styles.option, isChosen && styles.chosenOption]}
        >
            <CircleMark label={getOptionLetter(index)} fillTone={isChosen ? 'accent' : undefined} />
            <AppText variant="strong" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
};

const useStyles = createThemedStyles((palette) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 14,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
    },
    chosenOption: { borderColor: palette.accent, backgroundColor: palette.tints.accent },
    label: { flex: 1 },
}));

export default AnswerOption;

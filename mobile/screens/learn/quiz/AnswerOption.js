import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Touchable from '../../../components/Touchable.js';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles } from '../../../src/theme/index.js';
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
            <View style={[styles.letter, isChosen && styles.chosenLetter]}>
                <AppText
                    variant="rowTitle"
                    tone={isChosen ? 'onFill' : 'soft'}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {getOptionLetter(index)}
                </AppText>
            </View>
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
    letter: {
        width: 34,
        height: 34,
        borderRadius: 17,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.inset,
    },
    chosenLetter: { backgroundColor: palette.accent },
    label: { flex: 1 },
}));

export default AnswerOption;

import { TextInput } from 'react-native';
import {
    CONTROL_HEIGHT,
    FONTS,
    MAX_FONT_SCALE,
    createThemedStyles,
    usePalette,
} from '../src/theme/index.js';
import { formatCount } from '../src/utils/numberFormat.js';
import AppText from './AppText.js';
import FieldBox from './FieldBox.js';
import FieldFrame from './FieldFrame.js';
import { useInputFocus } from './useInputFocus.js';

const COUNTER_THRESHOLD = 0.8;
const WRAPPING_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' };

const describeRemainingLength = (text, lengthLimit) => {
    if (!lengthLimit || text.length < lengthLimit * COUNTER_THRESHOLD) {
        return undefined;
    }
    const remainingCount = lengthLimit - text.length;
    const characterCount = formatCount(Math.abs(remainingCount), 'character');
    return remainingCount < 0 ? `${characterCount} too many` : `${characterCount} left`;
};

/**
 * `lengthLimit` shows a counter near the limit. It never truncates, so pasted text isn't lost.
 * `isWrapping` lets a one-line field grow with its text.
 */
const TextField = ({
    ref,
    label,
    hint,
    error,
    icon,
    unitLabel,
    action,
    lengthLimit,
    isWrapping = false,
    value,
    onChange,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) => {
    const styles = useStyles();
    const palette = usePalette();
    const { isFocused, focusProps } = useInputFocus(ref, onBlur);
    const displayedHint = describeRemainingLength(value, lengthLimit) ?? hint;
    return (
        <FieldFrame label={label} hint={displayedHint} error={error} style={style}>
            <FieldBox icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
                <TextInput
                    {...focusProps}
                    aria-label={label}
                    value={value}
                    onChangeText={onChange}
                    placeholderTextColor={palette.faint}
                    keyboardAppearance={palette.scheme}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    {...(isWrapping && WRAPPING_PROPS)}
                    style={[
                        styles.input,
                        isWrapping && styles.wrappingInput,
                        inputProps.multiline && styles.multilineInput,
                        inputStyle,
                    ]}
                    {...inputProps}
                />
                {unitLabel && (
                    <AppText tone="soft" style={styles.unit}>
                        {unitLabel}
                    </AppText>
                )}
                {action}
            </FieldBox>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((palette) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT - 2,
        padding: 0,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: palette.text,
    },
    unit: { maxWidth: '55%', textAlign: 'right' },
    wrappingInput: { paddingVertical: 15 },
    multilineInput: { minHeight: 120, maxHeight: 260, paddingVertical: 14, verticalAlign: 'top' },
}));

export default TextField;

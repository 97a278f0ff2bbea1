import { memo } from 'react';
import { TextInput } from 'react-native';
import { useInputFocus } from '../../../components/useInputFocus.js';
import {
    FONTS,
    MAX_COMPACT_FONT_SCALE,
    TOUCH_TARGET,
    createThemedStyles,
    usePalette,
} from '../../../src/theme/index.js';

const MAX_FULL_SIZE_LENGTH = 4;

const SetInput = ({ ref, isTicked, hasError, placeholder = '–', style, ...inputProps }) => {
    const styles = useStyles();
    const palette = usePalette();
    const { isFocused, focusProps } = useInputFocus(ref);
    return (
        <TextInput
            {...focusProps}
            selectTextOnFocus
            placeholder={placeholder}
            placeholderTextColor={palette.soft}
            keyboardAppearance={palette.scheme}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[
                styles.input,
                style,
                inputProps.value.length > MAX_FULL_SIZE_LENGTH && styles.longInput,
                isTicked && styles.tickedInput,
                isFocused && styles.focusedInput,
                hasError && styles.invalidInput,
            ]}
            {...inputProps}
        />
    );
};

const useStyles = createThemedStyles((palette) => ({
    input: {
        minWidth: 0,
        height: TOUCH_TARGET,
        padding: 0,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: 'transparent',
        backgroundColor: palette.inset,
        color: palette.text,
        fontFamily: FONTS.bold,
        fontSize: 17,
        textAlign: 'center',
    },
    longInput: { fontSize: 14 },
    tickedInput: { backgroundColor: 'transparent' },
    focusedInput: { borderColor: palette.accent },
    invalidInput: { borderColor: palette.danger },
}));

export default memo(SetInput);

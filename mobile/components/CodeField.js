import { range } from 'es-toolkit';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../common/rules/accountSchemas.js';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import FieldFrame from './FieldFrame.js';
import Row from './Row.js';

/** Six boxes under one transparent input, so that paste and the system's autofill both work. */
const CodeField = ({ label, error, value, onChange, ...inputProps }) => {
    const styles = useStyles();
    return (
        <FieldFrame label={label} error={error}>
            <View>
                <Row aria-hidden>
                    {range(CODE_LENGTH).map((index) => (
                        <View
                            key={index}
                            style={[
                                styles.box,
                                index === value.length && styles.activeBox,
                                error && styles.invalidBox,
                            ]}
                        >
                            <AppText variant="stat" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                                {value[index]}
                            </AppText>
                        </View>
                    ))}
                </Row>
                <TextInput
                    aria-label={label}
                    value={value}
                    onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    caretHidden
                    style={[StyleSheet.absoluteFill, styles.input]}
                    {...inputProps}
                />
            </View>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((palette) => ({
    box: {
        flex: 1,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    activeBox: { borderWidth: 2, borderColor: palette.accent },
    invalidBox: { borderColor: palette.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: 'transparent' },
}));

export default CodeField;

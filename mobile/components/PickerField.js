import { Picker } from '@react-native-picker/picker';
import { CONTROL_HEIGHT, FONTS, createThemedStyles, usePalette } from '../src/theme/index.js';
import FieldBox from './FieldBox.js';
import FieldFrame from './FieldFrame.js';

/** The platform's picker over `{ value, label, isDisabled }` options. */
const PickerField = ({ label, hint, error, icon, options, value, onChange }) => {
    const styles = useStyles();
    const palette = usePalette();
    // iOS ignores an item's `enabled`, so a disabled option is refused here too.
    const selectOption = (_value, index) => {
        if (!options[index].isDisabled) {
            onChange(options[index].value);
        }
    };
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <FieldBox icon={icon} hasError={Boolean(error)}>
                <Picker
                    accessibilityLabel={label}
                    mode="dropdown"
                    selectedValue={value}
                    onValueChange={selectOption}
                    dropdownIconColor={palette.faint}
                    style={styles.picker}
                    itemStyle={styles.wheel}
                >
                    {options.map((option) => (
                        <Picker.Item
                            key={option.value}
                            label={option.label}
                            value={option.value}
                            enabled={!option.isDisabled}
                            color={option.isDisabled ? palette.outline : palette.text}
                            style={styles.option}
                        />
                    ))}
                </Picker>
            </FieldBox>
        </FieldFrame>
    );
};

const useStyles = createThemedStyles((palette) => ({
    picker: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT - 2,
        borderWidth: 0,
        fontFamily: FONTS.regular,
        fontSize: 16,
        color: palette.text,
        backgroundColor: palette.card,
    },
    wheel: { height: 120, fontFamily: FONTS.regular, fontSize: 16, color: palette.text },
    option: { backgroundColor: palette.card },
}));

export default PickerField;

import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../src/theme/index.js';
import GroupedRow from './GroupedRow.js';

const SwitchRow = ({ isOn, onChange, disabled, ...rowProps }) => {
    const palette = usePalette();
    const control = (
        <View style={styles.control}>
            <Switch
                // Unlike View, the native Switch ignores aria-label.
                accessibilityLabel={rowProps.title}
                value={isOn}
                onValueChange={onChange}
                disabled={disabled}
                hitSlop={10}
                trackColor={{ false: palette.outline, true: palette.accent }}
                thumbColor={palette.switchThumb}
                activeThumbColor={palette.switchThumb}
            />
        </View>
    );
    const toggleSwitch = () => {
        if (!disabled) {
            onChange(!isOn);
        }
    };
    // The label only widens the touch target: screen readers and keyboards use the Switch.
    return (
        <GroupedRow
            action={control}
            onPress={toggleSwitch}
            role="none"
            accessible={false}
            tabIndex={-1}
            {...rowProps}
        />
    );
};

const styles = StyleSheet.create({ control: { paddingVertical: 10, paddingHorizontal: 2 } });

export default SwitchRow;

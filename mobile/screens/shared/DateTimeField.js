import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { toDay } from '../../../common/rules/days.js';
import AppText from '../../components/AppText.js';
import FieldBox from '../../components/FieldBox.js';
import FieldFrame from '../../components/FieldFrame.js';
import Touchable from '../../components/Touchable.js';
import { useServices } from '../../src/context/ServicesContext.js';
import { useToday } from '../../src/hooks/useToday.js';
import { usePalette } from '../../src/theme/index.js';
import { formatClockTime, formatShortDay } from '../../src/utils/dateFormat.js';

/** A field that opens the platform's picker. `mode` is 'date' or 'time'; `value` is a Date. */
const DateTimeField = ({
    label,
    hint,
    error,
    style,
    mode,
    value,
    onChange,
    minimumDate,
    maximumDate,
}) => {
    const { DateTimePicker } = useServices();
    const palette = usePalette();
    const today = useToday();
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const text = mode === 'date' ? formatShortDay(toDay(value), today) : formatClockTime(value);

    const showPicker = () => {
        Keyboard.dismiss();
        setIsPickerVisible(true);
    };
    const confirmDate = (date) => {
        setIsPickerVisible(false);
        onChange(date);
    };

    return (
        <FieldFrame label={label} hint={hint} error={error} style={style}>
            <Touchable aria-label={`${label}, ${text}`} onPress={showPicker}>
                <FieldBox
                    icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
                    hasError={Boolean(error)}
                >
                    <AppText style={styles.text}>{text}</AppText>
                </FieldBox>
            </Touchable>
            <DateTimePicker
                isVisible={isPickerVisible}
                mode={mode}
                value={value}
                minimumDate={minimumDate}
                maximumDate={maximumDate}
                colorScheme={palette.scheme}
                onConfirm={confirmDate}
                onCancel={() => setIsPickerVisible(false)}
            />
        </FieldFrame>
    );
};

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 16 } });

export default DateTimeField;

import DateTimePickerModal from 'react-native-modal-datetime-picker';

/** @param {import('../interfaces.js').DateTimePickerProps} props */
const DateTimePicker = ({ value, colorScheme, ...pickerProps }) => (
    <DateTimePickerModal
        {...pickerProps}
        date={value}
        // On iOS the sheet and the wheels are themed separately.
        isDarkModeEnabled={colorScheme === 'dark'}
        themeVariant={colorScheme}
        confirmTextIOS="Done"
    />
);

export default DateTimePicker;

import { datePickerModule } from './support/nativeModules.js';
import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import DateTimePicker from '../../mobile/src/services/native/DateTimePicker.js';
import { describeOnPlatform } from './support/describeOnPlatform.js';

const INITIAL_DATE = new Date('2026-03-02T16:00:00Z');
const CHOSEN_DATE = new Date('2026-03-09T16:00:00Z');
const MAXIMUM_DATE = new Date('2026-04-01T00:00:00Z');
const onCancel = jest.fn();
const onConfirm = jest.fn();

const renderPicker = () =>
    render(
        <DateTimePicker
            isVisible
            mode="date"
            value={INITIAL_DATE}
            maximumDate={MAXIMUM_DATE}
            colorScheme="dark"
            onConfirm={onConfirm}
            onCancel={onCancel}
        />,
    );

jest.useFakeTimers();

describeOnPlatform('ios', () => {
    test('opens at the value, with its limit and colour scheme', () => {
        renderPicker();
        expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
            value: INITIAL_DATE,
            maximumDate: MAXIMUM_DATE,
            themeVariant: 'dark',
        });
    });

    test('confirms the chosen date', () => {
        renderPicker();
        fireEvent(screen.UNSAFE_getByType(NativePicker), 'change', {}, CHOSEN_DATE);
        fireEvent.press(screen.getByText('Done'));
        expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE);
    });

    test('reports a cancellation', () => {
        renderPicker();
        fireEvent.press(screen.getByText('Cancel'));
        expect(onCancel).toHaveBeenCalledTimes(1);
    });
});

describeOnPlatform('android', () => {
    test('opens at the value, with its limit', () => {
        datePickerModule.open.mockReturnValue(new Promise(() => {}));
        renderPicker();
        expect(datePickerModule.open.mock.lastCall[0]).toMatchObject({
            value: INITIAL_DATE.getTime(),
            maximumDate: MAXIMUM_DATE.getTime(),
        });
    });

    test('confirms the chosen date', async () => {
        datePickerModule.open.mockResolvedValue({
            action: 'dateSetAction',
            timestamp: CHOSEN_DATE.getTime(),
        });
        renderPicker();
        await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(CHOSEN_DATE));
    });

    test('reports a cancellation', async () => {
        datePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });
        renderPicker();
        await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    });
});

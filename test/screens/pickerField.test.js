import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';
import PickerField from '../../mobile/components/PickerField.js';

const OPTIONS = [
    { value: 'maintain', label: 'Maintain' },
    { value: 'gain', label: 'Gain' },
    { value: 'lose', label: 'Lose', isDisabled: true },
];

const selectOption = (index) => {
    const onChange = jest.fn();
    render(<PickerField label="Goal" options={OPTIONS} value="maintain" onChange={onChange} />);
    screen.UNSAFE_getByType(Picker).props.onValueChange(OPTIONS[index].value, index);
    return onChange;
};

test('an enabled option is reported', () => {
    expect(selectOption(1)).toHaveBeenCalledWith('gain');
});

test('a disabled option is refused even if the platform lets it be chosen', () => {
    expect(selectOption(2)).not.toHaveBeenCalled();
});

import GroupedRow from '../../../components/GroupedRow.js';
import Icon from '../../../components/Icon.js';
import { useDialogs } from '../../../src/context/DialogHost.js';

/** Shows the chosen one of `{ value, label, icon }` options, and opens a menu of them. */
const ChoiceRow = ({ title, message, options, value, onChange, ...rowProps }) => {
    const dialogs = useDialogs();

    const toMenuOption = ({ value: optionValue, ...option }) => ({
        ...option,
        role: 'radio',
        'aria-checked': optionValue === value,
        trailing: optionValue === value ? <Icon name="checkmark" tone="accent" /> : null,
        onPress: () => onChange(optionValue),
    });

    return (
        <GroupedRow
            title={title}
            subtitle={options.find((option) => option.value === value).label}
            onPress={() => dialogs.showMenu({ title, message, options: options.map(toMenuOption) })}
            {...rowProps}
        />
    );
};

export default ChoiceRow;

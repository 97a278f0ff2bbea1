import { memo, useState } from 'react';
import BottomSheet from '../../../components/BottomSheet.js';
import Chip from '../../../components/Chip.js';
import ChipSelect from '../../../components/ChipSelect.js';

/** A chip that shows a filter's `value`, or `allLabel` without one, and opens its `choices`. */
const FilterChip = ({ title, allLabel, choices, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const options = [
        { label: allLabel },
        ...choices.map((choice) => ({ value: choice, label: choice })),
    ];
    const chooseValue = (nextValue) => {
        setIsOpen(false);
        onChange(nextValue);
    };
    return (
        <>
            <Chip
                label={value ?? allLabel}
                aria-label={`${title}: ${value ?? allLabel}`}
                trailingIcon="chevron-down"
                isSelected={value !== undefined}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <BottomSheet title={title} onClose={() => setIsOpen(false)}>
                    <ChipSelect options={options} value={value} onChange={chooseValue} />
                </BottomSheet>
            )}
        </>
    );
};

export default memo(FilterChip);

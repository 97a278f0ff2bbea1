import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { createDomElement } from '../createDomElement.js';
import { showSystemDialog } from '../showSystemDialog.js';

const MODES = {
    date: { label: 'Date', format: moment.HTML5_FMT.DATE, units: ['year', 'month', 'date'] },
    time: { label: 'Time', format: moment.HTML5_FMT.TIME, units: ['hour', 'minute'] },
};

const DateTimePicker = ({
    isVisible,
    mode,
    value,
    minimumDate,
    maximumDate,
    colorScheme,
    onConfirm,
    onCancel,
}) => {
    const { label, format, units } = MODES[mode];

    // Like the native pickers, replaces only the units of `value` that `mode` covers.
    const reportResult = useEffectEvent((buttonLabel, inputValue) => {
        if (buttonLabel !== 'OK') {
            return onCancel();
        }
        const picked = moment(inputValue, format);
        const pickedUnits = Object.fromEntries(units.map((unit) => [unit, picked.get(unit)]));
        return onConfirm(moment(value).set(pickedUnits).toDate());
    });

    const showPicker = useEffectEvent(() => {
        const input = createDomElement('input', {
            type: mode,
            required: true,
            ariaLabel: label,
            value: moment(value).format(format),
        });
        if (mode === 'date' && minimumDate) {
            input.min = moment(minimumDate).format(format);
        }
        if (mode === 'date' && maximumDate) {
            input.max = moment(maximumDate).format(format);
        }
        return showSystemDialog({
            title: `Choose a ${mode}`,
            content: input,
            buttonLabels: ['OK', 'Cancel'],
            colorScheme,
            onClose: (buttonLabel) => reportResult(buttonLabel, input.value),
        });
    });

    useEffect(() => (isVisible ? showPicker() : undefined), [isVisible, mode]);

    return null;
};

export default DateTimePicker;

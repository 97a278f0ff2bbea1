import { toDay, toLocalNoon } from '../../../common/rules/days.js';
import DateTimeField from './DateTimeField.js';

/** A DateTimeField whose `value` and `minDay` are 'YYYY-MM-DD' days. */
const DayField = ({ value, onChange, minDay, ...fieldProps }) => (
    <DateTimeField
        mode="date"
        value={toLocalNoon(value)}
        onChange={(date) => onChange(toDay(date))}
        minimumDate={minDay && toLocalNoon(minDay)}
        {...fieldProps}
    />
);

export default DayField;

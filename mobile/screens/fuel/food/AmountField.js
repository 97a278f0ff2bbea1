import { switchAmountUnit } from '../../../../common/rules/foodAmounts.js';
import { GRAM } from '../../../../common/rules/units.js';
import ChipSelect from '../../../components/ChipSelect.js';
import Column from '../../../components/Column.js';
import TextField from '../../../components/TextField.js';
import { describeAmount, formatPortionUnit } from '../../../src/utils/foodFormat.js';

const listUnitOptions = ({ portions }) => [
    { value: null, label: 'Grams' },
    ...portions.map(({ label, grams }) => ({
        value: label,
        label: describeAmount({ grams, portion: { label, count: 1 } }),
    })),
];

/** Edits an amount input (see rules/foodAmounts.js): a number of grams, or of one of the portions. */
const AmountField = ({ food, value, onChange, ...fieldProps }) => (
    <Column gap={12}>
        {food.portions.length > 0 && (
            <ChipSelect
                label="Measure"
                options={listUnitOptions(food)}
                value={value.portionLabel}
                onChange={(portionLabel) => onChange(switchAmountUnit(food, value, portionLabel))}
            />
        )}
        <TextField
            label="Amount"
            icon="restaurant-outline"
            unitLabel={value.portionLabel ? formatPortionUnit(value.portionLabel) : GRAM.label}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            value={value.text}
            onChange={(text) => onChange({ ...value, text })}
            {...fieldProps}
        />
    </Column>
);

export default AmountField;

import { capitalize } from 'es-toolkit';
import { GRAM } from '../../../common/rules/units.js';
import { formatNumber, formatQuantity } from './numberFormat.js';

const macroFormat = new Intl.NumberFormat('en-GB', {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
});

export const MEAL_NAMES = {
    breakfast: 'breakfast',
    lunch: 'lunch',
    dinner: 'dinner',
    snack: 'snacks',
};

export const getMealTitle = (meal) => capitalize(MEAL_NAMES[meal]);

/** 30 → "30.0 g". */
export const formatMacroGrams = (grams) => `${macroFormat.format(grams)} ${GRAM.label}`;

/** "30.0 g protein", for one of MACROS. */
export const describeMacro = (nutrients, { key, label }) =>
    `${formatMacroGrams(nutrients[key])} ${label.toLowerCase()}`;

/** "1 slice" → "× slice", to follow a count. */
export const formatPortionUnit = (portionLabel) => `× ${portionLabel.replace(/^1 /, '')}`;

/** "60 g", "1 medium · 118 g" or "2 × slice · 58 g". */
export const describeAmount = ({ grams, portion }) => {
    if (!portion) {
        return formatQuantity(grams, GRAM);
    }
    const { label, count } = portion;
    const portions = count === 1 ? label : `${formatNumber(count)} ${formatPortionUnit(label)}`;
    return `${portions} · ${formatQuantity(grams, GRAM, 1)}`;
};

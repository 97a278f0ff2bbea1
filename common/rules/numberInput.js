import { z } from 'zod';
import { MAX_DECIMALS, toStoredValue } from './units.js';

const NO_UNIT = { label: '', factor: 1 };
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPACE_BETWEEN_DIGITS = /\d\s+(?!\d{3}(\D|$))\d/;
const MAX_INPUT_LENGTH = 20;

const parseDecimal = (text) => {
    const compactText = text.replace(/\s/g, '');
    if (text.length > MAX_INPUT_LENGTH || !DECIMAL_NUMBER.test(compactText)) {
        return { error: 'Type a number, like 12 or 62.5.' };
    }
    if (SPACE_BETWEEN_DIGITS.test(text)) {
        return { error: 'Take out the space between the digits.' };
    }
    const value = Number(compactText.replace(',', '.'));
    const roundedValue = Number(value.toFixed(MAX_DECIMALS));
    if (THOUSANDS_OR_DECIMAL.test(compactText)) {
        const digits = compactText.replace(/[.,]/, '');
        return {
            error: `${compactText} could mean two things. Type ${digits} or ${roundedValue}.`,
        };
    }
    return value === roundedValue
        ? { value }
        : { error: `Use up to ${MAX_DECIMALS} decimal places.` };
};

// The bounds round inwards, so that every number the message names is accepted.
const describeRange = ({ label, min, max, unit, isInteger }) => {
    const lowest = Math.ceil((min / unit.factor) * 10) / 10;
    const highest = Math.floor((max / unit.factor) * 10) / 10;
    const range = `from ${lowest} to ${highest} ${unit.label}`.trim();
    return `${label} must be ${isInteger ? 'a whole number ' : ''}${range}.`;
};

/**
 * Parses `text`, typed in `unit`, into `{ value }` in the stored unit, or `{ error }`.
 * `min` and `max` are in the stored unit. Blank text gives `blankValue`, if there is one.
 */
export const parseNumberInput = (text, options) => {
    const { min, max, unit = NO_UNIT, isInteger = false, blankValue } = options;
    const rangeError = { error: describeRange({ ...options, unit }) };
    const trimmedText = text.trim();
    if (trimmedText === '') {
        return blankValue === undefined ? rangeError : { value: blankValue };
    }
    const typed = parseDecimal(trimmedText);
    if (typed.error) {
        return typed;
    }
    const value = toStoredValue(typed.value, unit);
    const isValid = value >= min && value <= max && (!isInteger || Number.isInteger(typed.value));
    return isValid ? { value } : rangeError;
};

/** `parseNumberInput` as a zod schema, for a form's text field. */
export const createNumberInputSchema = (options) =>
    z.string().transform((text, context) => {
        const { value, error } = parseNumberInput(text, options);
        if (error) {
            context.addIssue({ code: 'custom', message: error });
            return z.NEVER;
        }
        return value;
    });

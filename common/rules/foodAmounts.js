import { round } from 'es-toolkit';
import { z } from 'zod';
import { parseNumberInput } from './numberInput.js';
import { RECORD_LIMITS, recordSchemas } from './recordSchemas.js';
import { GRAM, MAX_DECIMALS, toDisplayValue } from './units.js';

// An amount is `{ grams, portion?: { label, count } }`, so a food entry is also an amount.
// An amount input is `{ text, portionLabel }`. A null `portionLabel` means that `text` is in grams.

const DEFAULT_GRAMS = 100;

const findPortion = (food, label) => food.portions.find((portion) => portion.label === label);

/** One of the food's first portion, or 100 g if it has none. */
export const getDefaultAmount = ({ portions: [portion] }) =>
    portion
        ? { grams: portion.grams, portion: { label: portion.label, count: 1 } }
        : { grams: DEFAULT_GRAMS };

/** Falls back to grams if the food no longer lists the amount's portion. */
export const toAmountInput = (food, { grams, portion }) =>
    findPortion(food, portion?.label)
        ? { text: String(portion.count), portionLabel: portion.label }
        : { text: String(toDisplayValue(grams, GRAM)), portionLabel: null };

const parseGrams = (text) => {
    const options = { label: 'The amount', unit: GRAM, ...RECORD_LIMITS.grams };
    const { value, error } = parseNumberInput(text, options);
    return error ? { error } : { amount: { grams: value } };
};

const parsePortionCount = (text, { label, grams }) => {
    const unit = { label: 'portions', factor: grams };
    const options = { label: 'The amount', unit, ...RECORD_LIMITS.grams };
    const { value, error } = parseNumberInput(text, options);
    if (error) {
        return { error };
    }
    const portion = { label, count: toDisplayValue(value, unit) };
    return { amount: { grams: round(value, MAX_DECIMALS), portion } };
};

/** Returns `{ amount }` or `{ error }`. */
export const parseAmountInput = (food, { text, portionLabel }) =>
    portionLabel ? parsePortionCount(text, findPortion(food, portionLabel)) : parseGrams(text);

/** The input after a change of unit: one of the new portion, or the same weight in grams. */
export const switchAmountUnit = (food, input, portionLabel) => {
    if (portionLabel === input.portionLabel) {
        return input;
    }
    if (portionLabel) {
        return { text: '1', portionLabel };
    }
    // A number too large to be a count of portions is a weight, typed before choosing grams.
    const amount = parseAmountInput(food, input).amount ?? parseGrams(input.text).amount;
    return toAmountInput(food, { grams: amount?.grams ?? DEFAULT_GRAMS });
};

/** Parses `{ amount: amount input, meal }` into `{ grams, portion?, meal }`. */
export const createFoodFormSchema = (food) =>
    z
        .object({
            amount: z
                .object({ text: z.string(), portionLabel: z.string().nullable() })
                .transform((input, context) => {
                    const { amount, error } = parseAmountInput(food, input);
                    if (error) {
                        context.addIssue({ code: 'custom', message: error });
                    }
                    return amount ?? z.NEVER;
                }),
            meal: recordSchemas.foodEntry.shape.meal,
        })
        .transform(({ amount, meal }) => ({ ...amount, meal }));

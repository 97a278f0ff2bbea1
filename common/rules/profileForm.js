import { z } from 'zod';
import { ACCOUNT_LIMITS, createProfileSchema } from './accountSchemas.js';
import { toFieldErrors } from './fieldSchemas.js';
import { parseNumberInput } from './numberInput.js';
import {
    CENTIMETRE,
    INCH,
    INCHES_PER_FOOT,
    UNITS_BY_SYSTEM,
    toDisplayValue,
    toFeetAndInches,
    toStoredValue,
} from './units.js';

const IMPERIAL_HEIGHT_MESSAGE = 'Height must be from 3 ft 4 in to 8 ft 2 in.';

/** The text of the height and weight fields. In imperial units, `height` holds the feet. */
export const toBodyFields = ({ heightCm, weightKg }, units) => {
    const weight = weightKg ? String(toDisplayValue(weightKg, UNITS_BY_SYSTEM[units].weight)) : '';
    if (!heightCm) {
        return { height: '', inches: '', weight };
    }
    if (units === 'metric') {
        return { height: String(toDisplayValue(heightCm, CENTIMETRE)), inches: '', weight };
    }
    const { feet, inches } = toFeetAndInches(heightCm);
    return { height: String(feet), inches: String(inches), weight };
};

const parseImperialHeight = ({ height, inches }) => {
    const feetPart = parseNumberInput(height, { label: 'Feet', min: 3, max: 8, isInteger: true });
    const inchesPart = parseNumberInput(inches, {
        label: 'Inches',
        min: 0,
        max: 12,
        blankValue: 0,
    });
    const error = feetPart.error ?? inchesPart.error;
    if (error) {
        return { error };
    }
    const value = toStoredValue(feetPart.value * INCHES_PER_FOOT + inchesPart.value, INCH);
    const { min, max } = ACCOUNT_LIMITS.heightCm;
    return value >= min && value <= max ? { value } : { error: IMPERIAL_HEIGHT_MESSAGE };
};

/** `{ height, weight }`, each `{ value }` in cm or kg, or `{ error }`. */
export const parseBodyFields = (fields) => {
    const heightOptions = { label: 'Height', unit: CENTIMETRE, ...ACCOUNT_LIMITS.heightCm };
    const weightUnit = UNITS_BY_SYSTEM[fields.units].weight;
    const weightOptions = { label: 'Weight', unit: weightUnit, ...ACCOUNT_LIMITS.weightKg };
    return {
        height:
            fields.units === 'metric'
                ? parseNumberInput(fields.height, heightOptions)
                : parseImperialHeight(fields),
        weight: parseNumberInput(fields.weight, weightOptions),
    };
};

export const parseBirthYear = (text) => {
    const digits = text.replace(/\s/g, '');
    return /^\d{4}$/.test(digits) ? Number(digits) : undefined;
};

/** Turns the profile form's fields into `{ units, profile }`. `user` holds the saved profile. */
export const createProfileFormSchema = (user, currentYear) =>
    z.any().transform((fields, context) => {
        const { height, weight } = parseBodyFields(fields);
        // An untouched field keeps its stored value: rounding it would reset edited targets.
        const savedFields = toBodyFields(user, fields.units);
        const isHeightSaved =
            fields.height === savedFields.height && fields.inches === savedFields.inches;
        const isWeightSaved = fields.weight === savedFields.weight;
        const parsed = createProfileSchema(currentYear).safeParse({
            ...fields,
            birthYear: parseBirthYear(fields.birthYear),
            heightCm: isHeightSaved ? user.heightCm : height.value,
            weightKg: isWeightSaved ? user.weightKg : weight.value,
        });
        if (parsed.success) {
            return { units: fields.units, profile: parsed.data };
        }
        const errors = {
            ...toFieldErrors(parsed.error),
            height: height.error,
            weight: weight.error,
        };
        for (const [name, message] of Object.entries(errors)) {
            if (message && name in fields) {
                context.addIssue({ code: 'custom', path: [name], message });
            }
        }
        return z.NEVER;
    });

import { z } from 'zod';
import { createNumberInputSchema } from './numberInput.js';
import { createTargetsSchema, getTargetRanges } from './targets.js';
import { GRAM, toDisplayValue } from './units.js';

// A target is whole millilitres, which is finer than a tenth of a fluid ounce.
const WATER_DECIMALS = 1;

/** The text of the targets form's fields. `waterMl` holds an amount in `volumeUnit`. */
export const toTargetFields = (targets, volumeUnit) => ({
    proteinG: String(targets.proteinG),
    carbsG: String(targets.carbsG),
    fatG: String(targets.fatG),
    waterMl: String(toDisplayValue(targets.waterMl, volumeUnit, WATER_DECIMALS)),
});

/**
 * Turns the targets form's fields into the body of PUT /me/targets. `initialTargets` filled the
 * form: an untouched water field keeps its exact value, which `volumeUnit` may have rounded.
 */
export const createTargetsFormSchema = ({ profile, initialTargets, volumeUnit, currentYear }) => {
    const ranges = getTargetRanges(profile, currentYear);
    const initialWaterText = toTargetFields(initialTargets, volumeUnit).waterMl;

    const createGramsSchema = (label, range) =>
        createNumberInputSchema({ label, unit: GRAM, isInteger: true, ...range });

    const waterSchema = z.preprocess(
        (text) => (text === initialWaterText ? undefined : text),
        createNumberInputSchema({ label: 'Water', unit: volumeUnit, ...ranges.waterMl })
            .transform((ml) => Math.round(ml))
            .default(initialTargets.waterMl),
    );

    return z
        .object({
            proteinG: createGramsSchema('Protein', ranges.proteinG),
            carbsG: createGramsSchema('Carbs', ranges.carbsG),
            fatG: createGramsSchema('Fat', ranges.fatG),
            waterMl: waterSchema,
        })
        .pipe(createTargetsSchema(profile, currentYear));
};

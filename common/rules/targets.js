import { z } from 'zod';
import { isAdult } from './age.js';
import { createNumberSchema } from './fieldSchemas.js';

const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725, 5: 1.9 };
const SEX_OFFSETS_KCAL = { male: 5, female: -161 };
const GOAL_OFFSETS_KCAL = { maintain: 0, gain: 300, lose: -300 };
const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };
export const PROTEIN_G_PER_KG = 1.6;
const FAT_SHARE_OF_KCAL = 0.25;
export const WATER_ML_PER_KG = 35;
const EDITABLE_SHARE = { min: 0.75, max: 1.5 };

// Rounding three macros to whole grams and the total to whole kcal moves the sum by at most this.
const ROUNDING_TOLERANCE_KCAL = 9;

/** Basal metabolic rate in kcal a day, by the Mifflin–St Jeor equation. */
const computeBmr = ({ weightKg, heightCm, birthYear, sex }, currentYear) =>
    10 * weightKg + 6.25 * heightCm - 5 * (currentYear - birthYear) + SEX_OFFSETS_KCAL[sex];

export const computeTargets = (profile, currentYear) => {
    const dailyKcal = computeBmr(profile, currentYear) * ACTIVITY_FACTORS[profile.activity];
    const kcal = Math.max(0, dailyKcal + GOAL_OFFSETS_KCAL[profile.goal]);
    const proteinG = PROTEIN_G_PER_KG * profile.weightKg;
    const fatKcal = kcal * FAT_SHARE_OF_KCAL;
    const carbsKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.proteinG);
    return {
        kcal: Math.round(kcal),
        proteinG: Math.round(proteinG),
        carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbsG),
        fatG: Math.round(fatKcal / KCAL_PER_GRAM.fatG),
        waterMl: Math.round(WATER_ML_PER_KG * profile.weightKg),
    };
};

export const computeKcalFromMacros = ({ proteinG, carbsG, fatG }) =>
    Math.round(
        proteinG * KCAL_PER_GRAM.proteinG +
            carbsG * KCAL_PER_GRAM.carbsG +
            fatG * KCAL_PER_GRAM.fatG,
    );

const getEditableRange = (formulaValue) => ({
    min: Math.round(formulaValue * EDITABLE_SHARE.min),
    max: Math.round(formulaValue * EDITABLE_SHARE.max),
});

/** The inclusive `{ min, max }` of each target that a member can edit. */
export const getTargetRanges = (profile, currentYear) => {
    const targets = computeTargets(profile, currentYear);
    return {
        proteinG: getEditableRange(targets.proteinG),
        carbsG: getEditableRange(targets.carbsG),
        fatG: getEditableRange(targets.fatG),
        waterMl: getEditableRange(targets.waterMl),
    };
};

const getMinimumKcal = (profile, currentYear) => {
    const lowestGoal = isAdult(profile, currentYear) ? 'lose' : 'maintain';
    const { kcal } = computeTargets({ ...profile, goal: lowestGoal }, currentYear);
    return kcal - ROUNDING_TOLERANCE_KCAL;
};

/** Edited targets. A total below the member's lowest goal is reported at `carbsG`. */
export const createTargetsSchema = (profile, currentYear) => {
    const ranges = getTargetRanges(profile, currentYear);
    const minimumKcal = getMinimumKcal(profile, currentYear);
    const createTargetSchema = (label, unit, range) =>
        createNumberSchema({ label, unit, isInteger: true, ...range });
    return z
        .object({
            proteinG: createTargetSchema('Protein', 'g', ranges.proteinG),
            carbsG: createTargetSchema('Carbs', 'g', ranges.carbsG),
            fatG: createTargetSchema('Fat', 'g', ranges.fatG),
            waterMl: createTargetSchema('Water', 'ml', ranges.waterMl),
        })
        .refine((targets) => computeKcalFromMacros(targets) >= minimumKcal, {
            path: ['carbsG'],
            error: 'Together these are less fuel than your body needs. Raise carbs, protein or fat.',
        });
};

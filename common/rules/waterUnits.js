import { round } from 'es-toolkit';
import { FLUID_OUNCE, MILLILITRE, toDisplayValue, toStoredValue } from './units.js';

const CONVERSION_TOLERANCE_ML = 0.0001;

// Amounts are in the unit itself. `decimals` applies to values converted from the other unit.
const CONVENTIONS_BY_UNIT = new Map([
    [MILLILITRE, { step: 250, presets: [100, 200, 330, 500, 750, 1000], decimals: 0 }],
    [FLUID_OUNCE, { step: 8, presets: [4, 12, 16, 20, 24, 32], decimals: 1 }],
]);

/** What the plus and minus buttons add and subtract: 250 ml or 8 fl oz. */
export const getStepMl = (unit) => toStoredValue(CONVENTIONS_BY_UNIT.get(unit).step, unit);

export const listPresetsMl = (unit) =>
    CONVENTIONS_BY_UNIT.get(unit).presets.map((preset) => toStoredValue(preset, unit));

/** `ml` in `unit`: exactly as typed if it was typed in that unit, and otherwise rounded. */
export const toDisplayVolume = (ml, unit) => {
    const typedValue = toDisplayValue(ml, unit);
    const isExact = Math.abs(toStoredValue(typedValue, unit) - ml) < CONVERSION_TOLERANCE_ML;
    return isExact ? typedValue : round(ml / unit.factor, CONVENTIONS_BY_UNIT.get(unit).decimals);
};

/**
 * The target that new drinks carry. Targets are shown in whole units, and drinking the amount shown
 * must meet them: 1893 ml is shown as 64 fl oz, which is only 1892.7 ml.
 */
export const getEffectiveTargetMl = (waterMl, unit) =>
    Math.min(waterMl, Math.floor(toStoredValue(toDisplayValue(waterMl, unit, 0), unit)));

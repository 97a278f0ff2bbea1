import { round } from 'es-toolkit';

// `factor` is the size of the unit in the stored unit: kg, ml, cm or g.
export const KILOGRAM = { label: 'kg', factor: 1 };
export const POUND = { label: 'lb', factor: 0.45359237 };
export const MILLILITRE = { label: 'ml', factor: 1 };
export const FLUID_OUNCE = { label: 'fl oz', factor: 29.5735295625 };
export const CENTIMETRE = { label: 'cm', factor: 1 };
export const INCH = { label: 'in', factor: 2.54 };
export const GRAM = { label: 'g', factor: 1 };
export const INCHES_PER_FOOT = 12;

export const UNITS_BY_SYSTEM = {
    metric: { weight: KILOGRAM, volume: MILLILITRE },
    imperial: { weight: POUND, volume: FLUID_OUNCE },
};

/** Fields accept this many decimals, so rounding to it returns exactly what was typed. */
export const MAX_DECIMALS = 2;

export const toStoredValue = (displayValue, unit) => displayValue * unit.factor;

export const toDisplayValue = (storedValue, unit, decimals = MAX_DECIMALS) =>
    round(storedValue / unit.factor, decimals);

export const toFeetAndInches = (heightCm) => {
    const totalInches = toDisplayValue(heightCm, INCH);
    return {
        feet: Math.floor(totalInches / INCHES_PER_FOOT),
        inches: round(totalInches % INCHES_PER_FOOT, MAX_DECIMALS),
    };
};

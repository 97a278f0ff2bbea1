import { parseNumberInput } from '../numberInput.js';
import { RECORD_LIMITS } from '../recordSchemas.js';

const padToTwoDigits = (value) => String(value).padStart(2, '0');

/** 45 → "0:45", 120 → "2:00", 3723 → "1:02:03". */
export const formatDuration = (totalSeconds) => {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padToTwoDigits(totalSeconds % 60);
    return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

/** A number pad has no colon, so digits fill the time from the right: "200" → "2:00". */
export const maskDurationInput = (text) => {
    const digits = text.replace(/\D/g, '').replace(/^0+/, '');
    if (digits === '') {
        return '';
    }
    const paddedDigits = digits.padStart(3, '0');
    const parts = [paddedDigits.slice(0, -4), paddedDigits.slice(-4, -2), paddedDigits.slice(-2)];
    return parts.filter(Boolean).join(':');
};

const parseDuration = (maskedText) => {
    const { min, max } = RECORD_LIMITS.seconds;
    const value = maskedText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
    return value >= min && value <= max
        ? { value }
        : { error: `Time must be from ${formatDuration(min)} to ${formatDuration(max)}.` };
};

/** `{ value }`, in reps or in seconds, or `{ error }`. */
export const parseSetAmount = (text, isTimed) =>
    isTimed
        ? parseDuration(text)
        : parseNumberInput(text, { label: 'Reps', isInteger: true, ...RECORD_LIMITS.reps });

/** `{ value }` in kg, or `{ error }`. Blank is 0. */
export const parseSetWeight = (text, unit) =>
    parseNumberInput(text, { label: 'Weight', unit, blankValue: 0, ...RECORD_LIMITS.weightKg });

import { z } from 'zod';

// PostgreSQL stores neither. With the u flag, the range matches only unpaired surrogates.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const SUPPORTED_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/;
const MAX_TIMESTAMP_LENGTH = 35;
const MAX_EMAIL_LENGTH = 254;

export const INVISIBLE_CHARACTERS = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;

export const isStorableText = (text) => !NUL_OR_LONE_SURROGATE.test(text);

/** False for text made only of spaces, controls, zero-width characters and blank fillers. */
export const hasVisibleText = (text) => text.replace(INVISIBLE_CHARACTERS, '') !== '';

/** Trimmed text of `min` to `max` characters. `label` starts each message, as in "Name". */
export const createTextSchema = ({ label, min = 1, max }) =>
    z
        .string(min > 0 ? `${label} can't be empty.` : `${label} must be text.`)
        .trim()
        .min(
            min,
            min > 1 ? `${label} needs at least ${min} characters.` : `${label} can't be empty.`,
        )
        .max(max, `${label} can be up to ${max} characters long.`)
        .refine(isStorableText, `${label} has a character that we can't save.`);

/** A number from `min` to `max` inclusive. `unit` follows the range in the message. */
export const createNumberSchema = ({ label, min, max, unit, isInteger = false }) => {
    const kind = isInteger ? 'a whole number' : 'a number';
    const message = `${label} must be ${kind} from ${min} to ${max}${unit ? ` ${unit}` : ''}.`;
    const schema = isInteger ? z.int(message) : z.number(message);
    return schema.min(min, message).max(max, message);
};

const dropAfterFirstInvalid = (itemSchema, items) => {
    const invalidIndex = items.findIndex((item) => !z.validate(itemSchema, item));
    return invalidIndex < 0 ? items : items.slice(0, invalidIndex + 1);
};

/**
 * An array whose length is checked before its items, so an oversize one is refused at once.
 * `abortEarly` reports only the first invalid item: nested lists can hold a million errors.
 */
export const createListSchema = (itemSchema, { max, error, abortEarly = false }) =>
    z
        .array(z.unknown(), 'This must be a list.')
        .max(max, error)
        .transform((items) => (abortEarly ? dropAfterFirstInvalid(itemSchema, items) : items))
        .pipe(z.array(itemSchema));

export const booleanSchema = z.boolean('Choose yes or no.');

export const idSchema = z.guid("That id isn't valid.").toLowerCase();

const DAY_MESSAGE = 'Choose a real date.';
export const daySchema = z.iso.date(DAY_MESSAGE).regex(SUPPORTED_YEAR, DAY_MESSAGE);

const TIMESTAMP_MESSAGE = 'Choose a real date and time.';
export const timestampSchema = z.iso
    .datetime({ offset: true, error: TIMESTAMP_MESSAGE })
    .max(MAX_TIMESTAMP_LENGTH, TIMESTAMP_MESSAGE)
    .regex(SUPPORTED_YEAR, TIMESTAMP_MESSAGE)
    .regex(SUPPORTED_OFFSET, TIMESTAMP_MESSAGE);

const EMAIL_MESSAGE = 'Enter an email address, like sam@school.org.';
export const emailSchema = z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
    .pipe(z.email(EMAIL_MESSAGE));

/** Maps each dotted path of a ZodError to its first message. The root's path is ''. */
export const toFieldErrors = (zodError) => {
    const messages = new Map();
    for (const issue of zodError.issues) {
        const path = issue.path.join('.');
        if (!messages.has(path)) {
            messages.set(path, issue.message);
        }
    }
    return Object.fromEntries(messages);
};

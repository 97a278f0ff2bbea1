import { z } from 'zod';
import { DAYS_PER_WEEK, countDaysBetween } from './days.js';
import {
    booleanSchema,
    createListSchema,
    createTextSchema,
    daySchema,
    idSchema,
    timestampSchema,
} from './fieldSchemas.js';

export const EVENT_LIMITS = {
    titleLength: 80,
    locationLength: 80,
    notesLength: 1000,
    repeatCount: 52,
};

const REPEAT_LIMIT = {
    max: EVENT_LIMITS.repeatCount,
    error: 'An event can repeat for up to a year.',
};

const createOptionalTextSchema = (label, max) =>
    createTextSchema({ label, min: 0, max }).default('');

const eventTextSchema = z.object({
    title: createTextSchema({ label: 'Title', max: EVENT_LIMITS.titleLength }),
    location: createOptionalTextSchema('Place', EVENT_LIMITS.locationLength),
    notes: createOptionalTextSchema('Notes', EVENT_LIMITS.notesLength),
});

/** `repeatsAt` lists the later occurrences, since only the phone knows the club's time zone. */
export const newEventSchema = eventTextSchema.extend({
    startsAt: timestampSchema,
    repeatsAt: createListSchema(timestampSchema, REPEAT_LIMIT).default([]),
    requestId: idSchema.optional(),
});

/** Each of `laterEvents`, from the same series, takes this text and its own new start. */
export const eventEditSchema = eventTextSchema.extend({
    startsAt: timestampSchema,
    laterEvents: createListSchema(
        z.object({ id: idSchema, startsAt: timestampSchema }),
        REPEAT_LIMIT,
    ).default([]),
});

export const eventDeletionSchema = z.object({
    scope: z.enum(['single', 'following'], 'The scope is single or following.').default('single'),
});

/** A timestamp, or a day, which stands for `utcTime` on that day. A blank one is no bound. */
const createBoundSchema = (utcTime) =>
    z
        .union(
            [
                timestampSchema,
                daySchema.transform((day) => `${day}T${utcTime}Z`),
                z.literal('').transform(() => undefined),
            ],
            'Choose a real date, or a date and time.',
        )
        .optional();

const CURSOR_MESSAGE = "That page of events isn't valid.";

/** A cursor is '<start>_<id>' of the last event of the page before. */
const cursorSchema = z
    .string(CURSOR_MESSAGE)
    .transform((text) => text.split('_'))
    .pipe(z.tuple([timestampSchema, idSchema], CURSOR_MESSAGE))
    .transform(([timestamp, id]) => ({ timestamp, id }));

export const eventRangeSchema = z.object({
    from: createBoundSchema('00:00:00.000'),
    to: createBoundSchema('23:59:59.999'),
    after: cursorSchema.optional(),
});

export const countWeeklyRepeats = (day, lastDay) =>
    Math.floor(countDaysBetween(day, lastDay) / DAYS_PER_WEEK);

/** The editor's schema. Only the local hour and minute of `time`, a Date, are used. */
export const eventFormSchema = eventTextSchema
    .extend({
        day: daySchema,
        time: z.date(),
        isRepeating: booleanSchema,
        repeatUntil: daySchema,
        includesLaterEvents: booleanSchema,
    })
    .superRefine(({ day, isRepeating, repeatUntil }, context) => {
        const repeatCount = countWeeklyRepeats(day, repeatUntil);
        if (isRepeating && (repeatCount < 1 || repeatCount > REPEAT_LIMIT.max)) {
            const message =
                repeatCount < 1
                    ? 'Choose a date at least a week after the first event.'
                    : REPEAT_LIMIT.error;
            context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
        }
    });

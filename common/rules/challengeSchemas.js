import { z } from 'zod';
import { countDaysBetween, getWeekStart } from './days.js';
import { createNumberSchema, createTextSchema, daySchema, idSchema } from './fieldSchemas.js';
import { createNumberInputSchema } from './numberInput.js';

export const CHALLENGE_METRICS = ['sessions', 'sets', 'waterDays'];
export const MAX_CHALLENGE_TITLE_LENGTH = 60;

const GOAL_RANGE = { label: 'Goal', min: 1, max: 100_000, isInteger: true };

const challengeFieldsSchema = z.object({
    title: createTextSchema({ label: 'Title', max: MAX_CHALLENGE_TITLE_LENGTH }),
    metric: z.enum(CHALLENGE_METRICS, 'Choose sessions, sets or water days.'),
    goal: createNumberSchema(GOAL_RANGE),
    startDate: daySchema,
    endDate: daySchema,
});

const requireOrderedDates = (schema) =>
    schema.refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        error: "The last day can't be before the first day.",
    });

export const challengeSchema = requireOrderedDates(challengeFieldsSchema);

export const newChallengeSchema = requireOrderedDates(
    challengeFieldsSchema.extend({ requestId: idSchema.optional() }),
);

const isGoalReachable = ({ metric, goal, startDate, endDate }) =>
    metric !== 'waterDays' ||
    startDate > endDate ||
    goal <= countDaysBetween(startDate, endDate) + 1;

/** The editor's schema, in which `goal` is typed text. */
export const challengeFormSchema = requireOrderedDates(
    challengeFieldsSchema.extend({ goal: createNumberInputSchema(GOAL_RANGE) }),
).refine(isGoalReachable, {
    path: ['goal'],
    error: "That's more days than the challenge lasts.",
});

export const joinChallengeSchema = z.object({ today: daySchema.optional() });

export const leaderboardQuerySchema = z
    .object({
        // Overlapping weeks would reveal on which days another member trained.
        weekStart: daySchema
            .pipe(z.string().refine((day) => day === getWeekStart(day), 'A week starts on Monday.'))
            .optional(),
        challengeId: idSchema.optional(),
    })
    .refine(
        ({ weekStart, challengeId }) => Boolean(weekStart) !== Boolean(challengeId),
        'Give either weekStart or challengeId.',
    );

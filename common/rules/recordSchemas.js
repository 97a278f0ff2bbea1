import { z } from 'zod';
import {
    booleanSchema,
    createListSchema,
    createNumberSchema,
    createTextSchema,
    daySchema,
    timestampSchema,
} from './fieldSchemas.js';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'];
const MEASURES = ['weight', 'bodyweight', 'time'];
const UNIT_SYSTEMS = ['metric', 'imperial'];

/** Inclusive ranges of values, text lengths and list lengths. */
export const RECORD_LIMITS = {
    reps: { min: 1, max: 100 },
    seconds: { min: 1, max: 21600 },
    weightKg: { min: 0, max: 500 },
    defaultSets: { min: 1, max: 60 },
    grams: { min: 1, max: 2000 },
    kcal: { min: 0, max: 20000 },
    macroG: { min: 0, max: 2000 },
    portionCount: { min: 0, max: 2000 },
    ml: { min: 1, max: 2000 },
    targetMl: { min: 1, max: 20000 },
    bottleMl: { min: 1, max: 2000 },
    restSeconds: { min: 0, max: 600 },
    nameLength: { min: 1, max: 80 },
    noteLength: { min: 0, max: 1000 },
    labelLength: { min: 1, max: 80 },
    referenceLength: { min: 1, max: 100 },
    exercisesPerSession: { min: 0, max: 60 },
    setsPerExercise: { min: 0, max: 60 },
    restSecondsEntries: { min: 0, max: 2000 },
};

export const DEFAULT_PREFERENCES = {
    units: 'metric',
    bottleMl: 500,
    isRestTimerOn: true,
    restSeconds: {},
};

const createAmountSchema = (label, unit, range) => createNumberSchema({ label, unit, ...range });
const createCountSchema = (label, range) =>
    createNumberSchema({ label, isInteger: true, ...range });

const nameSchema = createTextSchema({ label: 'The name', ...RECORD_LIMITS.nameLength });
const noteSchema = createTextSchema({ label: 'The note', ...RECORD_LIMITS.noteLength });

// Catalogue ids are opaque here: a newer app may know more of them than the server does.
const referenceSchema = createTextSchema({ label: 'The id', ...RECORD_LIMITS.referenceLength });

const createExerciseListSchema = (itemSchema) => {
    const { max } = RECORD_LIMITS.exercisesPerSession;
    return createListSchema(itemSchema, {
        max,
        error: `You can have up to ${max} exercises.`,
        abortEarly: true,
    });
};

export const setSchema = z
    .object({
        reps: createCountSchema('Reps', RECORD_LIMITS.reps).optional(),
        seconds: createCountSchema('Seconds', RECORD_LIMITS.seconds).optional(),
        weightKg: createAmountSchema('Weight', 'kg', RECORD_LIMITS.weightKg).default(0),
        done: booleanSchema,
        warmUp: booleanSchema.optional(),
    })
    .refine((set) => (set.reps === undefined) !== (set.seconds === undefined), {
        path: ['reps'],
        error: 'A set needs either reps or a time.',
    });

const sessionExerciseSchema = z.object({
    exerciseId: referenceSchema,
    note: noteSchema.optional(),
    sets: createListSchema(setSchema, {
        max: RECORD_LIMITS.setsPerExercise.max,
        error: `An exercise can have up to ${RECORD_LIMITS.setsPerExercise.max} sets.`,
        abortEarly: true,
    }),
});

// endedAt isn't compared with startedAt: a clock corrected mid-session must not cost the session.
const sessionSchema = z.object({
    date: daySchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    state: z.literal('finished', 'Only a finished session can be saved.'),
    name: createTextSchema({ label: 'The name', ...RECORD_LIMITS.nameLength, min: 0 }).optional(),
    note: noteSchema.optional(),
    routineId: referenceSchema.optional(),
    exercises: createExerciseListSchema(sessionExerciseSchema),
});

const routineSchema = z.object({
    name: nameSchema,
    items: createExerciseListSchema(
        z.object({
            exerciseId: referenceSchema,
            defaultSets: createCountSchema('Sets', RECORD_LIMITS.defaultSets),
        }),
    ),
});

const exerciseSchema = z.object({
    name: nameSchema,
    muscleGroup: createTextSchema({ label: 'The muscle group', ...RECORD_LIMITS.labelLength }),
    equipment: createTextSchema({ label: 'The equipment', ...RECORD_LIMITS.labelLength }),
    measure: z.enum(MEASURES, 'Choose how this exercise is measured.'),
    archived: booleanSchema.default(false),
});

const foodEntrySchema = z.object({
    date: daySchema,
    meal: z.enum(MEALS, 'Choose a meal.'),
    foodId: referenceSchema,
    grams: createAmountSchema('The amount', 'g', RECORD_LIMITS.grams),
    kcal: createAmountSchema('Energy', 'kcal', RECORD_LIMITS.kcal),
    proteinG: createAmountSchema('Protein', 'g', RECORD_LIMITS.macroG),
    carbsG: createAmountSchema('Carbs', 'g', RECORD_LIMITS.macroG),
    fatG: createAmountSchema('Fat', 'g', RECORD_LIMITS.macroG),
    portion: z
        .object({
            label: createTextSchema({ label: 'The portion', ...RECORD_LIMITS.labelLength }),
            count: createNumberSchema({ label: 'Portions', ...RECORD_LIMITS.portionCount }),
        })
        .optional(),
});

const drinkSchema = z.object({
    date: daySchema,
    loggedAt: timestampSchema,
    ml: createAmountSchema('A drink', 'ml', RECORD_LIMITS.ml),
    targetMl: createAmountSchema('The water target', 'ml', RECORD_LIMITS.targetMl),
});

const restSecondsSchema = z
    .unknown()
    .refine(
        (entries) => Object.keys(entries ?? {}).length <= RECORD_LIMITS.restSecondsEntries.max,
        `You can save up to ${RECORD_LIMITS.restSecondsEntries.max} rest times.`,
    )
    .pipe(
        z.record(referenceSchema, createCountSchema('Rest in seconds', RECORD_LIMITS.restSeconds)),
    );

const preferencesSchema = z.object({
    units: z.enum(UNIT_SYSTEMS, 'Choose metric or imperial.').default(DEFAULT_PREFERENCES.units),
    bottleMl: createAmountSchema('Your bottle size', 'ml', RECORD_LIMITS.bottleMl).default(
        DEFAULT_PREFERENCES.bottleMl,
    ),
    isRestTimerOn: booleanSchema.default(DEFAULT_PREFERENCES.isRestTimerOn),
    restSeconds: restSecondsSchema.default(DEFAULT_PREFERENCES.restSeconds),
});

/** The schema of each record type's `data`. */
export const recordSchemas = {
    session: sessionSchema,
    routine: routineSchema,
    exercise: exerciseSchema,
    foodEntry: foodEntrySchema,
    drink: drinkSchema,
    preferences: preferencesSchema,
};

export const RECORD_TYPES = Object.keys(recordSchemas);

import { randomUUID } from 'node:crypto';

const DEFAULT_DAY = '2027-01-07';
const EXERCISE_IDS = [
    'bench-press',
    'squat',
    'deadlift',
    'overhead-press',
    'leg-press',
    'lat-pulldown',
];

export const createChange = (type, data) => ({
    type,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    data,
});

/** By default, 6 exercises of 4 ticked sets. */
export const createSessionChange = ({ date = DEFAULT_DAY, ...fields } = {}) =>
    createChange('session', {
        date,
        startedAt: `${date}T15:00:00.000Z`,
        endedAt: `${date}T16:00:00.000Z`,
        state: 'finished',
        exercises: EXERCISE_IDS.map((exerciseId) => ({
            exerciseId,
            sets: [10, 10, 8, 8].map((reps) => ({ reps, weightKg: 60, done: true })),
        })),
        ...fields,
    });

export const createDrinkChange = ({ date = DEFAULT_DAY, ...fields } = {}) =>
    createChange('drink', {
        date,
        loggedAt: `${date}T12:00:00.000Z`,
        ml: 250,
        targetMl: 2100,
        ...fields,
    });

/** The same record with `fields` changed, stamped `offsetMs` after `change`. */
export const toEdit = (change, fields, offsetMs = 1) => ({
    ...change,
    updatedAt: new Date(Date.parse(change.updatedAt) + offsetMs).toISOString(),
    data: { ...change.data, ...fields },
});

export const toDeletion = (change, offsetMs = 1) => ({
    ...toEdit(change, {}, offsetMs),
    deleted: true,
    data: null,
});

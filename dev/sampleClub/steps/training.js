import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addDays, toDay } from '../../../common/rules/days.js';

const HISTORY_DAY_COUNT = 84;
const SET_COUNT = 3;

// Each item is the first session's set, and how much it grows at each step of progress.
const ROUTINES = [
    {
        name: 'Push day',
        items: [
            { exerciseId: 'bench-press', set: { weightKg: 40, reps: 10 }, step: { weightKg: 2.5 } },
            {
                exerciseId: 'dumbbell-shoulder-press',
                set: { weightKg: 8, reps: 10 },
                step: { weightKg: 1 },
            },
            { exerciseId: 'plank', set: { seconds: 30 }, step: { seconds: 5 } },
        ],
    },
    {
        name: 'Legs',
        items: [
            { exerciseId: 'squat', set: { weightKg: 40, reps: 8 }, step: { weightKg: 5 } },
            {
                exerciseId: 'romanian-deadlift',
                set: { weightKg: 35, reps: 10 },
                step: { weightKg: 2.5 },
            },
            { exerciseId: 'calf-raise', set: { reps: 15 }, step: { reps: 1 } },
        ],
    },
    {
        name: 'At home',
        items: [
            { exerciseId: 'push-up', set: { reps: 8 }, step: { reps: 2 } },
            { exerciseId: 'lunge', set: { reps: 12 }, step: { reps: 1 } },
        ],
    },
];

const createChange = (type, data) => ({
    type,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    data,
});

const createExercise = ({ exerciseId, set, step }, stepCount) => {
    const [[field, increment]] = Object.entries(step);
    const progressedSet = { ...set, [field]: set[field] + increment * stepCount, done: true };
    return { exerciseId, sets: Array(SET_COUNT).fill(progressedSet) };
};

const createSessionChange = (date, sessionIndex) => {
    const { name, items } = ROUTINES[sessionIndex % ROUTINES.length];
    const stepCount = Math.floor(sessionIndex / 7);
    return createChange('session', {
        date,
        name,
        state: 'finished',
        startedAt: new Date(`${date}T15:45`).toISOString(),
        endedAt: new Date(`${date}T16:${20 + (sessionIndex % 20)}`).toISOString(),
        exercises: items.map((item) => createExercise(item, stepCount)),
    });
};

/** Saves the routines, and a session every `intervalDays` up to yesterday. */
export const logSampleTraining = (api, intervalDays) => {
    const days = range(1, HISTORY_DAY_COUNT, intervalDays).map((offset) =>
        addDays(toDay(Date.now()), -offset),
    );
    const routineChanges = ROUTINES.map(({ name, items }) =>
        createChange('routine', {
            name,
            items: items.map(({ exerciseId }) => ({ exerciseId, defaultSets: SET_COUNT })),
        }),
    );
    return api.post('/sync', {
        changes: [...routineChanges, ...days.reverse().map(createSessionChange)],
    });
};

export const seedTraining = async ({ getAllMembers }) => {
    const members = await getAllMembers();
    await Promise.all(members.map(({ api }, index) => logSampleTraining(api, 2 + (index % 3))));
};

const createItems = (setCountsByExerciseId) =>
    Object.entries(setCountsByExerciseId).map(([exerciseId, defaultSets]) => ({
        exerciseId,
        defaultSets,
    }));

/** Offered until a member has a routine of their own. Nothing in them needs a spotter. */
export const STARTER_ROUTINES = [
    {
        name: 'No equipment',
        items: createItems({
            'bodyweight-squat': 3,
            'push-up': 3,
            lunge: 2,
            'glute-bridge': 2,
            plank: 2,
        }),
    },
    {
        name: 'First dumbbells',
        items: createItems({
            'goblet-squat': 3,
            'dumbbell-row': 3,
            'dumbbell-floor-press': 2,
            'dumbbell-romanian-deadlift': 2,
            'side-plank': 2,
        }),
    },
    {
        name: 'Gym machines',
        items: createItems({
            'rowing-machine': 1,
            'leg-press': 3,
            'lat-pulldown': 3,
            'machine-chest-press': 3,
            'seated-leg-curl': 2,
        }),
    },
];

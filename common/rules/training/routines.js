/** The routine that repeats a session's exercises and numbers of sets. */
export const toRoutine = (session, name = session.name) => ({
    name,
    items: session.exercises.map(({ exerciseId, sets }) => ({
        exerciseId,
        defaultSets: Math.max(sets.length, 1),
    })),
});

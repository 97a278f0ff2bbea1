// Differences below this are floating-point noise, as between 60 × (1 + 10/30) and 75 × (1 + 2/30).
const TIE_TOLERANCE = 1e-6;

/** The Epley estimate. */
export const estimateOneRepMax = ({ weightKg, reps }) => (weightKg * (30 + reps)) / 30;

// A score of 0 means that the set has no record of that kind.
const SCORERS_BY_KIND = {
    weight: (set) => set.weightKg,
    oneRepMax: (set) => (set.reps ? estimateOneRepMax(set) : 0),
    reps: (set) => (set.weightKg === 0 ? (set.reps ?? 0) : 0),
    time: (set) => set.seconds ?? 0,
};

export const RECORD_KINDS = Object.keys(SCORERS_BY_KIND);

export const scoreSet = (set, kind) => (set.done ? SCORERS_BY_KIND[kind](set) : 0);

export const isBetterScore = (score, bestScore) => score > bestScore + TIE_TOLERANCE;

/** The first of `sets` with the highest score of `kind`, or undefined if none scores. */
export const findBestSet = (sets, kind) => {
    let bestSet;
    let bestScore = 0;
    for (const set of sets) {
        const score = scoreSet(set, kind);
        if (isBetterScore(score, bestScore)) {
            bestSet = set;
            bestScore = score;
        }
    }
    return bestSet;
};

/** Oldest first. Sessions that started together are ordered by id, the same on every device. */
export const sortSessions = (sessions) =>
    sessions
        .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
        .sort((a, b) => a.startMs - b.startMs || (a.session.id < b.session.id ? -1 : 1))
        .map(({ session }) => session);

/** Maps each exercise id to its sets. An exercise can appear in a session more than once. */
export const groupSetsByExercise = (session) => {
    const setsByExerciseId = new Map();
    for (const { exerciseId, sets } of session.exercises) {
        setsByExerciseId.set(exerciseId, setsByExerciseId.get(exerciseId)?.concat(sets) ?? sets);
    }
    return setsByExerciseId;
};

/**
 * Derives every personal record from finished sessions, given in `sortSessions` order. A record is
 * `{ exerciseId, kind, value, previousValue, set, sessionId, date, achievedAt }`. Returns:
 * - `bestsByExerciseId`: a Map to the standing records, as `{ [kind]: record }`;
 * - `recordsBySessionId`: a Map to the records that the session set at the time.
 * To continue from earlier sessions, pass their `bestsByExerciseId`, which is updated in place.
 */
export const derivePersonalRecords = (sortedSessions, bestsByExerciseId = new Map()) => {
    const recordsBySessionId = new Map();
    for (const session of sortedSessions) {
        const newRecords = [];
        for (const [exerciseId, sets] of groupSetsByExercise(session)) {
            const bests = bestsByExerciseId.get(exerciseId) ?? {};
            for (const kind of RECORD_KINDS) {
                const set = findBestSet(sets, kind);
                const previousValue = bests[kind]?.value;
                if (set && isBetterScore(scoreSet(set, kind), previousValue ?? 0)) {
                    bests[kind] = {
                        exerciseId,
                        kind,
                        value: scoreSet(set, kind),
                        previousValue,
                        set,
                        sessionId: session.id,
                        date: session.date,
                        achievedAt: session.endedAt,
                    };
                    bestsByExerciseId.set(exerciseId, bests);
                    newRecords.push(bests[kind]);
                }
            }
        }
        recordsBySessionId.set(session.id, newRecords);
    }
    return { bestsByExerciseId, recordsBySessionId };
};

import {
    RECORD_KINDS,
    findBestSet,
    groupSetsByExercise,
    isBetterScore,
    scoreSet,
} from '../personalRecords.js';

const RECORD_KINDS_BY_MEASURE = {
    weight: ['weight', 'oneRepMax'],
    bodyweight: ['reps', 'weight'],
    time: ['time', 'weight'],
};

/** Maps each exercise id to `{ session, sets }` entries of its ticked sets, oldest first. */
export const indexExerciseHistory = (sortedSessions) => {
    const entriesByExerciseId = new Map();
    for (const session of sortedSessions) {
        for (const [exerciseId, allSets] of groupSetsByExercise(session)) {
            const sets = allSets.filter((set) => set.done);
            if (sets.length > 0) {
                const entries = entriesByExerciseId.get(exerciseId) ?? [];
                entries.push({ session, sets });
                entriesByExerciseId.set(exerciseId, entries);
            }
        }
    }
    return entriesByExerciseId;
};

/** The kinds in `bests` that suit the measure. A lift only ever done unloaded shows its reps. */
export const listShownRecordKinds = (measure, bests = {}) => {
    const hasRecord = (kind) => kind in bests;
    const suitedKinds = RECORD_KINDS_BY_MEASURE[measure].filter(hasRecord);
    return suitedKinds.length > 0 ? suitedKinds : RECORD_KINDS.filter(hasRecord);
};

/** For each of `sets`, whether it beats both a standing record and the sets before it. */
export const flagRecordSets = (sets, measure, bests) => {
    const kinds = listShownRecordKinds(measure, bests);
    const bestScores = Object.fromEntries(kinds.map((kind) => [kind, bests[kind].value]));
    return sets.map((set) => {
        const beatenKinds = kinds.filter((kind) =>
            isBetterScore(scoreSet(set, kind), bestScores[kind]),
        );
        for (const kind of beatenKinds) {
            bestScores[kind] = scoreSet(set, kind);
        }
        return beatenKinds.length > 0;
    });
};

/** `{ date, value }` with each day's best score of `kind`, oldest first. */
export const listProgressPoints = (entries, kind) => {
    const valuesByDate = new Map();
    for (const { session, sets } of entries) {
        const bestSet = findBestSet(sets, kind);
        if (bestSet) {
            const value = Math.max(scoreSet(bestSet, kind), valuesByDate.get(session.date) ?? 0);
            valuesByDate.set(session.date, value);
        }
    }
    return [...valuesByDate].map(([date, value]) => ({ date, value }));
};

import { sumBy } from 'es-toolkit';
import { DAYS_PER_WEEK, addDays, getWeekStart, listDays } from '../days.js';

const listDoneSets = (exercises) => exercises.flatMap(({ sets }) => sets.filter((set) => set.done));

/** Warm-ups and working sets are numbered separately, each from 1. */
export const getSetNumber = (sets, index) =>
    sets.slice(0, index + 1).filter((set) => Boolean(set.warmUp) === Boolean(sets[index].warmUp))
        .length;

/** The inverse of `getSetNumber`: the warm-up or working set numbered `setNumber`, if any. */
export const findSetByNumber = (sets, { warmUp, setNumber }) =>
    sets.filter((set) => Boolean(set.warmUp) === Boolean(warmUp))[setNumber - 1];

export const getDurationMinutes = ({ startedAt, endedAt }) =>
    Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));

/** Totals over the ticked sets of a finished session. */
export const summarizeSession = (session) => {
    const doneSets = listDoneSets(session.exercises);
    return {
        durationMinutes: getDurationMinutes(session),
        setCount: doneSets.length,
        repCount: sumBy(doneSets, (set) => set.reps ?? 0),
        volumeKg: sumBy(doneSets, (set) => set.weightKg * (set.reps ?? 0)),
    };
};

/** `{ muscleGroup, setCount }` for the ticked sets, largest first. */
export const countSetsByMuscleGroup = (session, getExercise) => {
    const setCounts = new Map();
    for (const exercise of session.exercises) {
        const { muscleGroup } = getExercise(exercise.exerciseId);
        setCounts.set(
            muscleGroup,
            (setCounts.get(muscleGroup) ?? 0) + listDoneSets([exercise]).length,
        );
    }
    return [...setCounts]
        .map(([muscleGroup, setCount]) => ({ muscleGroup, setCount }))
        .filter(({ setCount }) => setCount > 0)
        .sort((a, b) => b.setCount - a.setCount);
};

const countConsecutiveWeeksBefore = (sessionDays, weekStart) => {
    let weekCount = 0;
    let coveredFromDay = weekStart;
    for (const day of [...sessionDays].sort().reverse()) {
        if (day < coveredFromDay) {
            coveredFromDay = addDays(coveredFromDay, -DAYS_PER_WEEK);
            if (day < coveredFromDay) {
                break;
            }
            weekCount += 1;
        }
    }
    return weekCount;
};

/** This Monday to Sunday. A week with no session yet does not end the streak until it is over. */
export const summarizeWeek = (sessions, today) => {
    const sessionDays = sessions.map((session) => session.date);
    const weekDays = listDays(getWeekStart(today), DAYS_PER_WEEK);
    const trainedDays = sessionDays.filter((day) => weekDays.includes(day));
    return {
        days: weekDays.map((day) => ({ day, hasSession: trainedDays.includes(day) })),
        sessionCount: trainedDays.length,
        streakWeekCount:
            countConsecutiveWeeksBefore(sessionDays, weekDays[0]) +
            (trainedDays.length > 0 ? 1 : 0),
    };
};

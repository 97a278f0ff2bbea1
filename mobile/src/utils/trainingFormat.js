import { countSetsByMuscleGroup } from '../../../common/rules/training/sessionStats.js';
import { formatDuration } from '../../../common/rules/training/setInput.js';
import { formatCount, formatInputValue, formatQuantity } from './numberFormat.js';

export const RECORD_LABELS = {
    weight: 'Best weight',
    oneRepMax: 'Estimated 1RM',
    reps: 'Most reps',
    time: 'Longest time',
};

const FORMATTERS_BY_RECORD_KIND = {
    weight: (value, weightUnit) => formatQuantity(value, weightUnit),
    oneRepMax: (value, weightUnit) => formatQuantity(value, weightUnit, 1),
    reps: (value) => formatCount(value, 'rep'),
    time: formatDuration,
};

export const formatRecordValue = (kind, value, weightUnit) =>
    FORMATTERS_BY_RECORD_KIND[kind](value, weightUnit);

/** "60 kg × 10", "12 reps", "0:45" or "10 kg × 0:45". */
export const formatSet = ({ weightKg, reps, seconds }, weightUnit) => {
    const time = seconds && formatDuration(seconds);
    return weightKg > 0
        ? `${formatQuantity(weightKg, weightUnit)} × ${time ?? reps}`
        : (time ?? formatCount(reps, 'rep'));
};

/** `formatSet` without the unit, for a column whose heading gives it. */
export const formatCompactSet = (set, weightUnit) =>
    set.weightKg > 0
        ? `${formatInputValue(set.weightKg, weightUnit)} × ${set.reps ?? formatDuration(set.seconds)}`
        : formatSet(set, weightUnit);

/** "48 min" or "1 h 5 min". */
export const formatMinutes = (minuteCount) =>
    minuteCount < 60
        ? `${minuteCount} min`
        : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;

export const describeExercise = ({ muscleGroup, equipment }) => `${muscleGroup} · ${equipment}`;

/** The session's name or, without one, its two main muscle groups. */
export const getSessionTitle = (session, getExercise) => {
    if (session.name) {
        return session.name;
    }
    const [first, second] = countSetsByMuscleGroup(session, getExercise).map(
        (row) => row.muscleGroup,
    );
    return second ? `${first} and ${second.toLowerCase()}` : `${first ?? 'Training'} session`;
};

import { RECORD_LIMITS, recordSchemas } from '../recordSchemas.js';
import { formatDuration } from './setInput.js';

// A draft is a session being edited. It keeps what was typed, valid or not. Its exercises are
// `{ key, exerciseId, isTimed, note, sets }` and its sets are
// `{ key, weightKg, weightText, amount, amountText, done, warmUp }`, where:
// - `amount` is reps or seconds, and `weightKg` and `amount` are null while their text is invalid;
// - `weightText` is absent until typed, so that an untouched weight is never rounded.

const STALE_SESSION_MS = 2 * 60 * 60 * 1000;

export const BLANK_DRAFT_SET = { weightKg: 0, amount: null, amountText: '', done: false };

export const isValidSet = (draftSet) => draftSet.weightKg !== null && draftSet.amount !== null;

/** A ticked set stops counting as ticked while it is edited to an invalid value. */
export const isTickedSet = (draftSet) => draftSet.done && isValidSet(draftSet);

export const listDraftSets = (draft) => draft.exercises.flatMap((exercise) => exercise.sets);

export const toDraftSet = ({ weightKg, reps, seconds, done, warmUp }) => ({
    weightKg,
    amount: seconds ?? reps,
    amountText: seconds ? formatDuration(seconds) : String(reps),
    done,
    warmUp,
});

export const toSet = (draftSet, isTimed) => ({
    [isTimed ? 'seconds' : 'reps']: draftSet.amount,
    weightKg: draftSet.weightKg,
    done: isTickedSet(draftSet),
    ...(draftSet.warmUp && { warmUp: true }),
});

/** `setCount` unticked sets, prefilled from `previousSets`. Extra ones repeat the last of those. */
export const prefillSets = (previousSets, setCount) =>
    Array.from({ length: Math.min(setCount, RECORD_LIMITS.setsPerExercise.max) }, (_, index) => {
        const previousSet = previousSets[index] ?? previousSets.at(-1);
        return previousSet ? toDraftSet({ ...previousSet, done: false }) : BLANK_DRAFT_SET;
    });

export const toDraftExercise = ({ exerciseId, note, sets }, measure) => ({
    exerciseId,
    isTimed: sets.length > 0 ? sets[0].seconds !== undefined : measure === 'time',
    note,
    sets: sets.map(toDraftSet),
});

const trimOptionalText = (text) => text?.trim() || undefined;

/** The draft's fields of a session record. Invalid rows, and exercises left empty, are dropped. */
export const toSessionFields = ({ date, startedAt, name, note, routineId, exercises }) => ({
    date,
    startedAt,
    name: trimOptionalText(name),
    note: trimOptionalText(note),
    routineId,
    exercises: exercises
        .map((exercise) => ({
            exerciseId: exercise.exerciseId,
            note: trimOptionalText(exercise.note),
            sets: exercise.sets.filter(isValidSet).map((set) => toSet(set, exercise.isTimed)),
        }))
        .filter((exercise) => exercise.sets.length > 0 || exercise.note),
});

const sessionFieldsSchema = recordSchemas.session.omit({ endedAt: true, state: true });

/** Why the draft cannot be saved, such as a note that is too long; undefined if it can be. */
export const findDraftError = (draft) =>
    sessionFieldsSchema.safeParse(toSessionFields(draft)).error?.issues[0].message;

/** True when the last tick is so old that the member probably forgot to finish. */
export const isStaleSession = ({ lastTickAt }, nowMs) =>
    Boolean(lastTickAt) && nowMs - Date.parse(lastTickAt) >= STALE_SESSION_MS;

import { mapValues, omit, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { isBetterResult } from '../lessons.js';
import { EXPORT_FORMAT, EXPORT_VERSION } from './document.js';

// The rows come from this product's server, and checking each would double a large export's cost.
const listSchema = z.custom(Array.isArray);
const objectSchema = z.looseObject({});

const documentSchema = z.looseObject({
    format: z.literal(EXPORT_FORMAT),
    version: z.literal(EXPORT_VERSION),
    exportedAt: z.string(),
    complete: z.literal(true),
    missing: listSchema,
    user: objectSchema,
    targets: objectSchema.nullable(),
    preferences: objectSchema,
    club: objectSchema.nullable(),
    activeSession: z.null(),
    sessions: listSchema,
    routines: listSchema,
    customExercises: listSchema,
    personalRecords: listSchema,
    foodEntries: listSchema,
    waterLogs: listSchema,
});

/** The ExportData of the server's document, or null unless it is a complete one of this version. */
export const parseServerDocument = (document) => {
    if (!documentSchema.safeParse(document).success) {
        return null;
    }
    const { exportedAt, missing, user, targets, club } = document;
    return {
        exportedAt,
        missing,
        user,
        targets,
        club,
        records: {
            session: document.sessions,
            routine: document.routines,
            exercise: document.customExercises,
            foodEntry: document.foodEntries,
            drink: document.waterLogs.flatMap(({ date, drinks }) =>
                drinks.map((drink) => ({ date, ...drink })),
            ),
            preferences: [{ id: user.id, ...document.preferences }],
        },
        // This keeps any list that a newer server adds.
        clubRecords: omit(document, Object.keys(documentSchema.shape)),
    };
};

// Default preferences were never saved, so they have no stamp.
const getStampMs = (record) => (record?.updatedAt ? Date.parse(record.updatedAt) : -Infinity);

/**
 * Applies the phone's `{ type, record }` entries to `records`, keyed by type, as a sync would:
 * a deletion always wins, and otherwise the later stamp does.
 */
export const mergeEntries = (records, entries) =>
    mapValues(records, (serverRecords, type) => {
        const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
        for (const { record } of entries.filter((entry) => entry.type === type)) {
            if (record.deleted) {
                recordsById.delete(record.id);
            } else if (getStampMs(record) > getStampMs(recordsById.get(record.id))) {
                recordsById.set(record.id, record);
            }
        }
        return [...recordsById.values()];
    });

/** Adds unsent quiz `attempts` as the server would: the best score and the first completion stay. */
export const mergeQuizAttempts = (lessonProgress, attempts) => {
    const rowsByLessonId = new Map(lessonProgress.map((row) => [row.lessonId, row]));
    for (const attempt of attempts) {
        const savedRow = rowsByLessonId.get(attempt.lessonId) ?? attempt;
        const bestRow = isBetterResult(attempt, savedRow) ? attempt : savedRow;
        rowsByLessonId.set(attempt.lessonId, {
            ...pick(bestRow, ['lessonId', 'lessonTitle', 'score', 'total']),
            completedAt: [savedRow.completedAt, attempt.completedAt].sort()[0],
        });
    }
    return sortBy([...rowsByLessonId.values()], ['completedAt', 'lessonId']);
};

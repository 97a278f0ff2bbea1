import { omit, pick } from 'es-toolkit';
import { derivePersonalRecords } from '../personalRecords.js';
import { DEFAULT_PREFERENCES } from '../recordSchemas.js';
import {
    createExerciseNamer,
    sortByUpdateTime,
    toFoodEntryRows,
    toPersonalRecordRows,
    toRecordRow,
    toRoutineRows,
    toSessionRows,
    toWaterLogRows,
} from './rows.js';

export const EXPORT_FORMAT = 'chalkbell-export';
export const EXPORT_VERSION = 1;

/** The document's lists that only the server holds in full. */
export const CLUB_RECORD_LISTS = [
    'posts',
    'comments',
    'reactions',
    'reports',
    'resolvedReports',
    'foundedClubs',
    'challengeEntries',
    'lessonProgress',
];

/** The field that holds the member's id in each row of these lists. */
const OWNER_FIELDS_BY_LIST = {
    sessions: 'userId',
    routines: 'userId',
    personalRecords: 'userId',
    foodEntries: 'userId',
    posts: 'authorId',
    comments: 'authorId',
    reactions: 'userId',
    reports: 'reporterId',
    challengeEntries: 'userId',
    lessonProgress: 'userId',
};

/**
 * @typedef {object} ExportData
 * @property {string} exportedAt
 * @property {string[]} missing Sentences that say what the data lacks. Empty if it is complete.
 * @property {object} user
 * @property {object | null} targets
 * @property {object | null} club
 * @property {object | null} [activeSession]
 * @property {Record<string, object[]>} records Live records by type. Dated types are read in batches.
 * @property {Record<string, object[]>} clubRecords The rows of each of CLUB_RECORD_LISTS.
 */

/** `table` names the content of a CSV file. Without it, the name is the JSON file's. */
export const getExportFileName = (day, table) =>
    table ? `chalkbell-${table}-${day}.csv` : `chalkbell-${day}.json`;

const formatHeader = (data, addExerciseName) => {
    const { exportedAt, missing, user, targets, club, activeSession, records } = data;
    const header = {
        format: EXPORT_FORMAT,
        version: EXPORT_VERSION,
        exportedAt,
        complete: missing.length === 0,
        missing,
        user,
        targets,
        preferences: omit(records.preferences[0] ?? DEFAULT_PREFERENCES, ['id']),
        // A club also has an invite code and its founder's id, which are not the member's.
        club: club && pick(club, ['id', 'name', 'joinedAt']),
        activeSession: activeSession ? toSessionRows([activeSession], addExerciseName)[0] : null,
    };
    // The object stays open for the lists.
    return JSON.stringify(header, null, 2).slice(0, -'\n}'.length);
};

/** Formats one top-level list with a row per line, over any number of calls to `formatRows`. */
const createListFormatter = (name, userId) => {
    const ownerField = OWNER_FIELDS_BY_LIST[name];
    const addOwner = (row) => (ownerField ? { ...row, [ownerField]: userId } : row);
    let rowCount = 0;
    const formatRow = (row) => {
        rowCount += 1;
        return `${rowCount > 1 ? ',' : ''}\n    ${JSON.stringify(addOwner(row))}`;
    };
    return {
        formatStart: () => `,\n  ${JSON.stringify(name)}: [`,
        formatRows: (rows) => rows.map(formatRow).join(''),
        formatEnd: () => (rowCount > 0 ? '\n  ]' : ']'),
    };
};

function* generateBatchedList(formatter, recordType, toRows) {
    yield { text: formatter.formatStart() };
    yield { recordType, formatBatch: (records) => formatter.formatRows(toRows(records)) };
    yield { text: formatter.formatEnd() };
}

/**
 * The JSON document, in parts, so that neither the server nor the phone holds all of its text.
 * A part is `{ text }` or `{ recordType, formatBatch }`. For the second kind, the caller must pass
 * every record of that type to `formatBatch`, in batches of whole days, oldest first, before it
 * takes the next part.
 *
 * @param {ExportData} data
 */
export function* generateDocumentParts(data) {
    const { records, clubRecords } = data;
    const addExerciseName = createExerciseNamer(records.exercise);
    const bestsByExerciseId = new Map();
    const createFormatter = (name) => createListFormatter(name, data.user.id);
    const formatList = (name, rows) => {
        const formatter = createFormatter(name);
        return formatter.formatStart() + formatter.formatRows(rows) + formatter.formatEnd();
    };

    yield { text: formatHeader(data, addExerciseName) };
    yield* generateBatchedList(createFormatter('sessions'), 'session', (sessions) => {
        const rows = toSessionRows(sessions, addExerciseName);
        derivePersonalRecords(rows, bestsByExerciseId);
        return rows;
    });
    yield {
        text: [
            formatList('routines', toRoutineRows(records.routine, addExerciseName)),
            formatList('customExercises', sortByUpdateTime(records.exercise).map(toRecordRow)),
            formatList('personalRecords', toPersonalRecordRows(bestsByExerciseId, addExerciseName)),
        ].join(''),
    };
    yield* generateBatchedList(createFormatter('foodEntries'), 'foodEntry', toFoodEntryRows);
    yield* generateBatchedList(createFormatter('waterLogs'), 'drink', toWaterLogRows);

    for (const [name, rows] of Object.entries(clubRecords)) {
        yield { text: formatList(name, rows) };
    }
    yield { text: '\n}\n' };
}

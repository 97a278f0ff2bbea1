import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pick, range } from 'es-toolkit';
import { addDays } from '../../common/rules/days.js';
import { DAYS_PER_BATCH, generateChunks } from '../../common/rules/export/batches.js';
import { generateDocumentParts } from '../../common/rules/export/document.js';
import {
    mergeEntries,
    mergeQuizAttempts,
    parseServerDocument,
} from '../../common/rules/export/merge.js';
import { toEntry } from '../../mobile/src/store/logs/merge.js';
import { generateHistory } from '../bench/history.js';
import { createExportData } from '../support/exportData.js';
import {
    createChange,
    createDrinkChange,
    createSessionChange,
    toDeletion,
    toEdit,
} from '../support/syncChanges.js';

const listChunks = (data) => [...generateChunks(generateDocumentParts(data), data.records)];
const buildDocument = (data) => JSON.parse(listChunks(data).join(''));
const exportChanges = (changes, fields) => buildDocument(createExportData(changes, fields));

const mergeIntoDocument = (serverDocument, queuedChanges) => {
    const data = parseServerDocument(serverDocument);
    return buildDocument({
        ...data,
        records: mergeEntries(data.records, queuedChanges.map(toEntry)),
    });
};

const createExercises = (set, exerciseId = 'bench-press') => [
    { exerciseId, sets: [{ weightKg: 0, done: true, ...set }] },
];
const createBenchSession = (date, weightKg) =>
    createSessionChange({ date, exercises: createExercises({ reps: 10, weightKg }) });

describe('the export document', () => {
    it('is incomplete when something is missing', () => {
        assert.equal(exportChanges([], { missing: ['Comments.'] }).complete, false);
    });

    it("omits the club's invite code and founder", () => {
        const club = {
            id: 'club-id',
            name: 'Lifters',
            inviteCode: 'ABCD2345',
            createdBy: 'founder',
        };
        assert.deepEqual(exportChanges([], { club }).club, { id: 'club-id', name: 'Lifters' });
    });

    it('keeps any text exactly', () => {
        const note = 'Zoë 💪 "quoted" \\ \n  ]\n}\u2028';
        assert.equal(exportChanges([createSessionChange({ note })]).sessions[0].note, note);
    });

    it('gives a null name for an unknown exercise', () => {
        const session = createSessionChange({
            exercises: createExercises({ reps: 5 }, 'newer-id'),
        });
        assert.equal(exportChanges([session]).sessions[0].exercises[0].exerciseName, null);
    });

    it("sums a day's drinks, in order, under the newest one's target", () => {
        const { waterLogs } = exportChanges([
            createDrinkChange({ ml: 330, targetMl: 2200, loggedAt: '2027-01-07T09:00:00-08:00' }),
            createDrinkChange({ ml: 250, targetMl: 2100, loggedAt: '2027-01-07T12:00:00Z' }),
        ]);
        assert.deepEqual(
            waterLogs.map((day) => ({ ...day, drinks: day.drinks.map(({ ml }) => ml) })),
            [{ date: '2027-01-07', ml: 580, targetMl: 2200, drinks: [250, 330] }],
        );
    });

    it('gives a timed exercise its longest time and no weight record', () => {
        const session = createSessionChange({
            exercises: createExercises({ seconds: 120 }, 'plank'),
        });
        const [record] = exportChanges([session]).personalRecords;
        assert.deepEqual(
            [record.longestSeconds, record.bestWeightKg, record.best1RM],
            [120, null, null],
        );
    });

    it('leaves a record with its first session when a later batch ties it', () => {
        const sessions = range(DAYS_PER_BATCH + 1).map((offset) =>
            createBenchSession(addDays('2025-01-01', offset), 60),
        );
        assert.equal(
            exportChanges(sessions.toReversed()).personalRecords[0].sessionId,
            sessions[0].id,
        );
    });

    it('takes no personal record from the active session', () => {
        const activeSession = { ...createBenchSession('2027-01-08', 60).data, state: 'active' };
        assert.deepEqual(exportChanges([], { activeSession }).personalRecords, []);
    });

    it('yields a long history in chunks of under 1 MB', () => {
        const chunks = listChunks(createExportData(generateHistory()));
        assert.ok(chunks.every((chunk) => chunk.length < 1_000_000));
        assert.equal(JSON.parse(chunks.join('')).foodEntries.length, 8000);
    });
});

describe("merging the phone's queue into the server's document", () => {
    const monday = createBenchSession('2027-01-04', 60);
    const tuesday = createBenchSession('2027-01-05', 400);
    const serverDocument = exportChanges([monday, tuesday]);
    const getBenchRecord = ({ personalRecords }) =>
        pick(personalRecords[0], ['bestWeightKg', 'best1RM', 'sessionId']);
    const mondayRecord = { bestWeightKg: 60, best1RM: 80, sessionId: monday.id };

    it('puts a new session in date order', () => {
        const sunday = createBenchSession('2027-01-03', 50);
        const { sessions } = mergeIntoDocument(serverDocument, [sunday]);
        assert.deepEqual(
            sessions.map(({ id }) => id),
            [sunday.id, monday.id, tuesday.id],
        );
    });

    it('lists a session once when it is both stored and queued', () => {
        assert.deepEqual(mergeIntoDocument(serverDocument, [monday]), serverDocument);
    });

    it('recomputes personal records after a queued edit', () => {
        const edit = toEdit(tuesday, { exercises: createExercises({ reps: 10, weightKg: 40 }) });
        assert.deepEqual(getBenchRecord(mergeIntoDocument(serverDocument, [edit])), mondayRecord);
    });

    it('recomputes personal records after a queued deletion, whatever its stamp', () => {
        const document = mergeIntoDocument(serverDocument, [toDeletion(tuesday, -1000)]);
        assert.deepEqual(getBenchRecord(document), mondayRecord);
    });

    it("keeps the server's version over an older queued edit", () => {
        assert.deepEqual(
            mergeIntoDocument(serverDocument, [toEdit(monday, { name: 'Old' }, -1)]),
            serverDocument,
        );
    });

    it("adds a queued drink to its day's total", () => {
        const { waterLogs } = mergeIntoDocument(exportChanges([createDrinkChange()]), [
            createDrinkChange(),
        ]);
        assert.deepEqual(
            waterLogs.map(({ ml }) => ml),
            [500],
        );
    });

    it('drops a day whose only drink is deleted', () => {
        const drink = createDrinkChange();
        assert.deepEqual(
            mergeIntoDocument(exportChanges([drink]), [toDeletion(drink)]).waterLogs,
            [],
        );
    });

    it("renames a custom exercise in the server's sessions", () => {
        const exercise = createChange('exercise', { name: 'Tyre flip' });
        const session = createSessionChange({
            exercises: createExercises({ reps: 5 }, exercise.id),
        });
        const { sessions } = mergeIntoDocument(exportChanges([exercise, session]), [
            toEdit(exercise, { name: 'Big tyre flip' }),
        ]);
        assert.equal(sessions[0].exercises[0].exerciseName, 'Big tyre flip');
    });

    it('replaces default preferences with queued ones', () => {
        const change = { ...createChange('preferences', { units: 'imperial' }), id: 'member-id' };
        assert.equal(mergeIntoDocument(serverDocument, [change]).preferences.units, 'imperial');
    });

    it('keeps the names and lists that only a newer server knows', () => {
        const foodEntries = [
            {
                id: 'entry-id',
                date: '2027-01-04',
                meal: 'lunch',
                foodId: 'newer-id',
                foodName: 'Samosa',
                userId: 'member-id',
            },
        ];
        const newerDocument = { ...serverDocument, foodEntries, badges: [{ name: 'First set' }] };
        assert.deepEqual(mergeIntoDocument(newerDocument, []), newerDocument);
    });

    it('refuses a document of another version', () => {
        assert.equal(parseServerDocument({ ...serverDocument, version: 2 }), null);
    });
});

describe('merging unsent quiz attempts', () => {
    const savedRow = {
        lessonId: 'lesson-id',
        lessonTitle: 'Sleep',
        score: 3,
        total: 4,
        completedAt: '2027-01-04T12:00:00.000Z',
    };
    const createAttempt = (score) => ({
        ...savedRow,
        score,
        answers: [0, 1, 2, 3],
        completedAt: '2027-01-08T12:00:00.000Z',
    });

    it('adds a lesson that the server has no score for', () => {
        const { answers, ...expectedRow } = createAttempt(2);
        assert.deepEqual(mergeQuizAttempts([], [createAttempt(2)]), [expectedRow]);
    });

    it('takes a better score and keeps the first completion', () => {
        assert.deepEqual(mergeQuizAttempts([savedRow], [createAttempt(4)]), [
            { ...savedRow, score: 4 },
        ]);
    });

    it('ignores a worse score', () => {
        assert.deepEqual(mergeQuizAttempts([savedRow], [createAttempt(1)]), [savedRow]);
    });
});

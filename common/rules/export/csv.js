import { capitalize } from 'es-toolkit';
import moment from 'moment';
import Papa from 'papaparse';
import { DEFAULT_PREFERENCES } from '../recordSchemas.js';
import { UNITS_BY_SYSTEM, toDisplayValue } from '../units.js';
import { createExerciseNamer, toFoodEntryRows, toSessionRows, toWaterLogRows } from './rows.js';

// Without it, Excel reads the file in the system's legacy encoding and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
// Papa Parse's own pattern misses text of several lines, and the full-width forms of = + - @.
const FORMULA_START = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;
// Where the list separator is a semicolon or a tab, an unquoted one would start a new cell.
const needsQuotes = (value) => /[;\t]/.test(value);

const formatLines = (rows) =>
    rows.length === 0
        ? ''
        : Papa.unparse(rows, {
              escapeFormulae: FORMULA_START,
              quotes: needsQuotes,
              newline: LINE_BREAK,
          }) + LINE_BREAK;

const formatLocalTime = (instant) => moment(new Date(instant)).format('HH:mm');
const formatFlag = (isSet) => (isSet ? 'Yes' : 'No');

const listSetRows = (sessions, { records }) =>
    toSessionRows(sessions, createExerciseNamer(records.exercise)).flatMap((session) =>
        session.exercises.flatMap((exercise) =>
            exercise.sets.map((set, setIndex) => ({ session, exercise, set, setIndex })),
        ),
    );

const listDrinkRows = (drinks) =>
    toWaterLogRows(drinks).flatMap((day) => day.drinks.map((drink) => ({ day, drink })));

// `getColumns` maps each heading to the function that reads its cell from a row.
export const CSV_TABLES = {
    sets: {
        recordType: 'session',
        listRows: listSetRows,
        getColumns: ({ units: { weight } }) => ({
            Date: ({ session }) => session.date,
            Started: ({ session }) => formatLocalTime(session.startedAt),
            Finished: ({ session }) => session.endedAt && formatLocalTime(session.endedAt),
            Session: ({ session }) => session.name,
            Exercise: ({ exercise }) => exercise.exerciseName ?? exercise.exerciseId,
            Set: ({ setIndex }) => setIndex + 1,
            Reps: ({ set }) => set.reps,
            Seconds: ({ set }) => set.seconds,
            [`Weight (${weight.label})`]: ({ set }) => toDisplayValue(set.weightKg, weight),
            Done: ({ set }) => formatFlag(set.done),
            'Warm-up': ({ set }) => formatFlag(set.warmUp),
            'Exercise note': ({ exercise }) => exercise.note,
            'Session note': ({ session }) => session.note,
        }),
    },
    water: {
        recordType: 'drink',
        listRows: listDrinkRows,
        getColumns: ({ units: { volume } }) => ({
            Date: ({ day }) => day.date,
            Time: ({ drink }) => formatLocalTime(drink.loggedAt),
            [`Amount (${volume.label})`]: ({ drink }) => toDisplayValue(drink.ml, volume),
            [`Day total (${volume.label})`]: ({ day }) => toDisplayValue(day.ml, volume),
            [`Day target (${volume.label})`]: ({ day }) => toDisplayValue(day.targetMl, volume),
        }),
    },
    food: {
        recordType: 'foodEntry',
        listRows: toFoodEntryRows,
        getColumns: ({ showCalories }) => ({
            Date: (entry) => entry.date,
            Meal: (entry) => capitalize(entry.meal),
            Food: (entry) => entry.foodName ?? entry.foodId,
            Portion: ({ portion }) => portion && `${portion.count} × ${portion.label}`,
            'Amount (g)': (entry) => entry.grams,
            'Protein (g)': (entry) => entry.proteinG,
            'Carbs (g)': (entry) => entry.carbsG,
            'Fat (g)': (entry) => entry.fatG,
            ...(showCalories && { 'Energy (kcal)': (entry) => entry.kcal }),
        }),
    },
};

/** One of CSV_TABLES in the member's units, as parts like those of `generateDocumentParts`. */
export function* generateCsvParts(data, tableName) {
    const { recordType, listRows, getColumns } = CSV_TABLES[tableName];
    const { units } = data.records.preferences[0] ?? DEFAULT_PREFERENCES;
    const columns = getColumns({
        units: UNITS_BY_SYSTEM[units],
        showCalories: data.user.showCalories,
    });
    const cellReaders = Object.values(columns);
    const toCells = (row) => cellReaders.map((readCell) => readCell(row));
    const formatBatch = (records) => formatLines(listRows(records, data).map(toCells));

    yield { text: BYTE_ORDER_MARK + formatLines([Object.keys(columns)]) };
    yield { recordType, formatBatch };
    if (recordType === 'session' && data.activeSession) {
        yield { text: formatBatch([data.activeSession]) };
    }
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { generateChunks } from '../../common/rules/export/batches.js';
import { generateCsvParts } from '../../common/rules/export/csv.js';
import { POUND, toStoredValue } from '../../common/rules/units.js';
import { generateHistory } from '../bench/history.js';
import { SAMPLE_FOOD } from '../support/everyRecordType.js';
import { createExportData } from '../support/exportData.js';
import { createChange, createDrinkChange, createSessionChange } from '../support/syncChanges.js';

const formatCsv = (tableName, changes, fields) => {
    const data = createExportData(changes, fields);
    return [...generateChunks(generateCsvParts(data, tableName), data.records)].join('');
};

const listCsvRows = (...options) =>
    Papa.parse(formatCsv(...options), { header: true, delimiter: ',', skipEmptyLines: true }).data;

const foodEntry = createChange('foodEntry', {
    date: '2027-01-07',
    meal: 'lunch',
    foodId: SAMPLE_FOOD.id,
    grams: 100,
    ...SAMPLE_FOOD.per100g,
});

describe('a CSV export', () => {
    it('is a byte order mark and the headings when there are no records', () => {
        assert.equal(
            formatCsv('water', []),
            '\uFEFFDate,Time,Amount (ml),Day total (ml),Day target (ml)\r\n',
        );
    });

    it('has a row for each set', () => {
        assert.equal(listCsvRows('sets', [createSessionChange()]).length, 24);
    });

    it('has a row for each record of several batches', () => {
        assert.equal(listCsvRows('food', generateHistory({ scale: 1 / 4 })).length, 2000);
    });

    it("ends with the active session's sets, unfinished", () => {
        const activeSession = createSessionChange({ name: 'Now', endedAt: null }).data;
        const row = listCsvRows('sets', [createSessionChange()], { activeSession }).at(-1);
        assert.deepEqual([row.Session, row.Finished], ['Now', '']);
    });

    it('keeps accents, commas, quotes and line breaks in one cell', () => {
        const note = 'Très dur, "ouch"\nZoë 💪';
        assert.equal(listCsvRows('sets', [createSessionChange({ note })])[0]['Session note'], note);
    });

    for (const note of ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '＝1+1']) {
        it(`marks the note ${JSON.stringify(note)} as text`, () => {
            const [row] = listCsvRows('sets', [createSessionChange({ note })]);
            assert.equal(row['Session note'], `'${note}`);
        });
    }

    it('quotes text that holds a semicolon', () => {
        assert.match(formatCsv('sets', [createSessionChange({ note: 'a;b' })]), /,"a;b"\r\n/);
    });

    it('gives weights as they were typed in pounds', () => {
        const sets = [{ reps: 10, weightKg: toStoredValue(135, POUND), done: true }];
        const [row] = listCsvRows('sets', [
            createChange('preferences', { units: 'imperial' }),
            createSessionChange({ exercises: [{ exerciseId: 'squat', sets }] }),
        ]);
        assert.equal(row['Weight (lb)'], '135');
    });

    it("gives each drink its day's total", () => {
        const rows = listCsvRows('water', [createDrinkChange(), createDrinkChange()]);
        assert.deepEqual(
            rows.map((row) => row['Day total (ml)']),
            ['500', '500'],
        );
    });

    it('names the food', () => {
        assert.equal(listCsvRows('food', [foodEntry])[0].Food, 'Chicken breast, cooked');
    });

    it('has calories only for a member who sees them in the app', () => {
        const [adultRow] = listCsvRows('food', [foodEntry], { user: { showCalories: true } });
        assert.equal(adultRow['Energy (kcal)'], '165');
        assert.doesNotMatch(formatCsv('food', [foodEntry]), /kcal|165/);
    });
});

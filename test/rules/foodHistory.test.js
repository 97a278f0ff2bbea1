import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import {
    indexLastEntries,
    listCopyableEntries,
    listRecentEntries,
    suggestFoods,
} from '../../common/rules/foodHistory.js';
import { UNLISTED_ENTRY, createEntryOf } from '../support/foodEntries.js';

const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';

const createLookup = (entries) => (day) => entries.filter(({ date }) => date === day);

const createLunchEntries = (foodNames) => foodNames.map((name) => createEntryOf(name));

const listNames = (foods) => foods.map(({ name }) => name);

describe('listRecentEntries', () => {
    it('reads only the 90 days up to today', () => {
        const getEntriesOnDay = mock.fn(() => []);
        listRecentEntries(getEntriesOnDay, TODAY);
        const days = getEntriesOnDay.mock.calls.map((call) => call.arguments[0]);
        assert.deepEqual([days.length, days[0], days.at(-1)], [90, '2026-10-10', TODAY]);
    });

    it("puts today's entry before yesterday's, even one edited later", () => {
        const editedEntry = { date: YESTERDAY, updatedAt: `${TODAY}T15:00:00.000Z` };
        const todayEntry = { date: TODAY, updatedAt: `${TODAY}T08:00:00.000Z` };
        const entries = listRecentEntries(createLookup([editedEntry, todayEntry]), TODAY);
        assert.deepEqual(entries, [todayEntry, editedEntry]);
    });
});

describe('indexLastEntries', () => {
    it("gives a food's newest entry", () => {
        const entries = [200, 100].map((grams) => createEntryOf('Apple', { grams }));
        assert.equal(indexLastEntries(entries).get(entries[0].foodId).grams, 200);
    });
});

describe('suggestFoods', () => {
    const names = ['Orange', 'Pear', 'Apple', 'Pear', 'Banana', 'Apple', 'Apple'];
    const entries = createLunchEntries(names);

    it('ranks foods logged at least twice by their count', () => {
        assert.deepEqual(listNames(suggestFoods(entries, 'lunch').frequentFoods), [
            'Apple',
            'Pear',
        ]);
    });

    it('lists the remaining foods newest first', () => {
        const { recentFoods } = suggestFoods(entries, 'lunch');
        assert.deepEqual(listNames(recentFoods), ['Orange', 'Banana']);
    });

    it('counts frequency per meal', () => {
        assert.deepEqual(suggestFoods(entries, 'dinner').frequentFoods, []);
    });

    it('skips foods that the catalogue lacks', () => {
        const suggestions = suggestFoods([UNLISTED_ENTRY, UNLISTED_ENTRY], 'lunch');
        assert.deepEqual(suggestions, { frequentFoods: [], recentFoods: [] });
    });
});

describe('listCopyableEntries', () => {
    const apple = createEntryOf('Apple', { date: YESTERDAY });

    it('leaves out other meals', () => {
        const pear = createEntryOf('Pear', { date: YESTERDAY, meal: 'snack' });
        assert.deepEqual(listCopyableEntries(createLookup([apple, pear]), TODAY, 'lunch'), [apple]);
    });

    it('leaves out foods that the meal already has', () => {
        const pears = [YESTERDAY, TODAY].map((date) => createEntryOf('Pear', { date }));
        const getEntriesOnDay = createLookup([apple, ...pears]);
        assert.deepEqual(listCopyableEntries(getEntriesOnDay, TODAY, 'lunch'), [apple]);
    });
});

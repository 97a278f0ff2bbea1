import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pushChanges } from '../../dev/apiCalls.js';
import { UNLISTED_ENTRY, createEntryOf } from '../support/foodEntries.js';
import { createChange } from '../support/syncChanges.js';
import {
    fillField,
    getButton,
    getField,
    tapButton,
    tapTab,
    waitForText,
    waitForTextRemoval,
} from './support/controls.js';
import { fillGrams, getFoodRow, getMeal, logFood, openFoodSheet } from './support/food.js';
import { setUpJourney } from './support/journey.js';
import { downloadFile, openExportScreen } from './support/me.js';

const YESTERDAY = '2027-01-06';
const ADULT_PROFILE = { birthYear: new Date().getFullYear() - 19 };
const HADDOCK_LUNCH = { foodName: 'Haddock, cooked', grams: '150', mealName: 'lunch' };
// 150 g of haddock has 135 kcal, and the 16-year-old's target is 2,461 kcal.
const CALORIE_PATTERN = /kcal|calorie|energy|\b135\b|2,?461/i;

const journey = setUpJourney();

/** A phone on the Fuel tab, whose clock runs on from `time`. `entries` are on the server. */
const openFuel = async ({ entries = [], profile, time = '2027-01-07T12:00:00Z' } = {}) => {
    const member = await journey.createMember({ profile });
    await pushChanges(
        member.api,
        entries.map((entry) => createChange('foodEntry', entry)),
    );
    const phone = await journey.openSignedInPhone({
        member,
        timezoneId: 'UTC',
        beforeLaunch: ({ page }) => page.clock.install({ time: new Date(time) }),
    });
    await phone.openTab('Fuel');
    return phone;
};

const waitForRing = (page, name) => page.getByRole('img', { name, exact: true }).waitFor();

const waitForMealText = (page, title, text) =>
    getMeal(page, title).getByText(text, { exact: true }).first().waitFor();

/** Visits every food screen. Returns those whose text or accessibility tree has calories. */
const listScreensWithCalories = async (page) => {
    const screenNames = [];
    const inspectScreen = async (screenName, expectedText) => {
        await waitForText(page, expectedText);
        if (CALORIE_PATTERN.test(await page.locator('body').ariaSnapshot())) {
            screenNames.push(screenName);
        }
    };
    await inspectScreen('empty Fuel', 'No food logged today');
    await logFood(page, HADDOCK_LUNCH);
    await inspectScreen('Fuel', '30.0 g protein');
    await getFoodRow(page, 'Haddock, cooked').tap();
    await inspectScreen('entry sheet', 'Remove');
    await tapButton(page, 'Close');
    await tapButton(page, 'Add food to dinner');
    await inspectScreen('suggestions', 'Recent');
    await fillField(page, 'Search foods', 'haddock');
    await waitForTextRemoval(page, 'Recent');
    await inspectScreen('results', 'Haddock, cooked');
    await getFoodRow(page, 'Haddock, cooked').tap();
    await inspectScreen('add sheet', 'Measure');
    await tapButton(page, 'Add food');
    await inspectScreen('toast', 'Added Haddock, cooked');
    await tapButton(page, 'Undo');
    await tapButton(page, 'Back');
    await tapButton(page, 'Trends');
    await inspectScreen('Trends', 'Target 96 g');
    return screenNames;
};

test('acceptance 5: 150 g at 20 g protein per 100 g shows in lunch and the protein ring', async () => {
    const { page } = await openFuel();
    await waitForText(page, 'No food logged today');
    await waitForRing(page, 'Protein: 0 g of 96 g');
    await logFood(page, HADDOCK_LUNCH);
    await waitForMealText(page, 'Lunch', '30.0 g protein');
    await waitForRing(page, 'Protein: 30 g of 96 g');
});

test('a 16-year-old finds no calories on any food screen', async () => {
    const { page } = await openFuel();
    assert.deepEqual(await listScreensWithCalories(page), []);
});

test('an adult finds calories on Fuel and its sheets', async () => {
    const { page } = await openFuel({ profile: ADULT_PROFILE });
    assert.deepEqual(await listScreensWithCalories(page), ['Fuel', 'entry sheet', 'add sheet']);
});

test('an adult can hide calories', async () => {
    const phone = await openFuel({ profile: ADULT_PROFILE, entries: [createEntryOf('Apple')] });
    await waitForText(phone.page, '52 kcal');
    await tapTab(phone.page, 'Me');
    await phone.page.getByRole('switch', { name: 'Show calories' }).tap();
    await phone.openTab('Fuel');
    await waitForText(phone.page, 'Apple');
    await waitForTextRemoval(phone.page, /kcal/);
});

test('a usual food takes three taps, at its last amount', async () => {
    const entries = [createEntryOf('Oats, dry', { date: YESTERDAY, grams: 60 })];
    const { page } = await openFuel({ entries });
    await waitForText(page, 'Copy from yesterday');
    await tapButton(page, 'Add food to breakfast');
    await tapButton(page, 'Add Oats, dry, 60 g');
    await tapButton(page, 'Done · 1 added');
    await waitForMealText(page, 'Breakfast', '7.9 g protein');
});

test('several foods go to a past day in one visit, and Trends averages that day', async () => {
    const { page } = await openFuel();
    await tapButton(page, 'Previous day');
    await tapButton(page, 'Add food to dinner');
    await waitForText(page, 'Adding to Wednesday 6 January');
    await fillField(page, 'Search foods', 'cooked chicken ');
    await tapButton(page, 'Add Chicken breast, cooked, 1 breast · 172 g');
    await openFoodSheet(page, 'Bread, wholemeal');
    await fillField(page, 'Amount', '2');
    await tapButton(page, 'Add food');
    await tapButton(page, 'Done · 2 added');
    await waitForMealText(page, 'Dinner', '2 × slice · 64 g');
    await waitForMealText(page, 'Dinner', '61.3 g protein');
    await tapButton(page, 'Trends');
    await getButton(page, 'Protein, Wednesday 6 January: 61 of 96 g').waitFor();
    await waitForText(page, /^Average of the 1 day/);
});

test('a weight over 2000 g is explained and kept', async () => {
    const { page } = await openFuel();
    await tapButton(page, 'Add food to snacks');
    await openFoodSheet(page, 'Mango, dried, sweetened');
    await fillField(page, 'Amount', '2001');
    await tapButton(page, 'Add food');
    await waitForText(page, 'The amount must be from 1 to 2000 g.');
    assert.equal(await getField(page, 'Amount').inputValue(), '2001');
});

test("Undo reverses a copy of yesterday's meal", async () => {
    const entries = ['Apple', 'Egg, boiled'].map((name) =>
        createEntryOf(name, { date: YESTERDAY }),
    );
    const { page } = await openFuel({ entries });
    await tapButton(page, /^Copy from yesterday/);
    await waitForMealText(page, 'Lunch', '12.9 g protein');
    await tapButton(page, 'Undo');
    await waitForText(page, 'No food logged today');
});

test('an entry of an unlisted food can be changed, removed and restored', async () => {
    const { page } = await openFuel({ entries: [{ ...UNLISTED_ENTRY, date: YESTERDAY }] });
    await tapButton(page, 'Previous day');
    await getFoodRow(page, 'Unlisted food').tap();
    await fillGrams(page, '160');
    await tapTab(page, 'Dinner');
    await tapButton(page, 'Save');
    await getFoodRow(getMeal(page, 'Dinner'), 'Unlisted food').tap();
    await tapButton(page, 'Remove');
    await waitForText(page, 'No food logged on this day');
    await tapButton(page, 'Undo');
    await waitForMealText(page, 'Dinner', '24.2 g protein');
});

test('a sheet opened before midnight adds to the new day', async () => {
    const { page } = await openFuel({ time: '2027-01-07T23:50:00Z' });
    await tapButton(page, 'Add food to snacks');
    await openFoodSheet(page, 'Banana');
    await page.clock.fastForward('15:00');
    await tapButton(page, 'Add food');
    await tapButton(page, 'Done · 1 added');
    await waitForText(page, 'Today, 8 January');
    await waitForMealText(page, 'Snacks', 'Banana');
});

test('food logged offline survives a relaunch and then syncs', async () => {
    const phone = await openFuel();
    await phone.goOffline();
    await logFood(phone.page, HADDOCK_LUNCH);
    await waitForMealText(phone.page, 'Lunch', 'Pending');
    await phone.relaunch();
    await phone.openTab('Fuel');
    await waitForMealText(phone.page, 'Lunch', 'Pending');
    await phone.goOnline();
    await waitForTextRemoval(phone.page, 'Pending');
    const { foodEntries } = await phone.member.api.get('/me/export');
    assert.deepEqual(
        foodEntries.map(({ proteinG }) => proteinG),
        [30],
    );
});

test('logged food is in the JSON and CSV exports, with its name', async () => {
    const phone = await openFuel();
    await logFood(phone.page, HADDOCK_LUNCH);
    await openExportScreen(phone);
    const jsonFile = await downloadFile(phone.page, 'Export my data');
    const csvFile = await downloadFile(phone.page, 'Food as a spreadsheet');
    assert.equal(JSON.parse(jsonFile.text).foodEntries[0].foodName, 'Haddock, cooked');
    assert.match(csvFile.text, /,Lunch,"Haddock, cooked",,150,30,/);
});

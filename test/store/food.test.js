import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addFoodEntry,
    changeFoodEntry,
    copyPreviousMeal,
} from '../../mobile/src/store/food/actions.js';
import { selectFoodDayLookup } from '../../mobile/src/store/food/selectors.js';
import { saveRecord } from '../../mobile/src/store/logs/actions.js';
import { UNLISTED_ENTRY, getFoodByName } from '../support/foodEntries.js';
import { setUpSimulation } from './support/simulation.js';

process.env.TZ = 'America/Los_Angeles';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';
const BANANA = getFoodByName('Banana');
const ONE_AT_LUNCH = { meal: 'lunch', grams: 118, portion: { label: '1 medium', count: 1 } };

const simulation = setUpSimulation();

const listEntries = (phone, day) => phone.select(selectFoodDayLookup)(day);

const setLocalTime = (dateTime) => simulation.clock.setSystemTime(new Date(dateTime));

const openPhoneWithBanana = async () => {
    const phone = await simulation.openPhone();
    phone.dispatch(addFoodEntry(BANANA, ONE_AT_LUNCH));
    return { phone, entry: listEntries(phone, TODAY)[0] };
};

test('entries either side of local midnight go to different days', async () => {
    const phone = await simulation.openPhone();
    for (const dateTime of [`${TODAY}T23:59:59`, `${TOMORROW}T00:00:01`]) {
        setLocalTime(dateTime);
        phone.dispatch(addFoodEntry(BANANA, ONE_AT_LUNCH));
    }
    assert.equal(listEntries(phone, TODAY).length, 1);
    assert.equal(listEntries(phone, TOMORROW).length, 1);
});

test('an entry changed after midnight stays on its day', async () => {
    const { phone, entry } = await openPhoneWithBanana();
    setLocalTime(`${TOMORROW}T00:05`);
    phone.dispatch(changeFoodEntry(entry, { ...ONE_AT_LUNCH, meal: 'snack' }));
    assert.equal(listEntries(phone, TODAY)[0].meal, 'snack');
});

test('changing an entry to grams drops its portion', async () => {
    const { phone, entry } = await openPhoneWithBanana();
    phone.dispatch(changeFoodEntry(entry, { meal: 'lunch', grams: 50 }));
    const [{ grams, portion }] = listEntries(phone, TODAY);
    assert.deepEqual({ grams, portion }, { grams: 50, portion: undefined });
});

test('copying a meal twice copies it once', async () => {
    const { phone } = await openPhoneWithBanana();
    setLocalTime(`${TOMORROW}T12:00`);
    phone.dispatch(copyPreviousMeal('lunch'));
    phone.dispatch(copyPreviousMeal('lunch'));
    assert.equal(listEntries(phone, TOMORROW).length, 1);
});

test('copying a meal leaves the original', async () => {
    const { phone, entry } = await openPhoneWithBanana();
    phone.dispatch(copyPreviousMeal('lunch', TOMORROW));
    assert.deepEqual(listEntries(phone, TODAY), [entry]);
});

test('a copy keeps the figures of a food that the catalogue lacks', async () => {
    const phone = await simulation.openPhone();
    phone.dispatch(saveRecord('foodEntry', UNLISTED_ENTRY));
    phone.dispatch(copyPreviousMeal('lunch', TOMORROW));
    assert.equal(listEntries(phone, TOMORROW)[0].proteinG, UNLISTED_ENTRY.proteinG);
});

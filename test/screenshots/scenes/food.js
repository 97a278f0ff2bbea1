import { toDay } from '../../../common/rules/days.js';
import { pushChanges } from '../../../dev/apiCalls.js';
import { logSampleFood } from '../../../dev/sampleClub/steps/food.js';
import { fillField, getText, tapButton, waitForText } from '../../journeys/support/controls.js';
import { fillGrams, getFoodRow, openFoodSheet } from '../../journeys/support/food.js';
import { UNLISTED_ENTRY } from '../../support/foodEntries.js';
import { createChange } from '../../support/syncChanges.js';

const scrollToEnd = (page) => getText(page, /^Food figures are/).scrollIntoViewIfNeeded();

const playFoodScene = async ({ openSignedInPhone, capture }) => {
    const phone = await openSignedInPhone();
    const { page, member } = phone;
    const relaunchOnFuel = async () => {
        await phone.relaunch();
        await phone.openTab('Fuel');
    };

    await phone.openTab('Fuel');
    await capture(phone, 'diary-empty');

    await logSampleFood(member.api);
    await relaunchOnFuel();
    await waitForText(page, 'Banana');
    await capture(phone, 'diary');
    await tapButton(page, 'Trends');
    await getText(page, 'Fat').scrollIntoViewIfNeeded();
    await capture(phone, 'trends');
    await tapButton(page, 'Back');

    await phone.goOffline();
    await tapButton(page, 'Add food to dinner');
    await capture(phone, 'suggestions');
    await fillField(page, 'Search foods', 'zzzz');
    await capture(phone, 'search-empty');
    await openFoodSheet(page, 'Chips, takeaway');
    await capture(phone, 'add-sheet');
    await tapButton(page, 'Add food');
    await fillField(page, 'Search foods', 'chicken');
    await tapButton(page, /^Add Chicken breast, cooked/);
    await capture(phone, 'search');
    await tapButton(page, 'Done · 2 added');
    await scrollToEnd(page);
    await capture(phone, 'meals');
    await phone.goOnline();

    await member.api.patch('/me', { birthYear: new Date().getFullYear() - 19 });
    await pushChanges(member.api, [
        createChange('foodEntry', { ...UNLISTED_ENTRY, date: toDay(Date.now()) }),
    ]);
    await relaunchOnFuel();
    await waitForText(page, /kcal$/);
    await capture(phone, 'diary-adult');
    await getFoodRow(page, 'Unlisted food').tap();
    await fillGrams(page, '2500');
    await tapButton(page, 'Save');
    await capture(phone, 'entry-sheet');
};

export default playFoodScene;

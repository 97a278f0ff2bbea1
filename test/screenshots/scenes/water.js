import { addDays, toDay } from '../../../common/rules/days.js';
import { pushChanges } from '../../../dev/apiCalls.js';
import { fillField, tapButton, waitForText } from '../../journeys/support/controls.js';
import { createChange, createDrinkChange } from '../../support/syncChanges.js';

// Today first.
const AMOUNTS_BY_DAY = [
    [250, 500, 250, 500],
    [750, 750, 750],
    [1000, 750, 750],
    [750, 750, 750],
    [750, 500, 500],
    [],
    [750, 750, 750],
];

const createWeekOfDrinks = () =>
    AMOUNTS_BY_DAY.flatMap((amounts, dayIndex) => {
        const date = addDays(toDay(Date.now()), -dayIndex);
        return amounts.map((ml, index) =>
            createDrinkChange({ date, ml, loggedAt: `${date}T${10 + index * 2}:20:00.000Z` }),
        );
    });

const playWaterScene = async ({ openSignedInPhone, capture }) => {
    const phone = await openSignedInPhone();
    const { page, member } = phone;
    const relaunchWithChanges = async (changes) => {
        await pushChanges(member.api, changes);
        await phone.relaunch();
        await phone.openTab('Fuel');
    };

    await phone.openTab('Fuel');
    await capture(phone, 'card-empty');
    await tapButton(page, 'Trends');
    await capture(phone, 'trends-empty');
    await tapButton(page, 'Back');
    await tapButton(page, 'Settings');
    await capture(phone, 'drinks-empty');
    await page.getByRole('switch', { name: 'Water reminders' }).tap();
    await page.getByRole('button', { name: 'Add a time' }).scrollIntoViewIfNeeded();
    await capture(phone, 'reminders');
    await tapButton(page, /^Bottle size/);
    await capture(phone, 'bottle');

    await relaunchWithChanges(createWeekOfDrinks());
    await waitForText(page, '1,500');
    await capture(phone, 'card');
    await tapButton(page, /Choose a day$/);
    await capture(phone, 'calendar');
    await tapButton(page, 'Close');
    await tapButton(page, 'Trends');
    await capture(phone, 'trends');
    await tapButton(page, 'Back');
    await phone.goOffline();
    await tapButton(page, 'Other amount');
    await fillField(page, 'Amount', '1,750');
    await tapButton(page, 'Add drink');
    await capture(phone, 'drink-sheet');
    await fillField(page, 'Amount', '1750');
    await tapButton(page, 'Add drink');
    await tapButton(page, 'Drinks (5)');
    await capture(phone, 'drinks');
    await phone.goOnline();

    await relaunchWithChanges([
        { ...createChange('preferences', { units: 'imperial' }), id: member.user.id },
    ]);
    await tapButton(page, 'Previous day');
    await waitForText(page, 'of 71 fl oz');
    await capture(phone, 'card-past-day');
};

export default playWaterScene;

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uniq } from 'es-toolkit';
import { pushChanges } from '../../dev/apiCalls.js';
import { createChange, createDrinkChange } from '../support/syncChanges.js';
import {
    fillField,
    getButton,
    getField,
    getText,
    tapButton,
    waitForSheet,
    waitForText,
    waitForTextRemoval,
} from './support/controls.js';
import { setUpJourney } from './support/journey.js';

const journey = setUpJourney();

/** A phone on the Fuel tab, whose clock runs on from `time`. */
const openFuel = async ({ time = '2027-01-07T12:00:00Z', timezoneId = 'UTC', member } = {}) => {
    const phone = await journey.openSignedInPhone({
        member,
        timezoneId,
        beforeLaunch: ({ page }) => page.clock.install({ time: new Date(time) }),
    });
    await phone.openTab('Fuel');
    return phone;
};

const addOtherAmount = async (page, text) => {
    await tapButton(page, 'Other amount');
    await fillField(page, 'Amount', text);
    await tapButton(page, 'Add drink');
};

const listReminderTimestamps = async (phone) =>
    (await phone.getScheduledNotifications()).map(({ fireAt }) => new Date(fireAt).toISOString());

const turnOnReminders = async (page) => {
    await tapButton(page, 'Settings');
    await page.getByRole('switch', { name: 'Water reminders' }).tap();
    await waitForText(page, 'Add a time');
};

test('−250 ml works down through uneven drinks and is disabled at 0', async () => {
    const { page } = await openFuel();
    await tapButton(page, '+250 ml');
    await waitForText(page, '250');
    await addOtherAmount(page, '330');
    await waitForText(page, '580');
    for (const total of ['330', '80', '0']) {
        await tapButton(page, '−250 ml');
        await waitForText(page, total);
    }
    assert.equal(await getButton(page, '−250 ml').isDisabled(), true);
});

test('twenty offline taps within one frame survive a relaunch and reach a second phone', async () => {
    const phone = await openFuel();
    const { page, member } = phone;
    await phone.goOffline();
    await getButton(page, '+250 ml').evaluate((button) => {
        for (let tapCount = 0; tapCount < 20; tapCount += 1) {
            button.click();
        }
    });
    await tapButton(page, 'Drinks (20)');
    await tapButton(page, 'Back');
    await phone.relaunch();
    await phone.openTab('Fuel');
    await waitForText(page, 'Pending');
    await phone.goOnline();
    await waitForTextRemoval(page, 'Pending');

    await waitForText((await openFuel({ member })).page, '5,000');
});

test('a tap after midnight lands on the new day, even before the screen redraws', async () => {
    const { page } = await openFuel({
        time: '2027-01-07T23:50:00-08:00',
        timezoneId: 'America/Los_Angeles',
    });
    await tapButton(page, '+250 ml');
    await waitForText(page, 'Today, 7 January');
    // setSystemTime fires no timer, so the screen still shows 7 January.
    await page.clock.setSystemTime(new Date('2027-01-08T00:05:00-08:00'));
    await tapButton(page, '+250 ml');
    await page.clock.fastForward('00:30');

    await waitForText(page, 'Today, 8 January');
    await waitForText(page, '250');
    await tapButton(page, 'Previous day');
    await waitForText(page, 'Yesterday');
    await waitForText(page, '250');
});

test('Trends shows each of seven days once, just after the clocks go forward', async () => {
    const { page } = await openFuel({
        time: '2027-03-29T00:30:00+02:00',
        timezoneId: 'Europe/Berlin',
    });
    await tapButton(page, 'Trends');
    await waitForText(page, 'Last 7 days');
    const dates = await getButton(page, /^Water, /).evaluateAll((bars) =>
        bars.map((bar) => bar.ariaLabel.match(/\d+ \w+/)[0]),
    );
    assert.deepEqual(
        dates,
        [23, 24, 25, 26, 27, 28, 29].map((date) => `${date} March`),
    );
});

test('a day opened from its bar can be corrected, which mends the streak', async () => {
    const member = await journey.createMember();
    await pushChanges(member.api, [
        createDrinkChange({ date: '2027-01-04', ml: 1500, targetMl: 1500 }),
        createDrinkChange({ date: '2027-01-05', ml: 1250, targetMl: 1500 }),
        createDrinkChange({ date: '2027-01-06', ml: 1500, targetMl: 1500 }),
    ]);
    const { page } = await openFuel({ member });
    await tapButton(page, 'Trends');
    await tapButton(page, 'Water, Tuesday 5 January: 1,250 of 1,500 ml');
    await tapButton(page, '+250 ml');
    await waitForText(page, 'Nicely done! Target met');
    await tapButton(page, 'Trends');
    await tapButton(page, 'Water, Thursday 7 January: nothing logged');
    await waitForText(page, 'Target met 3 days running');
});

test('a past day that was left open overnight gives way to today', async () => {
    const { page } = await openFuel();
    await tapButton(page, 'Previous day');
    await waitForText(page, 'Yesterday');
    await page.clock.setSystemTime(new Date('2027-01-08T07:30:00Z'));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await waitForText(page, 'Today, 8 January');
});

test('a drink can be changed, removed and brought back', async () => {
    const phone = await openFuel();
    const { page } = phone;
    await tapButton(page, '+250 ml');
    await tapButton(page, 'Drinks (1)');
    await tapButton(page, /^250 ml/);
    await waitForSheet(page);
    await tapButton(page, '330 ml');
    await tapButton(page, /^Time/);
    await phone.pickTime('08:15');
    await tapButton(page, 'Save');
    await tapButton(page, 'Remove 330 ml at 08:15');
    await waitForText(page, 'No drinks logged today');
    await tapButton(page, 'Undo');
    await getButton(page, 'Remove 330 ml at 08:15').waitFor();
});

test('fluid ounces add up and read back as typed', async () => {
    const member = await journey.createMember();
    await pushChanges(member.api, [
        { ...createChange('preferences', { units: 'imperial' }), id: member.user.id },
    ]);
    const { page } = await openFuel({ member });
    await tapButton(page, '+8 fl oz');
    await addOtherAmount(page, '12,25');
    await waitForText(page, '20.25');
    await tapButton(page, 'Drinks (2)');
    await tapButton(page, /^12\.25 fl oz/);
    assert.equal(await getField(page, 'Amount').inputValue(), '12.25');
});

test('reminders start off, and then follow the times that the member picks', async () => {
    const phone = await openFuel();
    const { page } = phone;
    assert.deepEqual(await listReminderTimestamps(phone), []);
    await turnOnReminders(page);
    await tapButton(page, 'Remove the 08:00 reminder');
    await tapButton(page, 'Change the 16:00 reminder');
    await phone.pickTime('15:45');
    await tapButton(page, 'Add a time');
    await phone.pickTime('12:30');
    await tapButton(page, 'Back');

    const timestamps = await listReminderTimestamps(phone);
    assert.deepEqual(uniq(timestamps.map((timestamp) => timestamp.slice(11, 16))), [
        '12:30',
        '15:45',
        '18:30',
    ]);
});

test("today's reminders are scheduled only while the target is unmet", async () => {
    const phone = await openFuel();
    const { page } = phone;
    await turnOnReminders(page);
    await tapButton(page, 'Back');
    await addOtherAmount(page, '2000');
    await tapButton(page, '+250 ml');
    await waitForText(page, '2,250');
    assert.equal((await listReminderTimestamps(phone))[0], '2027-01-08T08:00:00.000Z');

    await tapButton(page, '−250 ml');
    await waitForText(page, '2,000');
    assert.equal((await listReminderTimestamps(phone))[0], '2027-01-07T16:00:00.000Z');
});

test('signing out cancels the reminders', async () => {
    const phone = await openFuel();
    const { page } = phone;
    await turnOnReminders(page);
    await tapButton(page, 'Back');
    assert.notDeepEqual(await listReminderTimestamps(phone), []);
    await phone.openTab('Me');
    await tapButton(page, 'Sign out');
    await tapButton(page.getByRole('dialog'), 'Sign out');
    await getText(page, 'Create account').waitFor();
    assert.deepEqual(await listReminderTimestamps(phone), []);
});

test('the buttons stay still on a narrow phone when the target is met', async () => {
    const { page, openTab } = await journey.openSignedInPhone({ width: 320 });
    await openTab('Fuel');
    const initialBox = await getButton(page, '+250 ml').boundingBox();
    await addOtherAmount(page, '1500');
    await addOtherAmount(page, '1500');
    await waitForText(page, 'Nicely done! Target met');
    assert.deepEqual(await getButton(page, '+250 ml').boundingBox(), initialBox);
});

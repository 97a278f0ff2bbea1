import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getText, tapButton } from './support/controls.js';
import { setUpJourney } from './support/journey.js';

const journey = setUpJourney();

const openAndDragSheet = async (deltaY) => {
    const { page, openTab, drag } = await journey.openSignedInPhone();
    await openTab('Fuel');
    await tapButton(page, 'Other amount');
    const sheet = page.getByRole('dialog');
    await drag(sheet.getByRole('heading'), { deltaY });
    return sheet;
};

test("a long swipe down on a sheet's header closes it", async () => {
    const sheet = await openAndDragSheet(150);
    await sheet.waitFor({ state: 'detached' });
});

test("a short swipe down on a sheet's header leaves it open", async () => {
    const sheet = await openAndDragSheet(30);
    assert.equal(await sheet.isVisible(), true);
});

test("a tap on a switch's label toggles it", async () => {
    const { page, openTab } = await journey.openSignedInPhone();
    await openTab('Me');
    await getText(page, 'Rest timer').tap();
    await page.getByRole('switch', { name: 'Rest timer', checked: false }).waitFor();
});

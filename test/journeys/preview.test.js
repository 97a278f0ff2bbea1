import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpJourney } from './support/journey.js';

const journey = setUpJourney();

test('gives the app a phone-sized window on a desktop', async () => {
    const { page } = await journey.openPhone({
        width: 1280,
        height: 960,
        isMobile: false,
        hasTouch: false,
    });
    const signInButton = page
        .frameLocator('iframe')
        .getByRole('button', { name: 'Sign in', exact: true });

    assert.deepEqual(await signInButton.evaluate(() => [innerWidth, innerHeight]), [390, 844]);
});

test('stays signed in after an offline relaunch', async () => {
    const phone = await journey.openSignedInPhone();
    await phone.goOffline();
    await phone.relaunch();

    const trainTab = phone.page.getByRole('tab', { name: 'Train' });
    assert.equal(await trainTab.getAttribute('aria-selected'), 'true');
});

test('reports a console error when its phone closes', async () => {
    const { page } = await journey.openPhone();
    await page.evaluate(() => console.error('Example error'));

    await assert.rejects(journey.closePhones(), /Example error/);
});

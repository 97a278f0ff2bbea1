import { pushChanges } from '../../../dev/apiCalls.js';
import { ONE_YEAR_SCALE, generateHistory } from '../../bench/history.js';
import { tapButton, waitForText } from '../../journeys/support/controls.js';
import {
    breakStorageMethod,
    clearSyncFaults,
    holdLaterPages,
    rejectPushes,
} from '../../journeys/support/syncFaults.js';

const captureSheet = async (phone, capture) => {
    const { page } = phone;
    await phone.openTab('Fuel');
    // Before the first push, because a retry that is already in flight would skip a new route.
    await rejectPushes(page, 'drink');
    await phone.goOffline();
    await tapButton(page, '+250 ml');
    await tapButton(page, /Bottle/);
    await capture(phone, 'button');
    await tapButton(page, /^Sync: /);
    await capture(phone, 'offline');

    await phone.goOnline();
    await waitForText(page, 'Choose a real date.');
    await capture(phone, 'rejected');
    await page.getByRole('button', { name: 'Discard' }).first().tap();
    await capture(phone, 'discard');
    await tapButton(page, 'Keep it');
    await clearSyncFaults(page);
    await tapButton(page, 'Retry now');
    await page.getByRole('button', { name: 'Sync now', disabled: false }).waitFor();
    await capture(phone, 'synced');
    await tapButton(page, 'Close');

    await phone.goOffline();
    for (let tapCount = 0; tapCount < 9; tapCount += 1) {
        await tapButton(page, '+250 ml');
    }
    await tapButton(page, /^Sync: /);
    await capture(phone, 'long-queue');
    await tapButton(page, 'Close');
};

const captureStorageErrors = async (phone, capture) => {
    const { page } = phone;
    await page.evaluate(breakStorageMethod, 'put');
    await tapButton(page, '+250 ml');
    await waitForText(page, "Can't save to this phone");
    await capture(phone, 'write-error');

    await page.addInitScript(breakStorageMethod, 'getAllKeys');
    await phone.relaunch();
    await waitForText(page, "Can't open your saved data");
    await capture(phone, 'read-error');
};

const playSyncScene = async ({ createMember, openSignedInPhone, capture }) => {
    const phone = await openSignedInPhone();
    await captureSheet(phone, capture);
    await captureStorageErrors(phone, capture);

    const member = await createMember();
    await pushChanges(member.api, generateHistory({ scale: ONE_YEAR_SCALE }));
    const newPhone = await openSignedInPhone({
        member,
        beforeLaunch: ({ page }) => holdLaterPages(page),
    });
    await waitForText(newPhone.page, /so far/);
    await capture(newPhone, 'first-sync');
};

export default playSyncScene;

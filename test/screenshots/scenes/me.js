import { pushChanges } from '../../../dev/apiCalls.js';
import { ONE_YEAR_SCALE, generateHistory } from '../../bench/history.js';
import {
    getButton,
    getText,
    tapButton,
    tapRadio,
    waitForText,
} from '../../journeys/support/controls.js';
import {
    confirmDeletion,
    downloadFile,
    openExportScreen,
    openFromMe,
} from '../../journeys/support/me.js';
import { createAdminWithEveryRecordType } from '../../support/everyRecordType.js';

const ROW_NAMES_BY_SCREEN = {
    profile: 'Edit profile',
    password: 'Change password',
    privacy: 'Who sees what',
    credits: 'Credits',
};

const captureSettings = async (phone, capture) => {
    const { page } = phone;
    await phone.openTab('Me');
    await capture(phone, 'tab');
    await getText(page, 'Water reminders').scrollIntoViewIfNeeded();
    await capture(phone, 'tab-middle');
    await getButton(page, 'Credits').scrollIntoViewIfNeeded();
    await capture(phone, 'tab-end');
    await openFromMe(phone, 'Theme');
    await capture(phone, 'theme');
    await tapButton(page, 'Close');

    for (const [screenName, rowName] of Object.entries(ROW_NAMES_BY_SCREEN)) {
        await openFromMe(phone, rowName);
        await capture(phone, screenName);
        await tapButton(page, 'Back');
    }
    await openFromMe(phone, 'Targets');
    await capture(phone, 'targets');
    await tapButton(page, 'Edit targets');
    await capture(phone, 'targets-edit');
};

const captureDeletion = async (phone, capture) => {
    const { page } = phone;
    await openFromMe(phone, 'Delete account');
    await capture(phone, 'delete');
    await tapButton(page, 'Delete my account');
    await tapRadio(page, 'Mei Lin');
    await capture(phone, 'delete-successor');
    await tapButton(page, 'Continue');
    await confirmDeletion(page, 'yes');
    await capture(phone, 'delete-confirmation');
};

const captureExport = async (phone, capture) => {
    const { page } = phone;
    await openExportScreen(phone);
    await capture(phone, 'export');
    await page.route('**/me/export', () => {}, { times: 1 });
    await tapButton(page, 'Export my data');
    await capture(phone, 'export-progress');
    await phone.relaunch();
    await openExportScreen(phone);
    await downloadFile(page, 'Food as a spreadsheet');
    await waitForText(page, 'Exported');
    await capture(phone, 'export-done');
};

const playMeScene = async ({ server, openSignedInPhone, capture }) => {
    const { admin } = await createAdminWithEveryRecordType(server, {
        displayName: 'Alexandra Featherstone-Whitlock',
        email: 'alexandra.featherstone@school.example',
        clubName: 'Northfield Fitness Club',
    });
    await pushChanges(admin.api, generateHistory({ scale: ONE_YEAR_SCALE }));
    const phone = await openSignedInPhone({ member: admin });
    for (const captureScreens of [captureSettings, captureDeletion, captureExport]) {
        await captureScreens(phone, capture);
        await phone.relaunch();
    }

    const emptyPhone = await openSignedInPhone();
    await emptyPhone.goOffline();
    await openExportScreen(emptyPhone);
    await downloadFile(emptyPhone.page, 'Export my data');
    await capture(emptyPhone, 'export-offline');
};

export default playMeScene;

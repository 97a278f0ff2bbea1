import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDay } from '../../common/rules/days.js';
import { CLUB_RECORD_LISTS } from '../../common/rules/export/document.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createAdminWithEveryRecordType } from '../support/everyRecordType.js';
import { fillField, getButton, tapButton, tapRadio, waitForText } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import { confirmDeletion, downloadFile, openExportScreen, openFromMe } from './support/me.js';
import {
    createBenchPressChange,
    logBenchPressSession,
    logSet,
    openPhoneWithHistory,
    startEmptySession,
} from './support/training.js';

const DELETED_MESSAGE = 'Your account and your data have been deleted.';

const journey = setUpJourney();

const openAdminPhone = async () => {
    const { admin, classmate } = await createAdminWithEveryRecordType(journey.server);
    return { ...(await journey.openSignedInPhone({ member: admin })), classmate };
};

const findTablesOfMember = ({ user }) =>
    findTablesContaining(journey.server.pool, [user.id, user.email]);

test('acceptance 11: the exported file holds every kind of record', async () => {
    const phone = await openAdminPhone();
    await openExportScreen(phone);
    const { fileName, text } = await downloadFile(phone.page, 'Export my data');
    await waitForText(phone.page, 'Exported');

    const document = JSON.parse(text);
    assert.equal(fileName, `chalkbell-${toDay(Date.now())}.json`);
    assert.equal(document.complete, true);
    assert.deepEqual(document.sessions[0].exercises[0], {
        exerciseId: 'bench-press',
        exerciseName: 'Bench Press',
        sets: [{ reps: 10, weightKg: 60, done: true }],
    });
    assert.equal(document.personalRecords[0].best1RM, 80);
    assert.equal(document.foodEntries[0].foodName, 'Chicken breast, cooked');
    assert.equal(document.waterLogs[0].ml, 580);
    for (const listName of ['sessions', 'routines', 'customExercises', ...CLUB_RECORD_LISTS]) {
        assert.equal(document[listName].length, 1, listName);
    }
});

test('sets, water and food download as CSV files', async () => {
    const phone = await openAdminPhone();
    await openExportScreen(phone);
    const downloadText = async (name) =>
        (await downloadFile(phone.page, `${name} as a spreadsheet`)).text;
    assert.match(
        await downloadText('Sets'),
        /^\uFEFFDate,.*,Zoë’s sandbag lift,1,10,,60,Yes,No,,"'=1\+1"/s,
    );
    assert.match(await downloadText('Water'), /,330,580,2100\r\n/);
    assert.match(await downloadText('Food'), /,Lunch,"Chicken breast, cooked",,100,31,0,3.6\r\n/);
});

test('offline, the file holds two synced sessions, a pending one and the active one', async () => {
    const phone = await openPhoneWithHistory(journey, [
        createBenchPressChange({ dayOffset: -2, weightKg: 50, name: 'First' }),
        createBenchPressChange({ dayOffset: -1, weightKg: 55, name: 'Second' }),
    ]);
    const { page } = phone;
    await waitForText(page, 'Second');
    await phone.goOffline();
    await logBenchPressSession(page);
    await startEmptySession(page, ['Squat']);
    await logSet(page, 'Squat set 1', { reps: '5', weight: '40' });
    await tapButton(page, 'Minimise session');
    await openExportScreen(phone);
    await waitForText(page, /Your posts, comments/);
    const document = JSON.parse((await downloadFile(page, 'Export my data')).text);

    const getWeightKg = (session) => session.exercises[0].sets[0].weightKg;
    assert.equal(document.complete, false);
    assert.deepEqual(document.sessions.map(getWeightKg), [50, 55, 60]);
    assert.equal(getWeightKg(document.activeSession), 40);
});

test('acceptance 12: after deletion, signing in fails and no record remains', async () => {
    const phone = await openAdminPhone();
    const { page, member } = phone;
    const successor = await journey.createMember({
        displayName: 'Kofi Mensah',
        inviteCode: member.club.inviteCode,
    });
    await openFromMe(phone, 'Delete account');
    await tapButton(page, 'Delete my account');
    await tapRadio(page, 'Kofi Mensah');
    await tapButton(page, 'Continue');
    await confirmDeletion(page, 'yes');
    await waitForText(page, "Type the word DELETE if you're sure.");
    assert.ok((await findTablesOfMember(member)).includes('records'));

    await confirmDeletion(page, ' delete ');
    await waitForText(page, DELETED_MESSAGE);
    await phone.signIn(member);
    await waitForText(page, "That email address and password don't match.");
    assert.deepEqual(await findTablesOfMember(member), []);
    assert.equal((await successor.api.get('/me')).user.role, 'admin');
});

test("a deleted admin's post stays, and neither phone's queued session comes back", async () => {
    const phone = await openAdminPhone();
    const { page, member, classmate } = phone;
    const otherPhone = await journey.openSignedInPhone({ member });
    await otherPhone.goOffline();
    await logBenchPressSession(otherPhone.page);
    await page.route('**/api/sync', (route) =>
        route.fulfill({ status: 500, json: { error: 'Sync failed' } }),
    );
    await logBenchPressSession(page);
    await waitForText(page, 'Pending');

    await openFromMe(phone, 'Delete account');
    await tapButton(page, 'Delete my account');
    await tapButton(page, 'Continue');
    await confirmDeletion(page);
    await waitForText(page, DELETED_MESSAGE);
    await page.unroute('**/api/sync');
    await phone.relaunch();
    await otherPhone.goOnline();
    await getButton(page, 'Sign in').waitFor();
    await getButton(otherPhone.page, 'Sign in').waitFor();

    assert.equal((await classmate.api.get('/feed')).items[0].authorName, 'Former admin');
    assert.deepEqual(await findTablesOfMember(member), []);
});

test('offline, deletion says that it needs a connection', async () => {
    const phone = await journey.openSignedInPhone();
    await phone.goOffline();
    await openFromMe(phone, 'Delete account');
    await waitForText(phone.page, 'Deleting your account needs a connection.');
    assert.equal(await getButton(phone.page, 'Delete my account').isDisabled(), true);
});

test('export and deletion work before joining a club', async () => {
    const member = await journey.createMember({ clubName: null, profile: null });
    const { page, signIn } = await journey.openPhone();
    await signIn(member);
    await tapButton(page, 'Your account');
    await tapButton(page, 'Export my data');
    await waitForText(page, "Everything you've logged");
    const { text } = await downloadFile(page, 'Export my data');
    assert.equal(JSON.parse(text).user.email, member.email);

    await tapButton(page, 'Back');
    await tapButton(page, 'Your account');
    await tapButton(page, 'Delete account');
    await tapButton(page, 'Delete my account');
    await confirmDeletion(page);
    await waitForText(page, DELETED_MESSAGE);
    assert.deepEqual(await findTablesOfMember(member), []);
});

test('a new weight recomputes the targets, and says so', async () => {
    const phone = await journey.openSignedInPhone();
    await openFromMe(phone, 'Edit profile');
    await fillField(phone.page, 'Weight', '62,5');
    await tapButton(phone.page, 'Save profile');
    await waitForText(phone.page, 'Profile saved. Your targets have been worked out again.');
    await waitForText(phone.page, '2,188 ml water · 100 g protein');
});

test('the suggested targets replace edited ones', async () => {
    const member = await journey.createMember();
    await member.api.put('/me/targets', { proteinG: 120, carbsG: 400, fatG: 70, waterMl: 2500 });
    const phone = await journey.openSignedInPhone({ member });
    await openFromMe(phone, 'Targets');
    await tapButton(phone.page, 'Edit targets');
    await tapButton(phone.page, 'Use the suggested targets');
    await tapButton(phone.page, 'Save targets');
    await waitForText(phone.page, '2,100 ml');
    assert.equal((await member.api.get('/me')).targets.proteinG, 96);
});

test('units and theme change offline and survive a relaunch', async () => {
    const phone = await journey.openSignedInPhone();
    const { page } = phone;
    await phone.goOffline();
    await openFromMe(phone, 'Theme');
    await tapRadio(page, 'Dark');
    await openFromMe(phone, 'Units');
    await tapRadio(page, 'lb, ft, fl oz');
    await openFromMe(phone, 'Targets');
    await waitForText(page, '71 fl oz');

    await phone.relaunch();
    await phone.openTab('Me');
    await waitForText(page, '71 fl oz water · 96 g protein');
    const tabBarColor = await page
        .getByRole('tablist')
        .evaluate((tabBar) => getComputedStyle(tabBar).backgroundColor);
    assert.equal(tabBarColor, 'rgb(28, 28, 30)');
});

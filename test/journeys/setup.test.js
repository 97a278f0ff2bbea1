import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    fillField,
    getField,
    tapButton,
    tapRadio,
    tapTab,
    waitForText,
} from './support/controls.js';
import { logFood } from './support/food.js';
import { setUpJourney } from './support/journey.js';
import { fillProfile, submitNewClub } from './support/signUp.js';

const journey = setUpJourney();

const openSetup = async (memberOptions) => {
    const member = await journey.createMember({ profile: null, ...memberOptions });
    const phone = await journey.openPhone();
    await phone.signIn(member);
    return { ...phone, member };
};

const openProfileStep = async () => {
    const phone = await openSetup();
    await tapButton(phone.page, 'I understand and accept');
    return phone;
};

const isLoseDisabled = (page) => page.getByRole('option', { name: 'Lose' }).isDisabled();

test('acceptance 1: a 16-year-old sees the targets, no calories on Fuel and no BMI', async () => {
    const { page } = await openProfileStep();
    await fillProfile(page, { age: 16, height: '170', weight: '60' });
    await page.getByRole('combobox', { name: 'Activity level' }).selectOption('3');
    await page.getByRole('combobox', { name: 'Goal' }).selectOption('maintain');
    await tapButton(page, 'See my targets');
    await waitForText(page, 'Your targets');

    const screenText = await page.locator('body').innerText();
    for (const target of ['2,461 kcal', '96 g', '365 g', '68 g', '2,100 ml']) {
        assert.ok(screenText.includes(target), `Expected the screen to show ${target}`);
    }
    assert.doesNotMatch(screenText, /BMI/);

    await tapButton(page, 'Start training');
    await tapTab(page, 'Fuel');
    await logFood(page, { foodName: 'Banana', grams: '100', mealName: 'breakfast' });
    await waitForText(page, '1.1 g protein');
    assert.doesNotMatch(await page.locator('body').innerText(), /kcal|calorie|BMI/i);
});

test('acceptance 2: the goal "lose" is disabled under 18', async () => {
    const { page } = await openProfileStep();
    await fillProfile(page, { age: 16 });
    assert.equal(await isLoseDisabled(page), true);
});

test('in the year of turning 18, "lose" waits for the birthday', async () => {
    const { page } = await openProfileStep();
    await fillProfile(page, { age: 18 });
    assert.equal(await isLoseDisabled(page), true);
    await tapRadio(page, 'Yes');
    assert.equal(await isLoseDisabled(page), false);
});

test('each out-of-range profile value is explained and kept', async () => {
    const { page } = await openProfileStep();
    await fillProfile(page, { age: 9, height: '17', weight: '600' });
    await tapButton(page, 'See my targets');
    await waitForText(page, 'You need to be 11 or older to use Chalkbell.');
    await waitForText(page, 'Height must be from 100 to 250 cm.');
    await waitForText(page, 'Weight must be from 25 to 300 kg.');
    assert.equal(await getField(page, 'Weight').inputValue(), '600');
});

test('feet, inches and pounds are stored as cm and kg', async () => {
    const { page, member } = await openProfileStep();
    await tapTab(page, 'lb, ft, fl oz');
    await fillProfile(page, { height: '5', weight: ' 132,5 ' });
    await fillField(page, 'Inches', '7');
    await tapButton(page, 'See my targets');
    await waitForText(page, '71 fl oz');

    const { user } = await member.api.get('/me');
    assert.equal(user.heightCm, 67 * 2.54);
    assert.equal(user.weightKg, 132.5 * 0.45359237);
});

test('an unknown invite code shows "Code not found"', async () => {
    const { page } = await openSetup({ clubName: null });
    await fillField(page, 'Invite code', 'ABCD2345');
    await tapButton(page, 'Join club');
    assert.equal(await page.getByRole('alert').innerText(), 'Code not found');
});

test('an invite code works in lower case with spaces', async () => {
    const admin = await journey.createMember();
    const { page, member } = await openSetup({ clubName: null });
    await fillField(page, 'Invite code', ` ${admin.club.inviteCode.toLowerCase()} `);
    await tapButton(page, 'Join club');
    await waitForText(page, 'Before you start');
    assert.equal((await member.api.get('/me')).club.id, admin.club.id);
});

test('the creator of a club can copy its invite code', async () => {
    const { page, member, readClipboard } = await openSetup({ clubName: null });
    await submitNewClub(page, 'Hillside Lifters');
    await tapButton(page, 'Copy code');
    await waitForText(page, 'Code copied');
    assert.equal(await readClipboard(), (await member.api.get('/me')).club.inviteCode);
});

test('set-up resumes at the same step after a restart', async () => {
    const { page, relaunch } = await openProfileStep();
    await waitForText(page, 'About you');
    await relaunch();
    await waitForText(page, 'About you');
    assert.equal(await page.getByRole('img', { name: 'Step 3 of 4' }).count(), 1);
});

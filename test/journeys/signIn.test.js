import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiCalls.js';
import { fillField, getField, tapButton, waitForText } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import { createCredentials, requestSignUpCode, submitSignUpCode } from './support/signUp.js';

const journey = setUpJourney();

const requestCode = async (buttonName, email) => {
    const phone = await journey.openPhone();
    await tapButton(phone.page, 'Sign in');
    await fillField(phone.page, 'Email', email);
    await tapButton(phone.page, buttonName);
    await tapButton(phone.page, 'Send code');
    await waitForText(phone.page, 'Check your email');
    return { ...phone, code: await journey.server.mailbox.waitForCode(email) };
};

const createAppLink = (email) => {
    const { text } = journey.server.mailbox.messages.findLast(({ to }) => to.includes(email));
    return `chalkbell://sign-in?${new URLSearchParams({ email, code: text.match(/[\da-f]{64}/)[0] })}`;
};

const getSelectedTab = (page) => page.getByRole('tab', { selected: true }).innerText();

test('a wrong password is explained at its field', async () => {
    const { email } = await journey.createMember();
    const { page, signIn } = await journey.openPhone();
    await signIn({ email, password: 'not the password' });
    assert.match(await page.getByRole('alert').innerText(), /password/);
});

test('typing the emailed code signs in', async () => {
    const { email } = await journey.createMember();
    const { page, code } = await requestCode('Email me a magic link', email);
    await fillField(page, 'Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
    assert.match(await getSelectedTab(page), /Train/);
});

test('opening the emailed link signs in', async () => {
    const { email } = await journey.createMember();
    const { page, openLink } = await requestCode('Email me a magic link', email);
    await openLink(createAppLink(email));
    assert.match(await getSelectedTab(page), /Train/);
});

const openMailedPage = async (email, editFragment = (fragment) => fragment) => {
    const { server } = journey;
    await createApiClient(server.url).post('/auth/magic-link', { email });
    const { pathname, hash } = new URL((await server.mailbox.waitForMessage(email)).link);
    const { page } = await journey.openPhone();
    await page.goto(server.url + pathname + editFragment(hash));
    return page;
};

test('the mailed page hands the address and code over to the app', async () => {
    const email = 'sam+gym@school.example';
    const page = await openMailedPage(email);
    assert.equal(await page.getByRole('link').getAttribute('href'), createAppLink(email));
});

test('the mailed page shows no button for a truncated link', async () => {
    const page = await openMailedPage(createCredentials().email, (fragment) =>
        fragment.slice(0, -1),
    );
    assert.equal(await page.getByText('Open Chalkbell').isVisible(), false);
});

test("a link for someone else's address is not sent to the server", async () => {
    const [member, otherMember] = [await journey.createMember(), await journey.createMember()];
    const { page, code, openLink } = await requestCode('Email me a magic link', member.email);
    const firstVerification = page.waitForRequest('**/auth/verify');
    await openLink(createAppLink(otherMember.email));
    await fillField(page, 'Six-digit code', code);
    assert.equal((await firstVerification).postDataJSON().code, code);
});

test('signing in by code never creates an account', async () => {
    const { page, code } = await requestCode('Email me a magic link', createCredentials().email);
    await fillField(page, 'Six-digit code', code);
    assert.match(await page.getByRole('alert').innerText(), /no account/i);
});

test('a forgotten password is replaced with the emailed code', async () => {
    const { email } = await journey.createMember();
    const { password } = createCredentials();
    const { page, code } = await requestCode('Forgot password?', email);
    await fillField(page, 'Six-digit code', code);
    await fillField(page, 'New password', password);
    await tapButton(page, 'Save and sign in');
    await getSelectedTab(page);

    const api = createApiClient(journey.server.url);
    assert.equal((await api.request('POST', '/auth/password', { email, password })).status, 200);
});

test('a common password is refused and the code is kept', async () => {
    const credentials = { ...createCredentials(), password: 'password123' };
    const { page } = await journey.openPhone();
    await requestSignUpCode(page, credentials);
    await submitSignUpCode(page, journey.server.mailbox, credentials);
    assert.match(await page.getByRole('alert').innerText(), /password/i);
    assert.match(await getField(page, 'Six-digit code').inputValue(), /^\d{6}$/);
});

test('sign-up resumes at the code after a restart', async () => {
    const credentials = createCredentials();
    const { page, relaunch } = await journey.openPhone();
    await requestSignUpCode(page, credentials);
    await relaunch();
    await submitSignUpCode(page, journey.server.mailbox, credentials);
    assert.equal(await getSelectedTab(page), 'I have a code');
});

import { fillField, tapButton, waitForText } from '../../journeys/support/controls.js';
import {
    createCredentials,
    fillProfile,
    requestSignUpCode,
    submitNewClub,
    submitSignUpCode,
} from '../../journeys/support/signUp.js';

const playWelcomeScene = async ({ server, openPhone, capture }) => {
    const phone = await openPhone();
    const { page } = phone;
    const credentials = createCredentials();
    await waitForText(page, 'Chalkbell');
    await capture(phone, 'start');
    await tapButton(page, 'Sign in');
    await capture(phone, 'sign-in');
    await tapButton(page, 'Forgot password?');
    await capture(phone, 'request-code');
    await phone.relaunch();

    await requestSignUpCode(page, credentials);
    await fillField(page, 'Six-digit code', '418');
    await capture(phone, 'enter-code');
    await submitSignUpCode(page, server.mailbox, credentials);
    await fillField(page, 'Invite code', 'ABCD2345');
    await tapButton(page, 'Join club');
    await waitForText(page, 'Code not found');
    await capture(phone, 'club');
    await submitNewClub(page, 'Northfield Fitness Club');
    await capture(phone, 'invite-code');
    await tapButton(page, 'Continue');
    await capture(phone, 'disclaimer');
    await tapButton(page, 'I understand and accept');
    await fillProfile(page);
    await capture(phone, 'profile');
    await tapButton(page, 'See my targets');
    await waitForText(page, 'Your targets');
    await capture(phone, 'targets');
};

export default playWelcomeScene;

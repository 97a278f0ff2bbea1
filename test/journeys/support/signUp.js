import { randomUUID } from 'node:crypto';
import { fillField, tapButton, tapRadio, tapTab, waitForText } from './controls.js';

export const createCredentials = () => ({
    email: `${randomUUID().slice(0, 8)}@school.example`,
    password: randomUUID(),
});

export const requestSignUpCode = async (page, { email }) => {
    await tapButton(page, 'Create account');
    await fillField(page, 'Your name', 'Sam C');
    await fillField(page, 'Email', email);
    await tapButton(page, 'Send code');
    await waitForText(page, 'Check your email');
};

export const submitSignUpCode = async (page, mailbox, { email, password }) => {
    await fillField(page, 'Six-digit code', await mailbox.waitForCode(email));
    await fillField(page, 'Choose a password', password);
    await tapButton(page, 'Create account');
};

export const submitNewClub = async (page, clubName) => {
    await tapTab(page, 'Start a club');
    await fillField(page, 'Club name', clubName);
    await tapButton(page, 'Create club');
    await waitForText(page, `${clubName} is ready`);
};

export const fillProfile = async (page, { age = 16, height = '170', weight = '60' } = {}) => {
    await fillField(page, 'Birth year', String(new Date().getFullYear() - age));
    await fillField(page, 'Height', height);
    await fillField(page, 'Weight', weight);
    await tapRadio(page, 'Male');
};

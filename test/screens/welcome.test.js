import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const PASSWORD = 'purple kettle moon';

test('a new student goes from Welcome to the Train tab', async () => {
    app.launch();
    await pressButton('Create account');
    await typeText('Your name', 'Sam C');
    await typeText('Email', ' Sam@School.example ');
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await typeText('Six-digit code', await app.server.mailbox.waitForCode('sam@school.example'));
    await typeText('Choose a password', PASSWORD);
    await pressButton('Create account');
    await pressControl('tab', 'Start a club');
    await typeText('Club name', 'Hillside Lifters');
    await pressButton('Create club');
    await pressButton('Continue');
    await pressButton('I understand and accept');
    await typeText('Birth year', String(new Date().getFullYear() - 16));
    await typeText('Height', '170');
    await typeText('Weight', '60');
    await pressControl('radio', 'Male');
    await pressButton('See my targets');
    await pressButton('Start training');

    expect(await screen.findByRole('tab', { name: 'Train' })).toBeSelected();
});

test('a member signs in with their password', async () => {
    const { email } = await app.createMember({ password: PASSWORD });
    app.launch();
    await pressButton('Sign in');
    await typeText('Email', email);
    await typeText('Password', PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Train' })).toBeSelected();
});

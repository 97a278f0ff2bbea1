import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const openMeTab = async (member) => {
    const phone = await app.launchSignedIn(member);
    await pressControl('tab', 'Me');
    return phone;
};

const setSwitch = async (name, isOn) =>
    fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);

test('an under-18 is not offered calories', async () => {
    await openMeTab();
    await screen.findByText('Rest timer');
    expect(screen.queryByText(/calories|kcal|BMI/i)).toBeNull();
});

test('an adult hides calories', async () => {
    const member = await app.createMember({ profile: { birthYear: 2000 } });
    await openMeTab(member);
    await setSwitch('Show calories', false);
    await waitFor(async () => expect((await member.api.get('/me')).user.showCalories).toBe(false));
});

test('the leaderboard switch moves back when it cannot be saved', async () => {
    await openMeTab();
    app.server.faults.dropRequests();
    await setSwitch('Hide me from leaderboards', true);
    await screen.findByText(/Check your connection/);
    await waitFor(() => {
        // The native prop is `value` on iOS and `on` on Android.
        const { value, on } = screen.getByLabelText('Hide me from leaderboards').props;
        expect(value ?? on).toBe(false);
    });
});

test('a new name leaves edited targets alone', async () => {
    const { member } = await openMeTab();
    await pressButton(/^Targets/);
    await pressButton('Edit targets');
    await typeText('Protein', '110');
    await pressButton('Save targets');
    await screen.findByText('110 g');
    await pressButton('Back');
    await pressButton('Edit profile');
    await typeText('Your name', 'Sam C');
    await pressButton('Save profile');
    await screen.findByText('Profile saved');
    expect(await member.api.get('/me')).toMatchObject({
        user: { displayName: 'Sam C' },
        targets: { proteinG: 110 },
    });
});

test('a password changes only with the current one', async () => {
    await openMeTab(await app.createMember({ password: 'purple kettle moon' }));
    await pressButton('Change password');
    await typeText('Current password', 'purple kettle');
    await typeText('New password', 'orange ladder cloud');
    await pressButton('Save password');
    await screen.findByText("That isn't your current password.");
    await typeText('Current password', 'purple kettle moon');
    await pressButton('Save password');
    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test.each([
    ['Who sees what', 'Hidden from other students'],
    ['Credits', /U\.S\. Department of Agriculture/],
])('"%s" opens its page', async (rowName, text) => {
    await openMeTab();
    await pressButton(rowName);
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("Credits holds the exercise facts' licence in full", async () => {
    await openMeTab();
    await pressButton('Credits');
    await pressButton('Longhaul Fitness licence');
    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('a failed write shows an error, and no share sheet or success', async () => {
    const { fileSharer } = (await openMeTab()).services;
    fileSharer.writeFile = () => Promise.reject(new Error('ENOSPC'));
    await pressButton('Export my data');
    await screen.findByText("Everything you've logged");
    await pressButton('Export my data');
    await screen.findByText('Nothing was exported');
    expect(fileSharer.sharedFiles).toEqual([]);
    expect(screen.queryByText(/^Exported/)).toBeNull();
});

test('a slow export can be cancelled', async () => {
    const { fileSharer } = (await openMeTab()).services;
    app.server.faults.holdRequests({ path: '/me/export' });
    await pressButton('Export my data');
    await pressButton('Sets as a spreadsheet');
    await pressButton('Cancel');
    await screen.findByRole('button', { name: 'Export my data' });
    expect(fileSharer.storedFile).toBeNull();
    expect(screen.queryByText('Nothing was exported')).toBeNull();
});

test("deletion clears the phone's storage, token, reminders and export file", async () => {
    const admin = await app.createMember();
    await app.createMember({ inviteCode: admin.club.inviteCode });
    const { storage, tokenVault, notifier, fileSharer } = (await openMeTab(admin)).services;
    await setSwitch('Water reminders', true);
    await waitFor(() => expect(notifier.scheduled).not.toEqual([]));
    await pressButton('Delete account');
    await pressButton(/^Export my data first/);
    await pressButton('Export my data');
    await screen.findByText('Exported');
    await pressButton('Back');
    await pressButton('Delete my account');
    await pressButton('Continue');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete for good');
    await screen.findByText('Your account and your data have been deleted.');

    expect(JSON.stringify([...storage.rows])).not.toContain(admin.user.id);
    expect(await tokenVault.readToken()).toBeNull();
    expect(notifier.scheduled).toEqual([]);
    expect(fileSharer.storedFile).toBeNull();
});

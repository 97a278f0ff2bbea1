import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { toDay } from '../../common/rules/days.js';
import { pushChanges } from '../../dev/apiCalls.js';
import { buildEvent, getRelativeDay } from '../support/clubActivities.js';
import { createSessionChange } from '../support/syncChanges.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const logSessionToday = ({ api }) =>
    pushChanges(api, [createSessionChange({ date: toDay(Date.now()) })]);

const createAdminWithSeries = async (eventCount) => {
    const admin = await app.createMember();
    const [startsAt, ...repeatsAt] = range(eventCount).map(
        (weekIndex) => `${getRelativeDay(2 + 7 * weekIndex)}T12:00:00Z`,
    );
    await admin.api.post('/events', buildEvent({ startsAt, repeatsAt }));
    return admin;
};

test('an admin creates a challenge, joins it, sees its ranking and deletes it', async () => {
    const { member } = await app.launchSignedIn();
    await logSessionToday(member);
    await pressControl('tab', 'Club');
    await pressControl('tab', 'Challenges');
    await pressButton('New challenge');
    await typeText('Title', 'Century');
    await pressControl('radio', 'Sets');
    await typeText('Goal for each member', ' 100 ');
    await pressButton('Save challenge');
    await pressButton('Join Century');
    expect(await screen.findByText('24 of 100 sets')).toBeOnTheScreen();

    await pressButton('Ranking for Century');
    expect(await screen.findByText("You're 1st of 1")).toBeOnTheScreen();

    await pressButton(/^Admin tools/);
    await pressButton(/^Challenges/);
    await pressButton(/^100 sets/);
    await pressButton('Delete challenge');
    await pressButton('Delete for everyone');
    expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
});

test('an admin renames a whole series from the feed, then deletes one week of it', async () => {
    const { member } = await app.launchSignedIn(await createAdminWithSeries(3));
    await pressControl('tab', 'Club');
    await pressButton(/Technique session/);
    await pressButton('Edit event');
    await pressControl('radio', 'This and 2 later events');
    await typeText('Title', 'Circuits');
    await pressButton('Save event');
    await pressButton(/^Admin tools/);
    await pressButton(/^Events/);
    fireEvent.press((await screen.findAllByRole('button', { name: /Circuits/ }))[0]);
    await pressButton('Delete event');
    await pressButton('Delete only this one');
    await screen.findByText('Event deleted');

    const { items } = await member.api.get('/events');
    expect(items.map(({ title }) => title)).toEqual(['Circuits', 'Circuits']);
});

test("the calendar's switch schedules 15 reminders, and cancels them when turned off", async () => {
    const { services } = await app.launchSignedIn(await createAdminWithSeries(20));
    const setReminders = async (isOn) =>
        fireEvent(await screen.findByLabelText('Event reminders'), 'valueChange', isOn);
    await pressControl('tab', 'Club');
    await pressControl('tab', 'Calendar');
    await setReminders(true);
    await waitFor(() => expect(services.notifier.scheduled).toHaveLength(15));

    await setReminders(false);
    await waitFor(() => expect(services.notifier.scheduled).toEqual([]));
});

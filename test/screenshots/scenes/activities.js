import { range } from 'es-toolkit';
import { addDays, toDay } from '../../../common/rules/days.js';
import { pushChanges, signUpMember } from '../../../dev/apiCalls.js';
import { SAMPLE_MEMBERS } from '../../../dev/sampleClub/members.js';
import { seedChallenges, seedEvents } from '../../../dev/sampleClub/steps/activities.js';
import { tapButton, tapTab, waitForText } from '../../journeys/support/controls.js';
import { createSessionChange } from '../../support/syncChanges.js';

const SESSION_COUNTS = [3, 5, 4, 3, 2, 2, 1, 1];

const fillClub = async (server, admin) => {
    const { inviteCode } = admin.club;
    const otherMembers = await Promise.all(
        Object.values(SAMPLE_MEMBERS)
            .slice(1, SESSION_COUNTS.length)
            .map(({ displayName }) => signUpMember(server, { displayName, inviteCode })),
    );
    const members = [admin, ...otherMembers];
    const today = toDay(Date.now());
    for (const [index, { api }] of members.entries()) {
        const dates = range(SESSION_COUNTS[index]).flatMap(() =>
            [0, -20, -21].map((dayOffset) => addDays(today, dayOffset)),
        );
        await pushChanges(
            api,
            dates.map((date) => createSessionChange({ date })),
        );
    }
    const stepContext = { getMember: () => admin, getAllMembers: () => members };
    await seedEvents(stepContext);
    await seedChallenges(stepContext);
};

const playActivitiesScene = async ({ server, openSignedInPhone, capture }) => {
    const phone = await openSignedInPhone({ displayName: 'Priya Nair' });
    const { page } = phone;
    const captureWithText = async (text, screenName) => {
        await waitForText(page, text);
        await capture(phone, screenName);
    };
    await phone.openTab('Club');
    await tapTab(page, 'Leaderboard');
    await captureWithText('Nobody is on the board yet', 'leaderboard-empty');
    await tapTab(page, 'Challenges');
    await captureWithText('No challenges yet', 'challenges-empty');
    await tapTab(page, 'Calendar');
    await captureWithText('Nothing is planned for this day.', 'calendar-empty');

    await fillClub(server, phone.member);
    await tapTab(page, 'Leaderboard');
    await captureWithText('Find me', 'leaderboard');
    await tapButton(page, /^This week/);
    await captureWithText('Choose a leaderboard', 'leaderboard-menu');
    await tapButton(page, 'Close');
    await tapTab(page, 'Challenges');
    await captureWithText('On now', 'challenges');
    await page.getByText('Goal reached').scrollIntoViewIfNeeded();
    await capture(phone, 'challenges-past');
    await tapTab(page, 'Calendar');
    await captureWithText('Coming up', 'calendar');
    await tapTab(page, 'Feed');
    await page.getByText(/^Next up/).tap();
    await captureWithText('Edit event', 'event');
    await tapButton(page, 'Edit event');
    await captureWithText('Save event', 'admin-event-edit');
    await tapButton(page, 'Delete event');
    await captureWithText('Delete this event?', 'admin-event-delete');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Back');

    await tapButton(page, /^Admin tools/);
    await tapButton(page, /^Challenges/);
    await captureWithText('On now', 'admin-challenges');
    await tapButton(page, 'New challenge');
    await tapButton(page, 'Save challenge');
    await captureWithText("Title can't be empty.", 'admin-challenge-new');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await tapButton(page, /^Events/);
    await captureWithText('Open gym', 'admin-events');
    await tapButton(page, 'New event');
    await page.getByRole('switch', { name: 'Repeat weekly' }).tap();
    await captureWithText('6 events in all', 'admin-event-new');
};

export default playActivitiesScene;

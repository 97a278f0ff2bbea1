import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pushChanges } from '../../dev/apiCalls.js';
import { SCHEDULED_NOTIFICATIONS_KEY } from '../../dev/preview/localStorageKeys.js';
import { buildChallenge, buildEvent, getRelativeDay } from '../support/clubActivities.js';
import { createSessionChange } from '../support/syncChanges.js';
import { DAY_MS } from '../support/testClock.js';
import { fillField, getButton, tapButton, tapTab, waitForText } from './support/controls.js';
import { setUpJourney } from './support/journey.js';
import { logBenchPressSession } from './support/training.js';

const journey = setUpJourney();

const openPane = async (phone, segmentName) => {
    await phone.openTab('Club');
    await tapTab(phone.page, segmentName);
};

const openAdminTool = async (phone, toolName) => {
    await phone.openTab('Club');
    await tapButton(phone.page, /^Admin tools/);
    await tapButton(phone.page, toolName);
};

const logSessionToday = ({ api }) =>
    pushChanges(api, [createSessionChange({ date: getRelativeDay(0) })]);

const getLeaderboardRows = (page) => page.getByRole('group', { name: /^Rank / });

/** Makes AppState emit 'active', which refreshes what is on screen. */
const reopenApp = (phone) => phone.setNotificationPermission('granted');

const waitForReminderTimes = (page, expectedTimes) =>
    page.waitForFunction(
        ([key, expectedText]) =>
            JSON.parse(localStorage.getItem(key))
                ?.map(({ fireAt }) => new Date(fireAt).toISOString())
                .join() === expectedText,
        [SCHEDULED_NOTIFICATIONS_KEY, expectedTimes.join()],
    );

test('C1: a US phone in Los Angeles starts a new leaderboard week on Monday', async () => {
    const member = await journey.createMember();
    const logSessionOn = (date) => pushChanges(member.api, [createSessionChange({ date })]);
    await logSessionOn('2027-01-04');
    await logSessionOn('2027-01-10');
    const phone = await journey.openSignedInPhone({
        member,
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        beforeLaunch: ({ page }) => page.clock.install({ time: '2027-01-10T21:00:00-08:00' }),
    });
    await openPane(phone, 'Leaderboard');
    await waitForText(phone.page, '2 sessions');

    await logSessionOn('2027-01-11');
    await phone.page.clock.fastForward('11:00:00');
    await waitForText(phone.page, 'Sessions · 11 to 17 Jan');
    assert.equal(
        await getLeaderboardRows(phone.page).getAttribute('aria-label'),
        'Rank 1, Sam Carter (you), 1 session',
    );
});

test('S1: a session that syncs late, and twice, adds 1 to the leaderboard in view', async () => {
    const phone = await journey.openSignedInPhone();
    const { page } = phone;
    await page.route('**/api/sync', async (route) => {
        if (route.request().postDataJSON().changes.length > 0) {
            await waitForText(page, 'Nobody is on the board yet');
            await route.fetch();
        }
        await route.continue();
    });
    await logBenchPressSession(page);
    await openPane(phone, 'Leaderboard');
    assert.equal(
        await getLeaderboardRows(page).getAttribute('aria-label'),
        'Rank 1, Sam Carter (you), 1 session',
    );
});

test('a member who opts out leaves the leaderboard and is told why', async () => {
    const phone = await journey.openSignedInPhone({ timezoneId: 'UTC' });
    const { page, member } = phone;
    await logSessionToday(member);
    await openPane(phone, 'Leaderboard');
    await waitForText(page, "You're 1st of 1");

    await member.api.patch('/me', { leaderboardOptOut: true });
    await reopenApp(phone);
    await waitForText(page, "You're hidden from leaderboards");
    assert.equal(await getLeaderboardRows(page).count(), 0);
});

test('a member joins a challenge, sees their progress and rank, then leaves', async () => {
    const admin = await journey.createMember();
    await admin.api.post(
        '/challenges',
        buildChallenge({ title: 'Sets', metric: 'sets', goal: 20 }),
    );
    const phone = await journey.openSignedInPhone({ inviteCode: admin.club.inviteCode });
    const { page, member } = phone;
    await logSessionToday(member);
    await openPane(phone, 'Challenges');
    await tapButton(page, 'Join Sets');
    await waitForText(page, '24 of 20 sets');
    assert.equal(await getButton(page, 'Edit Sets').count(), 0);

    await tapButton(page, 'Ranking for Sets');
    await waitForText(page, '24 sets');
    await tapTab(page, 'Challenges');
    await tapButton(page, 'Leave Sets');
    await getButton(page, 'Join Sets').waitFor();
});

test("moving a challenge's first day past its last keeps its length", async () => {
    const member = await journey.createMember();
    await member.api.post(
        '/challenges',
        buildChallenge({ startDate: getRelativeDay(0), endDate: getRelativeDay(6) }),
    );
    const phone = await journey.openSignedInPhone({ member });
    await openPane(phone, 'Challenges');
    await tapButton(phone.page, 'Edit Ten sessions');
    await tapButton(phone.page, /^First day, /);
    await phone.pickDate(getRelativeDay(10));
    await tapButton(phone.page, 'Save challenge');
    await waitForText(phone.page, 'Challenge saved');

    const [{ startDate, endDate }] = (await member.api.get('/challenges')).items;
    assert.deepEqual([startDate, endDate], [getRelativeDay(10), getRelativeDay(16)]);
});

test('a weekly event keeps its local time, and a retried save creates it once', async () => {
    const phone = await journey.openSignedInPhone({ timezoneId: 'Europe/London' });
    const { page, member } = phone;
    await openAdminTool(phone, /^Events/);
    await tapButton(page, 'New event');
    await fillField(page, 'Title', 'Open gym');
    await tapButton(page, /^Date, /);
    await phone.pickDate('2027-03-26');
    await tapButton(page, /^Time, /);
    await phone.pickTime('15:45');
    await page.getByRole('switch', { name: 'Repeat weekly' }).tap();
    await tapButton(page, /^Repeat until, /);
    await phone.pickDate('2027-04-02');

    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route('**/api/events', dropResponse, { times: 1 });
    await tapButton(page, 'Save event');
    await waitForText(page, /^Can't reach Chalkbell/);
    await tapButton(page, 'Save event');
    await waitForText(page, 'Event saved');
    assert.deepEqual(
        (await member.api.get('/events')).items.map(({ startsAt }) => startsAt),
        ['2027-03-26T15:45:00.000Z', '2027-04-02T14:45:00.000Z'],
    );
});

/** A member's phone that has a reminder at 14:45 UTC on `day`, for the event `id`. */
const setUpReminder = async () => {
    const admin = await journey.createMember();
    const day = getRelativeDay(2);
    const { id } = await admin.api.post('/events', buildEvent({ startsAt: `${day}T15:45:00Z` }));
    const phone = await journey.openSignedInPhone({ inviteCode: admin.club.inviteCode });
    const { page } = phone;
    await phone.openTab('Club');
    await tapButton(page, /Technique session/);
    await page.getByRole('switch', { name: 'Event reminders' }).tap();
    await waitForReminderTimes(page, [`${day}T14:45:00.000Z`]);
    return { admin, phone, day, id };
};

test('a reminder follows an edit and a cancellation at the next refresh', async () => {
    const { admin, phone, day, id } = await setUpReminder();
    const { page } = phone;
    await admin.api.put(`/events/${id}`, buildEvent({ startsAt: `${day}T17:00:00Z` }));
    await phone.relaunch();
    await waitForReminderTimes(page, [`${day}T16:00:00.000Z`]);

    await admin.api.delete(`/events/${id}`);
    await reopenApp(phone);
    await waitForReminderTimes(page, []);
});

test("a removed member's reminders are cancelled", async () => {
    const { admin, phone } = await setUpReminder();
    await admin.api.delete(`/members/${phone.member.user.id}`);
    await reopenApp(phone);
    await waitForReminderTimes(phone.page, []);
});

test('offline after a restart a week later, each pane shows what it last had', async () => {
    const member = await journey.createMember();
    const challenge = buildChallenge({ endDate: getRelativeDay(20) });
    const { id } = await member.api.post('/challenges', challenge);
    await member.api.post(`/challenges/${id}/join`);
    await member.api.post('/events', buildEvent({ startsAt: `${getRelativeDay(40)}T15:45:00Z` }));
    await logSessionToday(member);
    const phone = await journey.openSignedInPhone({ member, timezoneId: 'UTC' });
    const visitPanes = async (weekTitle) => {
        await openPane(phone, 'Leaderboard');
        await waitForText(phone.page, "You're 1st of 1");
        await waitForText(phone.page, weekTitle);
        await tapTab(phone.page, 'Calendar');
        await waitForText(phone.page, 'Technique session');
        await tapTab(phone.page, 'Challenges');
        await waitForText(phone.page, '1 of 10 sessions');
    };
    await visitPanes('This week');

    await phone.goOffline();
    await phone.page.clock.install({ time: Date.now() + 7 * DAY_MS });
    await phone.relaunch();
    await visitPanes('An earlier week');
    await waitForText(phone.page, 'Offline');
    assert.equal(await getButton(phone.page, 'Leave Ten sessions').isDisabled(), true);
});

test('"Find me" scrolls to the last row of a leaderboard of 2,000', async () => {
    const phone = await journey.openSignedInPhone({ timezoneId: 'UTC' });
    const { page, member } = phone;
    await logSessionToday(member);
    await journey.server.pool.query(
        `WITH members AS (
             INSERT INTO users (email, display_name, club_id)
             SELECT number || '@school.example', 'Member ' || number, $1
             FROM generate_series(1, 1999) AS number RETURNING id)
         INSERT INTO daily_activity SELECT id, $2, 2, 40, false FROM members`,
        [member.club.id, getRelativeDay(0)],
    );
    await openPane(phone, 'Leaderboard');
    await tapButton(page, /^You're 2000th of 2,000/);
    await page.getByRole('group', { name: 'Rank 2000, Sam Carter (you), 1 session' }).waitFor();
    assert.ok((await getLeaderboardRows(page).count()) < 100);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import {
    COMMENT_BODY,
    POST_BODY,
    listBodies,
    sendReports,
    setRole,
} from '../support/clubFixture.js';
import {
    fillField,
    getButton,
    getField,
    getText,
    tapButton,
    tapRadio,
    waitForText,
    waitForTextRemoval,
} from './support/controls.js';
import {
    createClubWithPost,
    openClubTab,
    openReportForm,
    submitReport,
    tapRow,
} from './support/feed.js';
import { setUpJourney } from './support/journey.js';

const journey = setUpJourney();

// The feed polls every 15 s.
const POLL_TIMEOUT_MS = 45_000;
const NETWORK_ERROR = /^Can't reach Chalkbell/;

/** The server handles the next POST to `urlPattern`, but the phone gets no response. */
const dropNextPostResponse = (page, urlPattern) => {
    let isDropped = false;
    return page.route(urlPattern, async (route) => {
        if (isDropped || route.request().method() !== 'POST') {
            return route.continue();
        }
        isDropped = true;
        await route.fetch();
        return route.abort();
    });
};

const reconnectPhone = async (phone) => {
    await phone.goOffline();
    await phone.goOnline();
};

test('check 7: an admin posts, a member reacts and comments, and both see the counts', async () => {
    const admin = await journey.createMember({ displayName: 'Priya Nair' });
    const { page: adminPage } = await openClubTab(journey, admin);
    await waitForText(adminPage, 'No announcements yet');
    await tapButton(adminPage, 'Write an announcement');
    await fillField(adminPage, 'Announcement', POST_BODY);
    await tapButton(adminPage, 'Post');
    await getButton(adminPage, '0 comments').waitFor();

    const member = await journey.createMember({ inviteCode: admin.club.inviteCode });
    const { page } = await openClubTab(journey, member);
    await waitForText(page, POST_BODY);
    await tapButton(page, 'Fire, 0');
    await tapButton(page, '0 comments');
    await fillField(page, 'Your comment', 'See you there');
    await tapButton(page, 'Send comment');
    await waitForText(page, '1 comment');
    await tapButton(page, 'Back');

    await getButton(page, 'Fire, 1, including you').waitFor();
    await getButton(page, '1 comment').waitFor();
    await getButton(adminPage, '1 comment').waitFor({ timeout: POLL_TIMEOUT_MS });
    await getButton(adminPage, 'Fire, 1').waitFor();
});

test('check 8: three reports hide a comment, and keeping it from the queue restores it', async () => {
    const { admin, members, post } = await createClubWithPost(journey, [
        'Ben',
        'Mei',
        'Zoë',
        'Kofi',
    ]);
    const [author, ...reporters] = members;
    await author.api.post(`/posts/${post.id}/comments`, { body: COMMENT_BODY });
    let page;
    for (const reporter of reporters) {
        ({ page } = await openClubTab(journey, reporter));
        await tapButton(page, '1 comment');
        await openReportForm(page, 'Ben');
        await submitReport(page);
        await tapButton(page, 'Done');
    }
    await waitForText(page, 'No comments yet');

    const { page: adminPage } = await openClubTab(journey, admin);
    await tapButton(adminPage, 'Admin tools, 1 to review');
    await tapRow(adminPage, 'Report queue');
    await waitForText(adminPage, COMMENT_BODY);
    await waitForText(adminPage, 'Bullying or unkind × 3');
    await tapButton(adminPage, 'Keep');
    await tapButton(adminPage, 'Keep comment');
    await waitForText(adminPage, 'Nothing to review');

    await tapButton(page, 'Back');
    await tapButton(page, '1 comment');
    await waitForText(page, COMMENT_BODY);
});

test('check 9: a member sees no admin tools, and a direct admin call is forbidden', async () => {
    const { members } = await createClubWithPost(journey, ['Sam']);
    const { page } = await openClubTab(journey, members[0]);
    await waitForText(page, POST_BODY);
    assert.equal(await getButton(page, /Admin tools|Write an announcement/).count(), 0);
    await tapButton(page, "Options for Priya Nair's announcement");
    await waitForText(page, 'Report announcement');
    assert.equal(await getButton(page, /Edit|Delete/).count(), 0);

    const { status, body } = await members[0].api.request('POST', '/posts', { body: 'Hi' });
    assert.deepEqual([status, body.error], [403, 'forbidden']);
});

test('a reaction shows before the response, and rolls back when the request fails', async () => {
    const { admin } = await createClubWithPost(journey, []);
    const { page } = await openClubTab(journey, admin);
    const heldRoute = new Promise((resolve) => page.route('**/reaction', resolve));
    await tapButton(page, 'Clap, 0');
    await getButton(page, 'Clap, 1, including you').waitFor();
    await (await heldRoute).abort();
    await waitForText(page, NETWORK_ERROR);
    await getButton(page, 'Clap, 0').waitFor();
});

test('an announcement that is corrected and retried after a lost response posts once', async () => {
    const { admin } = await createClubWithPost(journey, []);
    const phone = await openClubTab(journey, admin);
    const { page } = phone;
    await dropNextPostResponse(page, '**/posts');
    await tapButton(page, 'Write an announcement');
    await fillField(page, 'Announcement', 'Bring watr.');
    await tapButton(page, 'Post');
    await waitForText(page, NETWORK_ERROR);
    assert.equal(await getField(page, 'Announcement').inputValue(), 'Bring watr.');
    await fillField(page, 'Announcement', 'Bring water.');
    await reconnectPhone(phone);
    await tapButton(page, 'Post');
    await waitForText(page, 'Announcement posted');
    assert.deepEqual(await listBodies(admin, '/feed'), ['Bring water.', POST_BODY]);
});

test('a comment that is retried after a lost response posts once', async () => {
    const { admin, post } = await createClubWithPost(journey, []);
    const phone = await openClubTab(journey, admin);
    const { page } = phone;
    await dropNextPostResponse(page, '**/comments');
    await tapButton(page, '0 comments');
    await fillField(page, 'Your comment', 'Room 4');
    await tapButton(page, 'Send comment');
    await waitForText(page, NETWORK_ERROR);
    await reconnectPhone(phone);
    await tapButton(page, 'Send comment');
    await page.waitForFunction(() => document.querySelector('textarea').value === '');
    assert.deepEqual(await listBodies(admin, `/posts/${post.id}/comments`), ['Room 4']);
});

test('after an offline restart, the feed and comments show and posting is disabled', async () => {
    const { admin, post } = await createClubWithPost(journey, []);
    await admin.api.post(`/posts/${post.id}/comments`, { body: 'Room 4' });
    const phone = await openClubTab(journey, admin);
    const { page } = phone;
    await tapButton(page, '1 comment');
    await waitForText(page, 'Room 4');
    await tapButton(page, 'Back');
    await phone.goOffline();
    await phone.relaunch();
    await phone.openTab('Club');
    await waitForText(page, 'Offline');
    assert.equal(await getButton(page, 'Write an announcement').isDisabled(), true);
    await tapButton(page, '1 comment');
    await waitForText(page, 'Room 4');
    await fillField(page, 'Your comment', 'Thanks');
    assert.equal(await getButton(page, 'Send comment').isDisabled(), true);
});

test('scrolling the feed loads older pages', async () => {
    const { admin } = await createClubWithPost(journey, []);
    const scope = { clubId: admin.club.id, userId: admin.user.id, now: new Date() };
    for (const index of range(22)) {
        await journey.server.models.posts.insertPost({ ...scope, body: `News ${index}` });
    }
    const { page } = await openClubTab(journey, admin);
    for (const index of range(22).reverse()) {
        await getText(page, `News ${index}`).scrollIntoViewIfNeeded();
    }
    await waitForText(page, POST_BODY);
});

test('a reported announcement stays collapsed for its reporter until they ask to see it', async () => {
    const { members, post } = await createClubWithPost(journey, ['Mei']);
    await sendReports(members, post);
    const { page } = await openClubTab(journey, members[0]);
    await waitForText(page, 'You reported this announcement');
    assert.equal(await getText(page, POST_BODY).count(), 0);
    await tapButton(page, 'Show');
    await waitForText(page, POST_BODY);
});

test('an admin who is demoted with the tools open sees "forbidden" on the next call', async () => {
    const { admin, members } = await createClubWithPost(journey, ['Marcus']);
    await setRole(admin, members[0], 'admin');
    const { page } = await openClubTab(journey, members[0]);
    await tapButton(page, 'Admin tools');
    await waitForText(page, '2 members · 2 admins');
    await setRole(admin, members[0], 'member');
    await tapRow(page, 'Report queue');
    await waitForText(page, 'Access forbidden');
    await tapButton(page, 'Close');
    await waitForText(page, POST_BODY);
    assert.equal(await getButton(page, /Admin tools/).count(), 0);
});

test('the last admin picks a successor, leaves and is offered another club', async () => {
    const { admin, members } = await createClubWithPost(journey, ['Marcus', 'Zoë']);
    const { page } = await openClubTab(journey, admin);
    await tapButton(page, 'Members');
    await tapButton(page, 'Leave club');
    await tapRadio(page, 'Zoë');
    await tapButton(page, 'Leave club');
    await waitForText(page, "You're not in a club");
    await waitForTextRemoval(page, POST_BODY);
    assert.equal((await members[1].api.get('/me')).user.role, 'admin');
});

test('a post that is confirmed after its editor was left closes no other screen', async () => {
    const { admin } = await createClubWithPost(journey, []);
    const { page } = await openClubTab(journey, admin);
    const heldRoute = new Promise((resolve) => page.route('**/posts', resolve));
    await tapButton(page, 'Admin tools');
    await tapRow(page, 'New announcement');
    await fillField(page, 'Announcement', 'Bring water.');
    await tapButton(page, 'Post');
    await tapButton(page, 'Back');
    await tapButton(page, 'Discard changes');
    await (await heldRoute).continue();
    await waitForText(page, 'Announcement posted');
    await tapRow(page, 'Report queue');
    await waitForText(page, 'Nothing to review');
});

test('deleting an announcement that has already been deleted succeeds', async () => {
    const { admin, post } = await createClubWithPost(journey, []);
    const { page } = await openClubTab(journey, admin);
    await tapButton(page, "Options for Priya Nair's announcement");
    await tapRow(page, 'Delete announcement');
    await admin.api.delete(`/posts/${post.id}`);
    await tapButton(page, 'Delete');
    await waitForText(page, 'Announcement deleted');
});

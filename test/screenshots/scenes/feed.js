import { fillField, tapButton, tapRadio, waitForText } from '../../journeys/support/controls.js';
import {
    createClubWithPost,
    openClubTab,
    openReportForm,
    submitReport,
    tapRow,
} from '../../journeys/support/feed.js';
import { sendReports } from '../../support/clubFixture.js';

const MEMBER_NAMES = [
    'Mei Lin',
    'Ben Hughes',
    'Alexandra Featherstone-Whitlock',
    'Zoë O’Connell',
    'Kofi Mensah',
    'Tomasz Wójcik',
];
const REACTIONS = ['strong', 'strong', 'fire', 'strong', 'clap', 'fire'];

const createActiveClub = async (environment) => {
    const { admin, members } = await createClubWithPost(environment, MEMBER_NAMES);
    const [, ben, alexandra, ...reporters] = members;
    const post = await admin.api.post('/posts', {
        body: 'The January challenge is open: 10 sessions by the 31st. Any session counts, even a short one at home.',
    });
    for (const [index, { api }] of members.entries()) {
        await api.put(`/posts/${post.id}/reaction`, { type: REACTIONS[index] });
    }
    const sendComment = ({ api }, body) => api.post(`/posts/${post.id}/comments`, { body });
    await sendComment(alexandra, 'Does a stretching session count?');
    await sendComment(admin, 'Yes, as long as you log it and tick a set.');
    await sendComment(ben, "Some people won't even manage one.");
    const hiddenComment = await sendComment(ben, 'Year 7s should stay at home.');
    await sendReports(reporters.slice(1), hiddenComment);
    await sendReports([reporters[0]], hiddenComment, {
        reason: 'Pretending to be someone else',
        note: 'This keeps happening.',
    });
    await ben.api.patch('/me', { displayName: 'Ben H' });
    return { admin, member: members[0] };
};

const captureMemberScreens = async (phone, capture) => {
    const { page } = phone;
    await waitForText(page, /January challenge/);
    await capture(phone, 'member-feed');
    await tapButton(page, '3 comments');
    await waitForText(page, /stretching/);
    await capture(phone, 'member-post');
    await openReportForm(page, 'Ben H');
    await capture(phone, 'member-report');
    await submitReport(page);
    await capture(phone, 'member-report-sent');
    await tapButton(page, 'Done');
    await fillField(page, 'Your comment', 'Count me in. '.repeat(36));
    await capture(phone, 'member-reported');
    await phone.goOffline();
    await phone.relaunch();
    await phone.openTab('Club');
    await tapButton(page, '0 comments');
    await waitForText(page, 'Offline');
    await capture(phone, 'member-offline');
    await phone.goOnline();
    await tapButton(page, 'Back');
    await tapButton(page, 'Members');
    await tapButton(page, 'Leave club');
    await capture(phone, 'member-leave');
    await tapButton(page, 'Leave club');
    await waitForText(page, "You're not in a club");
    await capture(phone, 'member-no-club');
};

const captureAdminScreens = async (phone, capture) => {
    const { page } = phone;
    await tapButton(page, '0 comments');
    await waitForText(page, 'No comments yet');
    await tapButton(page, "Options for Priya Nair's announcement");
    await capture(phone, 'admin-post-menu');
    await tapButton(page, 'Edit announcement');
    await capture(phone, 'admin-editor');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await capture(phone, 'admin-feed');
    await tapRow(page, 'Admin tools');
    await capture(phone, 'admin-tools');
    await tapRow(page, 'Report queue');
    await capture(phone, 'admin-queue');
    await tapButton(page, 'Remove Ben H from the club');
    await capture(phone, 'admin-remove-member');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Back');
    await tapRow(page, 'Members and roles');
    await capture(phone, 'admin-members');
    await tapButton(page, 'Leave club');
    await fillField(page, 'Search members', 'zoe');
    await tapRadio(page, 'Zoë O’Connell');
    await fillField(page, 'Search members', '');
    await capture(phone, 'admin-successor');
};

const captureEmptyScreens = async (phone, capture) => {
    const { page } = phone;
    await waitForText(page, 'No announcements yet');
    await capture(phone, 'empty-feed');
    await tapButton(page, 'Admin tools');
    await tapRow(page, 'Report queue');
    await waitForText(page, 'Nothing to review');
    await capture(phone, 'empty-queue');
};

const playFeedScene = async ({ capture, ...environment }) => {
    const { admin, member } = await createActiveClub(environment);
    await captureAdminScreens(await openClubTab(environment, admin), capture);
    await captureMemberScreens(await openClubTab(environment, member), capture);
    await captureEmptyScreens(await openClubTab(environment), capture);
};

export default playFeedScene;

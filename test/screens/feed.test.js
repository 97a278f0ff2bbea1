import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    COMMENT_BODY,
    POST_BODY,
    createClubWithComment,
    listBodies,
    listItems,
    sendReports,
} from '../support/clubFixture.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const openClubTab = async (member) => {
    await app.launchSignedIn(member);
    await pressControl('tab', 'Club');
};

test('a member reports a comment and no longer sees it', async () => {
    const { readers } = await createClubWithComment(app.server);
    await openClubTab(readers[0]);
    await pressButton('1 comment');
    await pressButton("Options for Member 0's comment");
    await pressButton(/Report comment/);
    await pressControl('radio', /Bullying or unkind/);
    await typeText('Anything to add? (optional)', 'It is about me.');
    await pressButton('Send report');
    await pressButton('Done');

    await screen.findByText('You reported this comment');
    expect(screen.queryByText(COMMENT_BODY)).toBeNull();
});

test('leaving a report that has a reason warns that it is unsent', async () => {
    const { readers } = await createClubWithComment(app.server);
    await openClubTab(readers[0]);
    await pressButton("Options for Priya Nair's announcement");
    await pressButton(/Report announcement/);
    await pressControl('radio', /Bullying or unkind/);
    await pressButton('Back');

    expect(await screen.findByText("Your report hasn't been sent yet.")).toBeOnTheScreen();
});

test("tapping an announcement's text opens its comments", async () => {
    const { author } = await createClubWithComment(app.server, 0);
    await openClubTab(author);
    fireEvent.press(await screen.findByText(POST_BODY));

    expect(await screen.findByText(COMMENT_BODY)).toBeOnTheScreen();
});

test('a member deletes their own comment', async () => {
    const { author } = await createClubWithComment(app.server);
    await openClubTab(author);
    await pressButton('1 comment');
    await pressButton("Options for Member 0's comment");
    await pressButton(/Delete comment/);
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('an admin edits an announcement', async () => {
    const { admin } = await createClubWithComment(app.server);
    await openClubTab(admin);
    await pressButton("Options for Priya Nair's announcement");
    await pressButton(/Edit announcement/);
    await typeText('Announcement', 'Moved to Monday.');
    await pressButton('Save changes');

    await screen.findByText(/Edited/);
    expect(await listBodies(admin, '/feed')).toEqual(['Moved to Monday.']);
});

test("an admin removes a reported comment's author, then the comment", async () => {
    const { admin, readers, comment } = await createClubWithComment(app.server);
    await sendReports(readers, comment);
    await openClubTab(admin);
    await pressButton('Admin tools, 1 to review');
    await pressButton(/Report queue/);
    await pressButton('Remove Member 0 from the club');
    await pressButton('Remove from club');
    await screen.findByText("They aren't in the club any more.");
    await pressButton(/Remove$/);
    await pressButton('Remove comment');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('an admin replaces the invite code', async () => {
    const admin = await app.createMember();
    await openClubTab(admin);
    await pressButton('Admin tools');
    await pressButton('Replace code');
    await pressButton('Get a new code');

    await waitFor(() => expect(screen.queryAllByText(admin.club.inviteCode).length).toBe(0));
    expect(screen.getByText((await admin.api.get('/me')).club.inviteCode)).toBeOnTheScreen();
});

test('an admin promotes a member, and can then leave without naming a successor', async () => {
    const { admin, author } = await createClubWithComment(app.server, 0);
    await openClubTab(admin);
    await pressButton('Members');
    await pressButton('Leave club');
    await screen.findByRole('radio', { name: /Member 0/ });
    await pressButton('Stay');
    await pressButton('Options for Member 0');
    await pressButton(/Make admin/);
    await screen.findByText('Make Member 0 an admin?');
    await pressButton('Make admin');
    await pressButton('Leave club');
    await screen.findByText('Leave this club?');
    await pressButton('Leave club');

    await screen.findByText("You're not in a club");
    expect(await listItems(author, '/members')).toMatchObject([{ role: 'admin' }]);
});

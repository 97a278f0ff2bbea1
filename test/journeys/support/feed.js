import { POST_BODY } from '../../support/clubFixture.js';
import { tapButton, tapRadio, waitForText } from './controls.js';

/** `{ admin, members, post }`: Priya Nair's club, with one member per name and one post. */
export const createClubWithPost = async ({ createMember }, displayNames) => {
    const admin = await createMember({ displayName: 'Priya Nair' });
    const { inviteCode } = admin.club;
    const members = await Promise.all(
        displayNames.map((displayName) => createMember({ displayName, inviteCode })),
    );
    return { admin, members, post: await admin.api.post('/posts', { body: POST_BODY }) };
};

export const openClubTab = async ({ openSignedInPhone }, member) => {
    const phone = await openSignedInPhone({ member });
    await phone.openTab('Club');
    return phone;
};

/** Taps the button whose name starts with `title`, such as a row with a subtitle. */
export const tapRow = (page, title) => tapButton(page, new RegExp(`^${title}`));

export const openReportForm = async (page, authorName) => {
    await tapButton(page, `Options for ${authorName}'s comment`);
    await tapRow(page, 'Report comment');
    await tapRadio(page, 'Bullying or unkind');
};

export const submitReport = async (page) => {
    await tapButton(page, 'Send report');
    await waitForText(page, 'Thanks for speaking up');
};

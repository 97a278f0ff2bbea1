import { range } from 'es-toolkit';
import { signUpMember } from '../../dev/apiCalls.js';

export const POST_BODY = 'Squat clinic on Friday.';
export const COMMENT_BODY = 'Nobody wants you there.';

/** A new club: `{ admin, members }`, with `members` in the order in which they joined. */
export const createClub = async (server, memberCount) => {
    const admin = await signUpMember(server, { displayName: 'Priya Nair', clubName: 'Lifters' });
    const members = await Promise.all(
        range(memberCount).map((index) => signUpMember(server, { displayName: `Member ${index}` })),
    );
    for (const { api } of members) {
        await api.post('/clubs/join', { inviteCode: admin.club.inviteCode });
    }
    return { admin, members };
};

/** A club with the admin's `post`, the `author`'s `comment` under it, and other members, `readers`. */
export const createClubWithComment = async (server, readerCount = 1) => {
    const { admin, members } = await createClub(server, readerCount + 1);
    const [author, ...readers] = members;
    const post = await admin.api.post('/posts', { body: POST_BODY });
    const comment = await author.api.post(`/posts/${post.id}/comments`, { body: COMMENT_BODY });
    return { admin, author, readers, post, comment };
};

/** The `targetType` and `targetId` of a post or comment. */
export const toTarget = (item) => ({
    targetType: item.postId ? 'comment' : 'post',
    targetId: item.id,
});

export const sendReports = (reporters, item, fields) =>
    Promise.all(
        reporters.map(({ api }) =>
            api.post('/reports', { ...toTarget(item), reason: 'Bullying or unkind', ...fields }),
        ),
    );

export const setRole = (admin, member, role) =>
    admin.api.patch(`/members/${member.user.id}`, { role });

export const listItems = async ({ api }, path) => (await api.get(path)).items;

export const listBodies = async (member, path) =>
    (await listItems(member, path)).map(({ body }) => body);

export const getStatus = async ({ api }, method, path, body) =>
    (await api.request(method, path, body)).status;

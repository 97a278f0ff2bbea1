// Locks, triggers and foreign keys, which only PostgreSQL has.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { REACTION_TYPES } from '../../common/rules/feed.js';
import {
    COMMENT_BODY,
    createClub,
    createClubWithComment,
    getStatus,
    listBodies,
    listItems,
    sendReports,
    setRole,
    toTarget,
} from '../support/clubFixture.js';
import { startTestServer } from '../support/testServer.js';

const ROUND_COUNT = 8;

const server = await startTestServer();
after(server.stop);

const listAdminIds = async ({ club }) =>
    (await server.models.members.listMembers(club.id))
        .filter(({ role }) => role === 'admin')
        .map(({ id }) => id);

describe('simultaneous requests', () => {
    it('hide a comment that three members report', async () => {
        const { author, readers, post } = await createClubWithComment(server, 3);
        const commentsPath = `/posts/${post.id}/comments`;
        for (const round of range(ROUND_COUNT)) {
            await sendReports(readers, await author.api.post(commentsPath, { body: `${round}` }));
        }
        assert.deepEqual(await listBodies(author, commentsPath), [COMMENT_BODY]);
    });

    it('leave one admin when two demote each other', async () => {
        const { admin, members } = await createClub(server, 1);
        let [winner, loser] = [admin, members[0]];
        const demoteAdmin = (caller, { user }) =>
            getStatus(caller, 'PATCH', `/members/${user.id}`, { role: 'member' });
        for (const round of range(ROUND_COUNT)) {
            await setRole(winner, loser, 'admin');
            const [status] = await Promise.all([
                demoteAdmin(winner, loser),
                demoteAdmin(loser, winner),
            ]);
            [winner, loser] = status === 200 ? [winner, loser] : [loser, winner];
            assert.deepEqual(await listAdminIds(admin), [winner.user.id], `round ${round}`);
        }
    });

    it('leave one admin when every admin tries to leave', async () => {
        const { admin, members } = await createClub(server, 4);
        const promotedMembers = members.slice(1);
        await Promise.all(promotedMembers.map((member) => setRole(admin, member, 'admin')));
        const statuses = await Promise.all(
            [admin, ...promotedMembers].map((caller) => getStatus(caller, 'POST', '/clubs/leave')),
        );
        assert.deepEqual(statuses.sort(), [204, 204, 204, 409]);
    });

    it('apply one of two opposite resolutions', async () => {
        const { admin, readers, post, comment } = await createClubWithComment(server, 3);
        await sendReports(readers, comment);
        const [keepStatus, removeStatus] = await Promise.all(
            ['kept', 'removed'].map((state) =>
                getStatus(admin, 'POST', '/reports/resolve', { ...toTarget(comment), state }),
            ),
        );
        const { commentCount } = await admin.api.get(`/posts/${post.id}`);
        assert.deepEqual([keepStatus, removeStatus], commentCount === 1 ? [200, 404] : [404, 200]);
    });

    it('count one reaction per member', async () => {
        const { readers, post } = await createClubWithComment(server, 4);
        const sendReactions = (type) =>
            readers.map(({ api }) => api.put(`/posts/${post.id}/reaction`, { type }));
        await Promise.all(REACTION_TYPES.flatMap(sendReactions));
        await Promise.all(sendReactions('clap'));
        const { reactions } = await readers[0].api.get(`/posts/${post.id}`);
        assert.deepEqual(reactions, { strong: 0, fire: 0, clap: 4, heart: 0 });
    });
});

describe('deleting an account', () => {
    it("takes the author's reported comment from the queue", async () => {
        const { admin, author, readers, comment } = await createClubWithComment(server, 3);
        await sendReports(readers, comment);
        await author.api.delete('/me');
        assert.deepEqual(await listItems(admin, '/reports'), []);
    });

    it("leaves the author's reported post in the queue without its earlier text", async () => {
        const { admin, author, readers, post } = await createClubWithComment(server);
        await sendReports(readers, post);
        await admin.api.patch(`/posts/${post.id}`, { body: 'Edited' });
        await admin.api.delete('/me');
        const [{ body, authorName, earlierAuthorNames }] = await listItems(author, '/reports');
        assert.deepEqual([body, authorName, earlierAuthorNames], ['Edited', 'Former admin', []]);
    });

    it('leaves a hidden comment for an admin to keep after every reporter has gone', async () => {
        const { admin, readers, post, comment } = await createClubWithComment(server, 3);
        await sendReports(readers, comment);
        await Promise.all(readers.map(({ api }) => api.delete('/me')));
        assert.deepEqual(await listBodies(admin, '/reports'), [COMMENT_BODY]);
        await admin.api.post('/reports/resolve', { ...toTarget(comment), state: 'kept' });
        assert.deepEqual(await listBodies(admin, `/posts/${post.id}/comments`), [COMMENT_BODY]);
    });
});

describe('the last member leaving', () => {
    it("deletes the club's posts, comments and reports", async () => {
        const { admin, author, readers, comment } = await createClubWithComment(server);
        await sendReports(readers, comment);
        for (const { api } of [author, ...readers, admin]) {
            await api.post('/clubs/leave');
        }
        const { rowCount } = await server.pool.query(
            `SELECT id FROM report_targets WHERE club_id = $1
             UNION ALL SELECT id FROM reports WHERE club_id = $1`,
            [admin.club.id],
        );
        assert.equal(rowCount, 0);
    });
});

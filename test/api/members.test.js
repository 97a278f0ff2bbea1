import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { pullChanges, pushChanges } from '../../dev/apiCalls.js';
import { describeOnBothServers } from '../support/bothServers.js';
import { createClub, getStatus, listBodies, listItems, setRole } from '../support/clubFixture.js';
import { createDrinkChange, createSessionChange } from '../support/syncChanges.js';

describeOnBothServers('membership', (server) => {
    let admin, member;
    beforeEach(async () => {
        const club = await createClub(server, 1);
        admin = club.admin;
        [member] = club.members;
    });

    const joinWithCode = ({ inviteCode }) =>
        getStatus(member, 'POST', '/clubs/join', { inviteCode });

    it('shows even an admin only names and roles', async () => {
        assert.deepEqual(await listItems(admin, '/members'), [
            { id: admin.user.id, displayName: 'Priya Nair', role: 'admin' },
            { id: member.user.id, displayName: 'Member 0', role: 'member' },
        ]);
    });

    it('applies a change of role on the next call', async () => {
        await setRole(admin, member, 'admin');
        assert.equal(await getStatus(member, 'GET', '/reports'), 200);
        await setRole(admin, member, 'member');
        assert.equal(await getStatus(member, 'GET', '/reports'), 403);
    });

    it('stops the last admin from demoting or removing themselves', async () => {
        const path = `/members/${admin.user.id}`;
        assert.equal(await getStatus(admin, 'PATCH', path, { role: 'member' }), 409);
        assert.equal(await getStatus(admin, 'DELETE', path), 409);
    });

    it('stops the last admin from leaving without another member as successor', async () => {
        for (const successorId of [undefined, admin.user.id, randomUUID()]) {
            assert.equal(await getStatus(admin, 'POST', '/clubs/leave', { successorId }), 409);
        }
    });

    it('promotes the successor when the last admin leaves', async () => {
        await admin.api.post('/clubs/leave', { successorId: member.user.id });
        assert.deepEqual(await listItems(member, '/members'), [
            { id: member.user.id, displayName: 'Member 0', role: 'admin' },
        ]);
    });

    it('makes an admin who leaves and rejoins a member', async () => {
        await setRole(admin, member, 'admin');
        await member.api.post('/clubs/leave');
        await joinWithCode(admin.club);
        const { user } = await member.api.get('/me');
        assert.deepEqual([user.clubId, user.role], [admin.club.id, 'member']);
    });

    it('deletes a club that everyone has left', async () => {
        await member.api.post('/clubs/leave');
        await admin.api.post('/clubs/leave');
        assert.equal(await server.models.clubs.findClub(admin.club.id), null);
    });

    it("keeps a member's logs and sync after they leave", async () => {
        await pushChanges(member.api, [createSessionChange()]);
        await member.api.post('/clubs/leave');
        await pushChanges(member.api, [createDrinkChange()]);
        const { changes } = await pullChanges(member.api);
        assert.deepEqual(
            changes.map(({ type }) => type),
            ['session', 'drink'],
        );
    });

    it('accepts only the new invite code after a replacement', async () => {
        await member.api.post('/clubs/leave');
        const club = await admin.api.post('/clubs/invite-code');
        assert.deepEqual([await joinWithCode(admin.club), await joinWithCode(club)], [404, 200]);
    });

    it('replaces the invite code when a member is removed', async () => {
        await admin.api.delete(`/members/${member.user.id}`);
        assert.equal((await member.api.get('/me')).club, null);
        assert.equal(await joinWithCode(admin.club), 404);
    });

    it("deletes only a removed member's comments when asked", async () => {
        const post = await admin.api.post('/posts', { body: 'News' });
        const commentsPath = `/posts/${post.id}/comments`;
        await member.api.post(commentsPath, { body: 'Unkind' });
        await admin.api.post(commentsPath, { body: 'Stop that' });
        await admin.api.delete(`/members/${member.user.id}?comments=delete`);
        assert.deepEqual(await listBodies(admin, commentsPath), ['Stop that']);
    });
});

import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { pullChanges, pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createAdminWithEveryRecordType, reportItem } from '../support/everyRecordType.js';
import { createSessionChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const createClubOfThree = async () => {
    const admin = await signUpMember(server, { clubName: 'Lifters' });
    const { inviteCode } = admin.club;
    const earlierMember = await signUpMember(server, { inviteCode });
    return { admin, earlierMember, laterMember: await signUpMember(server, { inviteCode }) };
};

const getRoles = (members) =>
    Promise.all(members.map(async ({ api }) => (await api.get('/me')).user.role));

const sendSession = ({ api }) =>
    api.request('POST', '/sync', { cursor: 0, changes: [createSessionChange()] });

describe('DELETE /me', () => {
    it("leaves an admin's post, by Former admin, without their reaction and comment", async () => {
        const { admin, classmate } = await createAdminWithEveryRecordType(server);
        await admin.api.delete('/me');
        const [{ authorName, reactions, commentCount }] = (await classmate.api.get('/feed')).items;
        assert.deepEqual([authorName, reactions.fire, commentCount], ['Former admin', 0, 1]);
    });

    it("erases the member's name, even from a report about them", async () => {
        const displayName = 'Quillon Vexley';
        const { admin, classmate, comment } = await createAdminWithEveryRecordType(server, {
            displayName,
        });
        await reportItem(classmate, 'comment', comment);
        await admin.api.delete('/me');
        assert.deepEqual(await findTablesContaining(server.pool, [displayName]), []);
    });

    it("keeps other members' records", async () => {
        const { admin, classmate } = await createAdminWithEveryRecordType(server);
        await sendSession(classmate);
        await admin.api.delete('/me');
        const { sessions, comments } = await classmate.api.get('/me/export');
        assert.deepEqual([sessions.length, comments.length], [1, 1]);
    });

    it('makes the password fail', async () => {
        const password = 'purple kettle moon';
        const { api, email } = await signUpMember(server, { password });
        await api.delete('/me');
        assert.equal(
            (await api.request('POST', '/auth/password', { email, password })).status,
            401,
        );
    });

    it('ends a code that was mailed before it', async () => {
        const { api, email } = await signUpMember(server);
        await api.post('/auth/magic-link', { email });
        const code = await server.mailbox.waitForCode(email);
        await api.delete('/me');
        const { status } = await api.request('POST', '/auth/verify', {
            email,
            code,
            displayName: 'Sam',
        });
        assert.equal(status, 401);
    });

    it('lets the address sign up again, to an empty account', async () => {
        const { api, email } = await signUpMember(server);
        await pushChanges(api, [createSessionChange()]);
        await api.delete('/me');
        const newMember = await signUpMember(server, { email });
        assert.deepEqual((await pullChanges(newMember.api)).changes, []);
    });

    it('leaves nothing from syncs that run at the same time', async () => {
        const member = await signUpMember(server);
        const responses = await Promise.all(
            range(9).map((index) =>
                index === 4 ? member.api.request('DELETE', '/me') : sendSession(member),
            ),
        );
        assert.ok(responses.every(({ status }) => [200, 204, 401].includes(status)));
        assert.deepEqual(await findTablesContaining(server.pool, [member.user.id]), []);
    });

    it('changes nothing if its last statement fails', async (context) => {
        const { admin, earlierMember } = await createClubOfThree();
        await server.pool.query('ALTER TABLE rate_limits RENAME TO unavailable');
        context.after(() => server.pool.query('ALTER TABLE unavailable RENAME TO rate_limits'));
        await assert.rejects(
            server.models.memberData.deleteMember({ userId: admin.user.id }),
            /rate_limits/,
        );
        assert.deepEqual(await getRoles([admin, earlierMember]), ['admin', 'member']);
    });
});

describe("deleting a club's last admin", () => {
    it('promotes the chosen successor', async () => {
        const { admin, earlierMember, laterMember } = await createClubOfThree();
        await admin.api.delete(`/me?successorId=${laterMember.user.id}`);
        assert.deepEqual(await getRoles([earlierMember, laterMember]), ['member', 'admin']);
    });

    it('promotes the longest-standing member if none is chosen', async () => {
        const { admin, earlierMember, laterMember } = await createClubOfThree();
        await admin.api.delete('/me');
        assert.deepEqual(await getRoles([earlierMember, laterMember]), ['admin', 'member']);
    });

    it("ignores a successor who isn't in the club", async () => {
        const { admin, earlierMember } = await createClubOfThree();
        const outsider = (await createClubOfThree()).laterMember;
        await admin.api.delete(`/me?successorId=${outsider.user.id}`);
        assert.deepEqual(await getRoles([earlierMember, outsider]), ['admin', 'member']);
    });

    it('leaves an admin when the successor is deleted at the same time', async () => {
        const { admin, earlierMember, laterMember } = await createClubOfThree();
        await Promise.all([admin.api.delete('/me'), earlierMember.api.delete('/me')]);
        assert.deepEqual(await getRoles([laterMember]), ['admin']);
    });

    it('deletes a club that has nobody left', async () => {
        const { api, club } = await signUpMember(server, { clubName: 'Lifters' });
        await api.post('/posts', { body: 'Welcome' });
        await api.delete('/me');
        assert.deepEqual(await findTablesContaining(server.pool, [club.id]), []);
    });
});

import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { countBy, omit, range } from 'es-toolkit';
import { signUpMember } from '../../dev/apiCalls.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const admin = await signUpMember(server, { clubName: ' Hillside Fitness ' });
const { inviteCode } = admin.club;

describe('POST /clubs', () => {
    it('makes the founder an admin who sees an 8-character invite code', () => {
        assert.deepEqual(
            [admin.user.role, admin.user.clubId, admin.club.name],
            ['admin', admin.club.id, 'Hillside Fitness'],
        );
        assert.match(inviteCode, /^[A-Z2-9]{8}$/);
    });

    it('creates one club from simultaneous requests', async () => {
        const { api } = await signUpMember(server);
        const responses = await Promise.all(
            range(5).map(() => api.request('POST', '/clubs', { name: 'Lifters' })),
        );
        assert.deepEqual(
            countBy(responses, ({ status }) => status),
            { 201: 1, 409: 4 },
        );
    });
});

describe('POST /clubs/join', () => {
    it('ignores letter case and surrounding spaces', async () => {
        const { user } = await signUpMember(server, {
            inviteCode: ` ${inviteCode.toLowerCase()} `,
        });
        assert.deepEqual([user.clubId, user.role], [admin.club.id, 'member']);
    });

    it('keeps the invite code from members', async () => {
        const { api } = await signUpMember(server);
        const expectedClub = omit(admin.club, ['inviteCode']);
        assert.deepEqual(await api.post('/clubs/join', { inviteCode }), expectedClub);
        assert.deepEqual((await api.get('/me')).club, expectedClub);
    });

    it('answers "Code not found" for an unknown code', async () => {
        const { api } = await signUpMember(server);
        const { status, body } = await api.request('POST', '/clubs/join', { inviteCode: 'NOPE' });
        assert.deepEqual([status, body.error], [404, 'Code not found']);
    });

    it('blocks even the right code after 10 wrong ones', async () => {
        const { api } = await signUpMember(server);
        await Promise.all(
            range(10).map(() => api.request('POST', '/clubs/join', { inviteCode: '00000000' })),
        );
        assert.equal((await api.request('POST', '/clubs/join', { inviteCode })).status, 429);
    });

    it('answers 409 to a member of another club', async () => {
        const { api } = await signUpMember(server, { clubName: 'Other club' });
        assert.equal((await api.request('POST', '/clubs/join', { inviteCode })).status, 409);
    });

    it('keeps the role of an admin who joins their own club again', async () => {
        await admin.api.post('/clubs/join', { inviteCode });
        assert.equal((await admin.api.get('/me')).user.role, 'admin');
    });
});

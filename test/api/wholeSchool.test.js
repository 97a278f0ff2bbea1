import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { countBy, limitAsync, range } from 'es-toolkit';
import { hashText } from '../../backend/security/secrets.js';
import { signUpMember } from '../../dev/apiCalls.js';
import { createSessionChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const STUDENT_COUNT = 500;

describe('a whole school on one IP address', () => {
    let server;
    let club;
    let students;
    before(async () => {
        server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
        ({ club } = await signUpMember(server, { clubName: 'Hillside Fitness' }));
        const signUpStudent = limitAsync(
            () => signUpMember(server, { inviteCode: club.inviteCode }),
            100,
        );
        students = await Promise.all(range(STUDENT_COUNT).map(signUpStudent));
    });
    after(() => server.stop());

    it('signs up 500 students within the limits', () => {
        assert.deepEqual(
            countBy(students, ({ user }) => user.clubId),
            { [club.id]: STUDENT_COUNT },
        );
    });

    it('stores 500 simultaneous saves', async () => {
        const responses = await Promise.all(
            students.map(({ api }) => api.post('/sync', { changes: [createSessionChange()] })),
        );
        const { rows } = await server.pool.query('SELECT count(*) FROM records');
        assert.deepEqual(
            countBy(responses, ({ results }) => results[0].status),
            { applied: STUDENT_COUNT },
        );
        assert.equal(rows[0].count, STUDENT_COUNT);
    });

    it('stops at 2,000 mails an hour, for the address that the proxy reports', async () => {
        const requestMail = async (forwardedFor) => {
            const response = await fetch(`${server.url}/auth/magic-link`, {
                method: 'POST',
                headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
                body: JSON.stringify({ email: 'late@school.example' }),
            });
            return response.status;
        };
        await server.pool.query('UPDATE rate_limits SET points = 1999 WHERE key = $1', [
            `mailsPerIp:${hashText('127.0.0.1')}`,
        ]);
        const statuses = [
            await requestMail('127.0.0.1'),
            await requestMail('127.0.0.2, 127.0.0.1'),
            await requestMail('127.0.0.2'),
        ];
        assert.deepEqual(statuses, [202, 429, 202]);
    });
});

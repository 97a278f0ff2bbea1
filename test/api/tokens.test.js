import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { purgeExpiredRows } from '../../backend/security/expiry.js';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { DAY_MS, createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const PASSWORD = 'purple otter jumps';

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);

describe('bearer tokens', () => {
    it('expire after 90 days unused', async () => {
        const { api } = await signUpMember(server);
        clock.advanceBy(90 * DAY_MS);
        assert.equal((await api.request('GET', '/me')).status, 401);
    });

    it('are renewed by use', async () => {
        const { api } = await signUpMember(server);
        clock.advanceBy(89 * DAY_MS);
        await api.get('/me');
        clock.advanceBy(89 * DAY_MS);
        assert.equal((await api.request('GET', '/me')).status, 200);
    });

    it('are revoked one at a time by signing out', async () => {
        const { api, email } = await signUpMember(server, { password: PASSWORD });
        const { token } = await api.post('/auth/password', { email, password: PASSWORD });
        await api.post('/auth/sign-out');
        assert.equal((await api.request('GET', '/me')).status, 401);
        assert.equal((await createApiClient(server.url, token).request('GET', '/me')).status, 200);
    });

    it('get the epoch with their 401', async () => {
        const { api } = await signUpMember(server);
        const { epoch } = await api.post('/sync', {});
        await api.post('/auth/sign-out');
        assert.equal(
            (await api.request('POST', '/sync', {})).headers.get('Chalkbell-Epoch'),
            epoch,
        );
    });
});

describe('stored secrets', () => {
    const countRows = async () => {
        const { rows } = await server.pool.query(`SELECT
            (SELECT count(*) FROM tokens) AS tokens,
            (SELECT count(*) FROM sign_in_codes) AS codes,
            (SELECT count(*) FROM rate_limits) AS counters`);
        return rows[0];
    };

    const signUpWithUnusedCode = async () => {
        const member = await signUpMember(server, { password: PASSWORD });
        await member.api.post('/auth/magic-link', { email: member.email });
        return { ...member, ...(await server.mailbox.waitForMessage(member.email)) };
    };

    it('are all hashed', async () => {
        const { token, email, code, link } = await signUpWithUnusedCode();
        const { rows } = await server.pool.query(`
            SELECT to_json(tokens) FROM tokens
            UNION ALL SELECT to_json(sign_in_codes) FROM sign_in_codes
            UNION ALL SELECT to_json(rate_limits) FROM rate_limits
            UNION ALL SELECT to_json(password_hash) FROM users`);
        const secrets = [token, email, `"${code}"`, link.slice(-64), PASSWORD, '127.0.0.1'];
        assert.deepEqual(
            secrets.filter((secret) => JSON.stringify(rows).includes(secret)),
            [],
        );
    });

    it('survive a purge until they expire', async () => {
        const { api, email, code } = await signUpWithUnusedCode();
        await purgeExpiredRows(server.models, clock.now());
        assert.equal((await api.request('GET', '/me')).status, 200);
        assert.equal((await api.request('POST', '/auth/verify', { email, code })).status, 200);
    });

    it('are purged once they expire', async () => {
        await signUpWithUnusedCode();
        clock.advanceBy(90 * DAY_MS);
        await purgeExpiredRows(server.models, clock.now());
        assert.deepEqual(await countRows(), { tokens: 0, codes: 0, counters: 0 });
    });
});

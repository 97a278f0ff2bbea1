import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { MINUTE_MS, createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const clock = createTestClock();
const server = await startTestServer({
    clock,
    environment: { ALLOWED_EMAIL_DOMAINS: 'School.example' },
});
const api = createApiClient(server.url);
after(server.stop);

let email;
beforeEach(() => {
    email = `${randomUUID()}@school.example`;
});

const requestCodes = async () => {
    await api.post('/auth/magic-link', { email });
    const message = await server.mailbox.waitForMessage(email);
    const link = new URL(message.link);
    const wrongCode = message.code === '000000' ? '000001' : '000000';
    return { ...message, link, linkCode: link.hash.split('code=')[1], wrongCode };
};

const verifyCode = (code, fields = { displayName: 'Sam' }) =>
    api.request('POST', '/auth/verify', { email, code, ...fields });

const countStatuses = async (requestCount, sendRequest) =>
    countBy(await Promise.all(range(requestCount).map(sendRequest)), ({ status }) => status);

describe('POST /auth/magic-link', () => {
    const requestMail = () => api.request('POST', '/auth/magic-link', { email });

    it('mails the code in the subject and body, with a link at PUBLIC_URL', async () => {
        const { subject, text, code, link } = await requestCodes();
        assert.match(subject, /^\d{6} is your Chalkbell code$/);
        assert.ok(text.includes(`code is ${code}`));
        assert.match(
            link.href,
            /^https:\/\/chalkbell\.school\.example\/sign-in#email=.+&code=[0-9a-f]{64}$/,
        );
    });

    it('answers alike whether or not the account exists', async () => {
        const { status, body } = await requestMail();
        await signUpMember(server, { email });
        const response = await requestMail();
        assert.deepEqual([status, response.status, response.body], [202, 202, body]);
    });

    it('sends at most 5 mails to an address', async () => {
        assert.deepEqual(await countStatuses(8, requestMail), { 202: 5, 429: 3 });
    });

    it('says when to try again after too many', async () => {
        await countStatuses(5, requestMail);
        const { body, headers } = await requestMail();
        assert.match(body.error, /Try again in 15 minutes/);
        assert.ok(Number(headers.get('Retry-After')) > 0);
    });

    it('refuses an address outside ALLOWED_EMAIL_DOMAINS', async () => {
        email = 'sam@notschool.example';
        const { status, body } = await requestMail();
        assert.equal(status, 400);
        assert.match(body.fields.email, /ending in @school\.example/);
    });
});

describe('POST /auth/verify', () => {
    it('creates an account, given a display name', async () => {
        const { body } = await verifyCode((await requestCodes()).code);
        const account = await createApiClient(server.url, body.token).get('/me');
        assert.deepEqual(account, {
            user: { ...body.user, email, displayName: 'Sam' },
            club: null,
            targets: null,
        });
    });

    it('answers 404 for an unknown address without one, and leaves the code usable', async () => {
        const { code } = await requestCodes();
        assert.equal((await verifyCode(code, {})).status, 404);
        assert.equal((await verifyCode(code)).status, 200);
    });

    it('signs in to an existing account without renaming it', async () => {
        const { user } = await signUpMember(server, { email, displayName: 'Priya' });
        assert.deepEqual((await verifyCode((await requestCodes()).code)).body.user, user);
    });

    it("ignores the address's letter case and surrounding spaces", async () => {
        const { code } = await requestCodes();
        const { body } = await verifyCode(code, {
            email: ` ${email.toUpperCase()} `,
            displayName: 'Sam',
        });
        assert.equal(body.user.email, email);
    });

    it("refuses another address's codes", async () => {
        const { code, linkCode } = await requestCodes();
        email = 'classmate@school.example';
        assert.deepEqual(
            [(await verifyCode(code)).status, (await verifyCode(linkCode)).status],
            [401, 401],
        );
    });

    it('accepts one of simultaneous uses of a mail', async () => {
        const { code, linkCode } = await requestCodes();
        const statusCounts = await countStatuses(8, (index) =>
            verifyCode(index % 2 ? code : linkCode),
        );
        assert.deepEqual(statusCounts, { 200: 1, 401: 7 });
    });

    it('accepts a code after 9 minutes', async () => {
        const { code } = await requestCodes();
        clock.advanceBy(9 * MINUTE_MS);
        assert.equal((await verifyCode(code)).status, 200);
    });

    it('refuses both codes after 10 minutes', async () => {
        const { code, linkCode } = await requestCodes();
        clock.advanceBy(10 * MINUTE_MS);
        assert.deepEqual(
            [(await verifyCode(code)).status, (await verifyCode(linkCode)).status],
            [401, 401],
        );
    });

    for (const [wrongCount, expectedStatus] of [
        [4, 200],
        [5, 401],
    ]) {
        it(`answers ${expectedStatus} to the right code after ${wrongCount} wrong ones`, async () => {
            const { code, wrongCode } = await requestCodes();
            await countStatuses(wrongCount, () => verifyCode(wrongCode));
            assert.equal((await verifyCode(code)).status, expectedStatus);
        });
    }

    it('allows 20 wrong codes a day, even in parallel', async () => {
        const { wrongCode } = await requestCodes();
        assert.deepEqual(await countStatuses(30, () => verifyCode(wrongCode)), {
            401: 20,
            429: 10,
        });
    });

    it("accepts a link despite a classmate's wrong guesses and resends", async () => {
        const { linkCode, wrongCode } = await requestCodes();
        await countStatuses(25, () => verifyCode(wrongCode));
        await requestCodes();
        assert.equal((await verifyCode(linkCode)).status, 200);
    });

    it('refuses a common password at its field, and leaves the code usable', async () => {
        const { code } = await requestCodes();
        const { status, body } = await verifyCode(code, {
            displayName: 'Sam',
            password: 'Password123',
        });
        assert.deepEqual([status, Object.keys(body.fields)], [400, ['password']]);
        assert.equal((await verifyCode(code)).status, 200);
    });
});

describe('GET /sign-in', () => {
    it('uses nothing up when a mail scanner fetches it', async () => {
        const { link, linkCode } = await requestCodes();
        await api.get(link.pathname + link.hash);
        assert.equal((await verifyCode(linkCode)).status, 200);
    });

    it('never echoes its query', async () => {
        assert.equal(
            await api.get('/sign-in?email="><script>&code=<script>'),
            await api.get('/sign-in'),
        );
    });
});

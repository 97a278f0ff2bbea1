import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { startTestServer } from '../support/testServer.js';

const PASSWORD = 'crème otter jumps';
const NEW_PASSWORD = 'green kettle sings';

const server = await startTestServer();
const signedOutApi = createApiClient(server.url);
after(server.stop);

const signUp = () => signUpMember(server, { password: PASSWORD });
const signIn = (email, password) =>
    signedOutApi.request('POST', '/auth/password', { email, password });
const getTokenStatus = async (token) =>
    (await createApiClient(server.url, token).request('GET', '/me')).status;

const signInByCode = async (email, password) => {
    await signedOutApi.post('/auth/magic-link', { email });
    return signedOutApi.post('/auth/verify', {
        email,
        code: await server.mailbox.waitForCode(email),
        password,
    });
};

describe('POST /auth/password', () => {
    it('returns the user and a new token', async () => {
        const { email, user, token } = await signUp();
        const { body } = await signIn(email, PASSWORD);
        assert.deepEqual(body.user, user);
        assert.notEqual(body.token, token);
        assert.equal(await getTokenStatus(body.token), 200);
    });

    it('takes an accent as one code point or two', async () => {
        const { email } = await signUp();
        assert.equal((await signIn(email, PASSWORD.normalize('NFD'))).status, 200);
    });

    it('gives one 401 for a wrong password, no password and no account', async () => {
        const emails = [
            (await signUp()).email,
            (await signUpMember(server)).email,
            'nobody@school.example',
        ];
        for (const email of emails) {
            const { status, body } = await signIn(email, NEW_PASSWORD);
            assert.deepEqual(
                [status, body],
                [401, { error: "That email address and password don't match.", fields: {} }],
            );
        }
    });

    it('does not count right passwords toward the limit', async () => {
        const { email } = await signUp();
        await Promise.all(range(10).map(() => signIn(email, PASSWORD)));
        assert.equal((await signIn(email, PASSWORD)).status, 200);
    });

    it('blocks the password, but not the emailed code, after 10 wrong ones', async () => {
        const { email, user } = await signUp();
        await Promise.all(range(10).map(() => signIn(email, 'wrong')));
        assert.equal((await signIn(email, PASSWORD)).status, 429);
        assert.equal((await signInByCode(email)).user.id, user.id);
    });

    it('blocks passwords, but not emailed codes, after 1,000 wrong ones from an IP address', async (context) => {
        const setWrongCount = (count) =>
            server.pool.query(
                "UPDATE rate_limits SET points = $1 WHERE key LIKE 'wrongPasswordsPerIp:%'",
                [count],
            );
        context.after(() => setWrongCount(0));
        const { email, user } = await signUp();
        await signIn('first@school.example', 'wrong');
        await setWrongCount(999);
        assert.equal((await signIn('second@school.example', 'wrong')).status, 401);
        assert.equal((await signIn(email, PASSWORD)).status, 429);
        assert.equal((await signInByCode(email)).user.id, user.id);
    });
});

describe('resetting a password by code', () => {
    it('replaces the password', async () => {
        const { email } = await signUp();
        await signInByCode(email, NEW_PASSWORD);
        assert.deepEqual(
            [(await signIn(email, PASSWORD)).status, (await signIn(email, NEW_PASSWORD)).status],
            [401, 200],
        );
    });

    it('revokes the earlier tokens', async () => {
        const member = await signUp();
        const { token } = await signInByCode(member.email, NEW_PASSWORD);
        assert.deepEqual(
            [await getTokenStatus(member.token), await getTokenStatus(token)],
            [401, 200],
        );
    });

    it('denies a token to a sign-in that had already checked the old password', async () => {
        const { email, user } = await signUp();
        const { passwordHash } = await server.models.users.findCredentials(email);
        await signInByCode(email, NEW_PASSWORD);
        const token = { tokenHash: 'late', userId: user.id, passwordHash, now: new Date() };
        assert.equal(await server.models.tokens.insertToken(token), false);
    });
});

describe('PUT /me/password', () => {
    const changePassword = (api, fields) =>
        api.request('PUT', '/me/password', {
            currentPassword: PASSWORD,
            newPassword: NEW_PASSWORD,
            ...fields,
        });

    it('sets the new password', async () => {
        const { api, email } = await signUp();
        await changePassword(api);
        assert.equal((await signIn(email, NEW_PASSWORD)).status, 200);
    });

    it('replaces every token with one new token', async () => {
        const { api, email, token } = await signUp();
        const otherToken = (await signIn(email, PASSWORD)).body.token;
        const newToken = (await changePassword(api)).body.token;
        assert.deepEqual(
            await Promise.all([token, otherToken, newToken].map(getTokenStatus)),
            [401, 401, 200],
        );
    });

    for (const fields of [
        { currentPassword: 'wrong' },
        { newPassword: 'Chalkbell2027' },
        { newPassword: 'abababababab' },
    ]) {
        it(`answers 400 at the field for ${JSON.stringify(fields)}`, async () => {
            const { status, body } = await changePassword((await signUp()).api, fields);
            assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(fields)]);
        });
    }
});

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { after, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { readSettings } from '../../backend/config/settings.js';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestEnvironment } from '../support/testServer.js';
import { createThrowawayDatabase } from '../support/throwawayDatabase.js';

const RESTORED_SCRIPT = fileURLToPath(
    new URL('../../backend/database/restored.js', import.meta.url),
);

const database = await createThrowawayDatabase();
const mailbox = await startMailCatcher();
const environment = createTestEnvironment({ database, mailbox });
after(() => Promise.all([mailbox.stop(), database.drop()]));

const startServer = async (testContext, overrides) => {
    const server = await startServerProcess({ ...environment, ...overrides });
    testContext.after(() => server.stop());
    return { ...server, mailbox, api: createApiClient(server.url) };
};

describe('settings', () => {
    for (const [name, value] of [
        ['DATABASE_URL', 'chalkbell'],
        ['SMTP_URL', 'mail.school.example:25'],
        ['PUBLIC_URL', 'school.example'],
        ['PORT', 'http'],
        ['TRUST_PROXY', 'true'],
    ]) {
        it(`name ${name} when it is "${value}"`, () => {
            assert.throws(
                () => readSettings({ ...environment, [name]: value }),
                new RegExp(`${name} must`),
            );
        });
    }

    it('default to loopback, trusting no proxy', () => {
        const { host, trustProxy } = readSettings(environment);
        assert.deepEqual([host, trustProxy], ['127.0.0.1', 0]);
    });
});

describe('start-up', () => {
    it('exits, naming the missing settings', async (testContext) => {
        await assert.rejects(
            startServer(testContext, { SMTP_URL: '', MAIL_FROM: '' }),
            /code 1: .*Missing from the environment: SMTP_URL, MAIL_FROM\.\n$/,
        );
    });

    it('exits with one line when the database is missing', async (testContext) => {
        const url = new URL(database.url);
        url.pathname += '_missing';
        await assert.rejects(
            startServer(testContext, { DATABASE_URL: url.href }),
            /code 1: .*DATABASE_URL.*\n$/,
        );
    });

    it('exits with one line when the port is taken', async (testContext) => {
        await assert.rejects(
            startServer(testContext, { PORT: String(mailbox.port) }),
            /code 1: .*address already in use.*\n$/,
        );
    });
});

describe('shutdown', () => {
    it('finishes a request in flight, then exits with 0', async (testContext) => {
        const server = await startServer(testContext);
        const request = sendHttpRequest(`${server.url}/auth/magic-link`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
        });
        await once(request, 'continue');

        const exitCode = server.stop();
        while (await server.api.get('/health').catch(() => null)) {
            await sleep(10);
        }
        const [response] = await once(request.end('{"email":"sam@school.example"}'), 'response');
        response.resume();
        assert.deepEqual([response.statusCode, await exitCode], [202, 0]);
    });
});

describe('outages', () => {
    it('answers 503 while the database is down, then recovers', async (testContext) => {
        const { api } = await signUpMember(await startServer(testContext));
        await database.setConnectionsAllowed(false);
        await database.terminateConnections();
        const responses = [
            await api.request('GET', '/health'),
            await api.request('POST', '/sync', {}),
        ];
        await database.setConnectionsAllowed(true);

        for (const { status, body } of responses) {
            assert.deepEqual(
                [status, body.error],
                [503, "The database isn't available right now. Please try again soon."],
            );
        }
        assert.equal((await api.request('GET', '/me')).status, 200);
    });

    it("answers 503 while mail is down, without using up the address's limit", async (testContext) => {
        const { port, stop } = await startMailCatcher();
        const { api } = await startServer(testContext, { SMTP_URL: `smtp://127.0.0.1:${port}` });
        const requestMail = () =>
            api.request('POST', '/auth/magic-link', { email: 'priya@school.example' });
        await stop();
        for (const attempt of range(6)) {
            assert.equal((await requestMail()).status, 503, `attempt ${attempt}`);
        }
        testContext.after((await startMailCatcher({ port })).stop);
        assert.equal((await requestMail()).status, 202);
    });
});

describe('npm run restored', () => {
    it('changes the epoch that a running server reports', async (testContext) => {
        const { api } = await signUpMember(await startServer(testContext));
        const { epoch } = await api.post('/sync', {});
        await promisify(execFile)(process.execPath, [RESTORED_SCRIPT], {
            env: { ...process.env, ...environment },
        });
        assert.notEqual((await api.post('/sync', {})).epoch, epoch);
    });
});

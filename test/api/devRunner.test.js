import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import nodemailer from 'nodemailer';
import { createApiClient } from '../../dev/apiCalls.js';
import { getDatabaseUrl, queryDatabase, queryServer } from '../../dev/databaseServer.js';
import {
    SAMPLE_CLUB_NAME,
    SAMPLE_MEMBERS,
    SAMPLE_PASSWORD,
    getSampleEmail,
} from '../../dev/sampleClub/members.js';

const RUNNER_PATH = fileURLToPath(new URL('../../dev/start.js', import.meta.url));
const DATABASE_NAME = `chalkbell_test_${randomBytes(8).toString('hex')}`;
const FREE_PORTS = { PORT: '0', PREVIEW_PORT: '0', INBOX_PORT: '0', SMTP_PORT: '0' };

/** Resolves once the runner has printed its addresses or exited. */
const startRunner = async (environment) => {
    const child = spawn(process.execPath, [RUNNER_PATH], {
        env: { ...process.env, ...FREE_PORTS, DEV_DATABASE_NAME: DATABASE_NAME, ...environment },
    });
    const closed = once(child, 'close');
    let stdout = '';
    let stderr = '';
    child.stderr.on('data', (chunk) => (stderr += chunk));
    const started = new Promise((resolve) =>
        child.stdout.on('data', (chunk) => {
            stdout += chunk;
            if (stdout.includes('Ctrl-C')) {
                resolve();
            }
        }),
    );
    await Promise.race([started, closed]);

    const addressLines = [...stdout.matchAll(/^ {2}(\w+) +(\S+)$/gm)];
    return {
        stderr,
        exitCode: child.exitCode,
        urls: Object.fromEntries(addressLines.map(([, name, url]) => [name.toLowerCase(), url])),
        interrupt: () => {
            child.kill('SIGINT');
            return closed;
        },
    };
};

/** Listens on a free port until the test ends, and resets every connection. */
const occupyPort = async (testContext) => {
    const server = net.createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    testContext.after(() => server.close());
    return server.address().port;
};

const assertStartupError = async (environment, expectedPattern) => {
    const { exitCode, stderr, interrupt } = await startRunner(environment);
    await interrupt();
    assert.equal(exitCode, 1);
    assert.match(stderr, /^.+\n$/, 'expected one line');
    assert.match(stderr, expectedPattern);
    return stderr;
};

const fetchText = async (url) => (await fetch(url)).text();

const dumpTables = async () => {
    const { rows } = await queryDatabase(
        getDatabaseUrl(DATABASE_NAME),
        `SELECT table_to_xml(quote_ident(tablename)::regclass, true, false, '')
         FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
    );
    return rows;
};

after(() => queryServer(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`));

describe('startup errors', () => {
    for (const variable of Object.keys(FREE_PORTS)) {
        test(`names ${variable} when its port is in use`, async (testContext) => {
            const port = await occupyPort(testContext);
            await assertStartupError(
                { [variable]: port },
                new RegExp(`^Port ${port} is in use. Set ${variable} `),
            );
        });
    }

    test('names a port variable that is not a number', () =>
        assertStartupError({ INBOX_PORT: 'eighty' }, /^INBOX_PORT is "eighty"/));

    test('names DATABASE_URL, without its password, when PostgreSQL is unreachable', async (testContext) => {
        const port = await occupyPort(testContext);
        const stderr = await assertStartupError(
            { DATABASE_URL: `postgres://sam:secret-value@127.0.0.1:${port}/postgres` },
            /^Can't connect to PostgreSQL .* set DATABASE_URL/,
        );
        assert.doesNotMatch(stderr, /secret-value/);
    });

    test('names DATABASE_URL when it is not a PostgreSQL URL', () =>
        assertStartupError({ DATABASE_URL: 'chalkbell' }, /^DATABASE_URL is not a PostgreSQL URL/));
});

describe('first run', () => {
    let runner;
    before(async () => {
        runner = await startRunner();
    });
    after(() => runner.interrupt());

    test('runs every sample step without a warning', () => {
        assert.equal(runner.stderr, '');
    });

    test('signs every sample member in to the sample club through the preview proxy', async () => {
        const apiUrl = `${runner.urls.preview}/api`;
        for (const username of Object.keys(SAMPLE_MEMBERS)) {
            const { token } = await createApiClient(apiUrl).post('/auth/password', {
                email: getSampleEmail(username),
                password: SAMPLE_PASSWORD,
            });
            const { club } = await createApiClient(apiUrl, token).get('/me');
            assert.equal(club.name, SAMPLE_CLUB_NAME);
        }
    });

    test("shows a sign-in mail's code and its preview link in the inbox", async () => {
        await createApiClient(runner.urls.api).post('/auth/magic-link', {
            email: 'new+member@school.example',
        });
        const html = await fetchText(runner.urls.inbox);

        assert.match(html, /<h2>\d{6} /);
        const [, previewUrl, encodedLink] = /href="([^"]+)\/#link=([^"]+)"/.exec(html);
        assert.equal(previewUrl, runner.urls.preview);
        assert.match(
            decodeURIComponent(encodedLink),
            /^chalkbell:\/\/sign-in\?email=new%2Bmember%40school\.example&code=[0-9a-f]{64}$/,
        );
    });

    test('escapes markup in the inbox', async () => {
        await nodemailer.createTransport(runner.urls.smtp).sendMail({
            from: 'sender@school.example',
            to: 'recipient@school.example',
            subject: '<b>subject</b>',
            text: '<b>text</b>',
            html: '<b>html</b>',
        });
        const html = await fetchText(runner.urls.inbox);

        assert.match(html, /&lt;b&gt;subject.*&lt;b&gt;text/s);
        assert.doesNotMatch(html, /<b>/);
    });
});

test('SIGINT closes every port', async () => {
    const { urls, interrupt } = await startRunner();
    await interrupt();

    assert.deepEqual(Object.keys(urls), ['preview', 'inbox', 'api', 'smtp']);
    for (const url of Object.values(urls)) {
        const { port, hostname } = new URL(url);
        await assert.rejects(once(net.connect(port, hostname), 'connect'), {
            code: 'ECONNREFUSED',
        });
    }
});

test('a rerun changes no row', async () => {
    await (await startRunner()).interrupt();
    const expected = await dumpTables();

    const rerun = await startRunner();
    await rerun.interrupt();

    assert.equal(rerun.stderr, '');
    assert.deepEqual(await dumpTables(), expected);
});

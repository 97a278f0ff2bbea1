import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { createLogger } from '../../backend/config/logger.js';
import { signUpMember } from '../../dev/apiCalls.js';
import { createSessionChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const MEMBER = {
    email: 'wilhelmina@school.example',
    displayName: 'Wilhelmina',
    password: 'purple otter jumps',
    profile: { heightCm: 163.37, weightKg: 54.73 },
};

describe("the server's log", () => {
    const lines = [];
    let privateValues;

    before(async () => {
        const server = await startTestServer({
            logger: createLogger({ write: (line) => lines.push(line) }),
        });
        try {
            const { api, token, club } = await signUpMember(server, {
                ...MEMBER,
                clubName: 'Lifters',
            });
            const { code, link } = server.mailbox.messages[0];
            await api.get(`/sign-in?${new URL(link).hash.slice(1)}`);
            await api.request('GET', `/${MEMBER.email}`);
            await api.post('/sync', { changes: [createSessionChange({ note: 'Sore knee' })] });
            // PostgreSQL quotes the whole row when it violates a constraint.
            await server.pool.query(
                'ALTER TABLE users ADD CONSTRAINT failing CHECK (weight_kg < 55)',
            );
            await api.request('PATCH', '/me', { weightKg: 58.19 });
            privateValues = [
                token,
                code,
                link.slice(-64),
                club.inviteCode,
                MEMBER.password,
                'wilhelmina',
                '163.37',
                '54.73',
                '58.19',
                'Sore knee',
                '127.0.0.1',
            ];
        } finally {
            await server.stop();
        }
    });

    const findEntry = (predicate) => lines.map((line) => JSON.parse(line)).find(predicate);

    it('holds no token, code, address or body figure', () => {
        const isLogged = (value) =>
            new RegExp(`\\b${value.replaceAll('.', '\\.')}\\b`, 'i').test(lines.join(''));
        assert.deepEqual(privateValues.filter(isLogged), []);
    });

    it("records each request's method, route and status", () => {
        const { method, status } = findEntry(({ route }) => route === '/sign-in');
        assert.deepEqual([method, status], ['GET', 200]);
    });

    it("records an unexpected error's code and origin", () => {
        const { route, err } = findEntry((entry) => entry.err);
        assert.deepEqual([route, err.code, err.constraint], ['/me', '23514', 'failing']);
    });
});

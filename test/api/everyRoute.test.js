// Routes are read from the Express app and bodies derived from the shared schemas, so a new route
// is covered without a change here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { MAX_REQUEST_BYTES } from '../../common/rules/syncSchemas.js';
import { SAMPLE_PROFILE, signUpMember } from '../../dev/apiCalls.js';
import { listRoutes } from '../support/registeredRoutes.js';
import {
    createMutationArbitrary,
    listUnstorableVariants,
    loadSchemaSamples,
    valueArbitrary,
} from '../support/requestArbitraries.js';
import { ROUTE_ACCESS } from '../support/routeAccess.js';
import { createChange, createDrinkChange, createSessionChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 30);
const NESTING_DEPTH = 100_000;

// Bodies whose schemas are built per request, or chosen by a change's type.
const EXTRA_SAMPLES = [
    { ...SAMPLE_PROFILE, displayName: 'Sam', hadBirthday: true, showCalories: true },
    { proteinG: 100, carbsG: 370, fatG: 70, waterMl: 2100 },
    ...[
        createDrinkChange(),
        createChange('routine', { name: 'Legs', items: [{ exerciseId: 'squat', defaultSets: 3 }] }),
        createSessionChange({
            note: '',
            exercises: [{ exerciseId: 'squat', sets: [{ reps: 5, weightKg: 20, done: true }] }],
        }),
    ].map((change) => ({ cursor: 0, changes: [change] })),
];

const samples = [...(await loadSchemaSamples()), ...EXTRA_SAMPLES];
const server = await startTestServer();
after(server.stop);

const sendText = async ({ method, path, token }, body) => {
    const response = await fetch(server.url + path, {
        method,
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body,
    });
    return { status: response.status, headers: response.headers, text: await response.text() };
};

/** Sends `input` as the query of a GET, or as the body of any other method. */
const sendInput = (target, input) => {
    if (target.method !== 'GET') {
        return sendText(target, JSON.stringify(input));
    }
    const toParameter = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
    return sendText({
        ...target,
        path: `${target.path}?${new URLSearchParams(mapValues(input, toParameter))}`,
    });
};

/** Fills `:id` with something that exists: a new item of the collection, or else the member. */
const resolvePath = async ({ api, user }, pattern) => {
    if (!pattern.includes(':')) {
        return pattern;
    }
    for (const sample of samples) {
        const { body } = await api.request('POST', pattern.split('/:')[0], sample);
        if (body.id) {
            return pattern.replace(/:\w+/g, body.id);
        }
    }
    return pattern.replace(/:\w+/g, user.id);
};

const assertHandled = ({ status, headers, text }) => {
    assert.ok(status < 500, `status ${status}: ${text}`);
    if (status >= 400 && headers.get('Content-Type').includes('json')) {
        assert.match(JSON.parse(text).error, /\w/);
    }
};

for (const [method, pattern] of listRoutes(server.app)) {
    describe(`${method} ${pattern}`, () => {
        let target;
        before(async () => {
            const admin = await signUpMember(server, { clubName: 'Lifters' });
            target = { method, path: await resolvePath(admin, pattern), token: admin.token };
        });

        if (ROUTE_ACCESS[`${method} ${pattern}`]?.[0] !== 'public') {
            it('needs a valid token', async () => {
                assert.equal(
                    (await sendInput({ ...target, token: '0'.repeat(64) }, {})).status,
                    401,
                );
            });
        }

        if (pattern.includes(':')) {
            it('never answers 500 to a malformed or unknown id', async () => {
                for (const id of ['1', '%00', '%E0%A4%A', randomUUID()]) {
                    assertHandled(
                        await sendInput({ ...target, path: pattern.replace(/:\w+/g, id) }, {}),
                    );
                }
            });
        }

        if (method !== 'GET') {
            it('names malformed JSON', async () => {
                const { status, text } = await sendText(target, '{"name":');
                assert.equal(status, 400);
                assert.match(text, /valid JSON/);
            });

            it('names an oversize body', async () => {
                const { status, text } = await sendInput(target, {
                    name: 'x'.repeat(MAX_REQUEST_BYTES),
                });
                assert.equal(status, 413);
                assert.match(text, /2 MB/);
            });
        }

        it('never answers 500 to a valid input with one hostile value', async () => {
            const acceptedSamples = [];
            for (const sample of samples) {
                const response = await sendInput(target, sample);
                assertHandled(response);
                if (response.status !== 400) {
                    acceptedSamples.push(sample);
                }
            }
            const inputs = createMutationArbitrary(
                acceptedSamples.length > 0 ? acceptedSamples : samples,
            );
            const property = fc.asyncProperty(inputs, async (input) => {
                // Otherwise a 429 or a stale stamp would keep most inputs from reaching SQL.
                await server.pool.query('DELETE FROM rate_limits; DELETE FROM records');
                assertHandled(await sendInput(target, input));
            });
            const examples = acceptedSamples
                .flatMap(listUnstorableVariants)
                .map((input) => [input]);
            await fc.assert(property, { seed: 1, examples, numRuns: examples.length + RUN_COUNT });
        });

        if (method !== 'GET') {
            it('never answers 500 to a missing, arbitrary or deeply nested body', async () => {
                const nesting = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
                const arbitraryBodies = fc.sample(valueArbitrary, { seed: 1, numRuns: 20 });
                const bodies = [
                    undefined,
                    `{"changes":[{"id":${nesting}}],"name":${nesting}}`,
                    ...arbitraryBodies.map((body) => JSON.stringify(body)),
                ];
                for (const body of bodies) {
                    assertHandled(await sendText(target, body));
                }
            });
        }
    });
}

describe('an unknown route', () => {
    it('answers 404 in JSON that no cache may store', async () => {
        const { status, headers } = await sendText({ method: 'GET', path: '/.git/config' });
        assert.deepEqual(
            [status, headers.get('Content-Type'), headers.get('Cache-Control')],
            [404, 'application/json; charset=utf-8', 'no-store'],
        );
    });
});

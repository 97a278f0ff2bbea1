import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { MAX_CHANGES_PER_REQUEST } from '../common/rules/syncSchemas.js';

/** Aged 16: the targets are 2461 kcal, 96 g protein, 365 g carbs, 68 g fat and 2100 ml. */
export const SAMPLE_PROFILE = {
    birthYear: new Date().getFullYear() - 16,
    heightCm: 170,
    weightKg: 60,
    sex: 'male',
    activity: 3,
    goal: 'maintain',
};

/**
 * `request` resolves with `{ status, headers, body }` for any status. `get`, `post`, `put`, `patch`
 * and `delete` resolve with the body, and reject unless the status is 2xx.
 */
export const createApiClient = (url, token) => {
    const request = async (method, path, body) => {
        const response = await fetch(url + path, {
            method,
            headers: {
                ...(body !== undefined && { 'Content-Type': 'application/json' }),
                ...(token && { Authorization: `Bearer ${token}` }),
            },
            body: JSON.stringify(body),
        });
        const { status, headers } = response;
        const isJson = headers.get('Content-Type')?.startsWith('application/json');
        return { status, headers, body: isJson ? await response.json() : await response.text() };
    };

    const createCall = (method) => async (path, body) => {
        const response = await request(method, path, body);
        if (response.status >= 300) {
            throw new Error(
                `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
            );
        }
        return response.body;
    };

    return {
        request,
        get: createCall('GET'),
        post: createCall('POST'),
        put: createCall('PUT'),
        patch: createCall('PATCH'),
        delete: createCall('DELETE'),
    };
};

/**
 * Creates an account through the API of `server` (`{ url, mailbox }`), joins `inviteCode` or creates
 * `clubName` if either is given, accepts the disclaimer and saves `profile` over SAMPLE_PROFILE.
 * `profile: null` skips the last two. Resolves with `{ api, token, email, user, club, targets }`.
 */
export const signUpMember = async (
    { url, mailbox },
    {
        email = `${randomUUID()}@school.example`,
        displayName = 'Sam Carter',
        password,
        profile = {},
        inviteCode,
        clubName,
    } = {},
) => {
    const signedOutApi = createApiClient(url);
    await signedOutApi.post('/auth/magic-link', { email });
    const code = await mailbox.waitForCode(email);
    const { token } = await signedOutApi.post('/auth/verify', {
        email,
        code,
        displayName,
        password,
    });

    const api = createApiClient(url, token);
    if (inviteCode) {
        await api.post('/clubs/join', { inviteCode });
    } else if (clubName) {
        await api.post('/clubs', { name: clubName });
    }
    const account = profile
        ? await api.patch('/me', { disclaimerAccepted: true, ...SAMPLE_PROFILE, ...profile })
        : await api.get('/me');
    return { api, token, email, ...account };
};

/** Uploads any number of sync changes without pulling. Rejects if the server rejects one. */
export const pushChanges = async (api, changes) => {
    for (const batch of chunk(changes, MAX_CHANGES_PER_REQUEST)) {
        const { results } = await api.post('/sync', {
            cursor: Number.MAX_SAFE_INTEGER,
            changes: batch,
        });
        const rejection = results.find(({ status }) => status === 'rejected');
        if (rejection) {
            throw new Error(`The server rejected a change: ${JSON.stringify(rejection)}`);
        }
    }
};

/** Pulls every page after `cursor`. Resolves with `{ changes, cursor }`. */
export const pullChanges = async (api, cursor = 0) => {
    const changes = [];
    let page = { cursor, more: true };
    while (page.more) {
        page = await api.post('/sync', { cursor: page.cursor, changes: [] });
        changes.push(...page.changes);
    }
    return { changes, cursor: page.cursor };
};

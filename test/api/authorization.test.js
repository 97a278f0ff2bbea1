// A new route needs a row in test/support/routeAccess.js.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createApiClient, signUpMember } from '../../dev/apiCalls.js';
import { createClub } from '../support/clubFixture.js';
import { listRoutes } from '../support/registeredRoutes.js';
import { ROUTE_ACCESS } from '../support/routeAccess.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

/** In calling order: a call that succeeds can end its caller's or the member's access. */
const createCallers = async () => {
    const [{ admin, members }, otherAdmin] = await Promise.all([
        createClub(server, 2),
        signUpMember(server, { clubName: 'Other club' }),
    ]);
    const [member, removedMember] = members;
    await admin.api.delete(`/members/${removedMember.user.id}`);
    const nobody = { api: createApiClient(server.url) };
    return { nobody, removedMember, otherAdmin, member, admin };
};

const getExpectedOutcomes = (access, isItemTargeted) => {
    const needsClub = access === 'member' || access === 'admin';
    return {
        nobody: access === 'public' ? 'allowed' : 401,
        removedMember: needsClub ? 'forbidden' : 'allowed',
        otherAdmin: isItemTargeted ? 404 : 'allowed',
        member: access === 'admin' ? 'forbidden' : 'allowed',
        admin: 'allowed',
    };
};

const toOutcome = ({ status, body }, access) => {
    if (status === 403) {
        return body.error;
    }
    // Routes outside a club take secrets or depend on the caller, so passing the guard is enough.
    const isPastGuard = ['public', 'signedIn'].includes(access) && [400, 409].includes(status);
    return status < 300 || isPastGuard ? 'allowed' : status;
};

describe('authorization', () => {
    it('has a row for every route, and no other', () => {
        const routeNames = listRoutes(server.app).map((route) => route.join(' '));
        assert.deepEqual(Object.keys(ROUTE_ACCESS).sort(), routeNames.sort());
    });

    for (const [routeName, [access, options = {}]] of Object.entries(ROUTE_ACCESS)) {
        const [method, pattern] = routeName.split(' ');
        const { getItem, body, query = '' } = options;
        const hasItemInBody = typeof body === 'function';

        it(`gives ${routeName} the access level ${access}`, async () => {
            const callers = await createCallers();
            const { admin, member } = callers;
            const outcomes = {};
            for (const [callerName, caller] of Object.entries(callers)) {
                const item = (await getItem?.(callers)) ?? admin.club;
                const response = await caller.api.request(
                    method,
                    pattern.replace(':id', item.id) + query,
                    hasItemInBody ? body(item) : body,
                );
                outcomes[callerName] = toOutcome(response, access);
                if (caller !== admin && caller !== member) {
                    const privateIds = new RegExp(
                        [item.id, admin.club.id, admin.user.id].join('|'),
                    );
                    assert.doesNotMatch(JSON.stringify(response.body), privateIds, callerName);
                }
            }
            const isItemTargeted = hasItemInBody || pattern.includes(':id');
            assert.deepEqual(outcomes, getExpectedOutcomes(access, isItemTargeted));
        });
    }
});

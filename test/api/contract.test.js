// What the app relies on, checked against both the real server and the in-memory stand-in.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { DEFAULT_PREFERENCES } from '../../common/rules/recordSchemas.js';
import { pullChanges, pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { ONE_MONTH_SCALE, generateHistory } from '../bench/history.js';
import { startStandInServer } from '../standIn/standInServer.js';
import {
    createChange,
    createDrinkChange,
    createSessionChange,
    toDeletion,
    toEdit,
} from '../support/syncChanges.js';
import { DAY_MS } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const getStatuses = ({ results }) => results.map(({ status }) => status);

for (const [serverName, startServer] of [
    ['PostgreSQL', startTestServer],
    ['the stand-in', startStandInServer],
]) {
    describe(`the API on ${serverName}`, () => {
        let server;
        let member;
        before(async () => {
            server = await startServer();
        });
        after(() => server.stop());
        beforeEach(async () => {
            member = await signUpMember(server);
        });

        const syncChanges = (changes, cursor = 0) => member.api.post('/sync', { cursor, changes });

        it('signs in with the password that was set at sign-up', async () => {
            const password = 'purple otter jumps';
            const { api, email, user } = await signUpMember(server, { password });
            assert.deepEqual((await api.post('/auth/password', { email, password })).user, user);
        });

        it('refuses a used code', async () => {
            const { code } = server.mailbox.messages.at(-1);
            assert.equal(
                (await member.api.request('POST', '/auth/verify', { email: member.email, code }))
                    .status,
                401,
            );
        });

        it('refuses a token after sign-out', async () => {
            await member.api.post('/auth/sign-out');
            assert.equal((await member.api.request('GET', '/me')).status, 401);
        });

        it('joins a club by its invite code', async () => {
            const { inviteCode, ...club } = await member.api.post('/clubs', { name: 'Lifters' });
            assert.deepEqual((await signUpMember(server, { inviteCode })).club, club);
        });

        it('returns every type of record as it was sent', async () => {
            const changes = [
                ...generateHistory({ scale: ONE_MONTH_SCALE }),
                createChange('exercise', {
                    name: 'Zoë\'s "tyre" flip \\u0000 💪',
                    muscleGroup: 'Back',
                    equipment: 'Other',
                    measure: 'weight',
                    archived: false,
                }),
                { ...createChange('preferences', DEFAULT_PREFERENCES), id: member.user.id },
            ];
            await pushChanges(member.api, changes);
            assert.deepEqual((await pullChanges(member.api)).changes, changes);
        });

        it('pulls only what came after the cursor', async () => {
            const { cursor } = await syncChanges([createDrinkChange()]);
            const laterChange = createDrinkChange();
            assert.deepEqual((await syncChanges([laterChange], cursor)).changes, [laterChange]);
        });

        it('applies an edit with a later stamp', async () => {
            const change = createDrinkChange();
            const edit = toEdit(change, { ml: 330 });
            const response = await syncChanges([change, edit]);
            assert.deepEqual(
                [getStatuses(response), response.changes],
                [['applied', 'applied'], [edit]],
            );
        });

        for (const [description, offsetMs] of [
            ['the same', 0],
            ['an earlier', -1],
        ]) {
            it(`answers ${description} stamp with "stale" and its own version`, async () => {
                const change = createDrinkChange();
                const { cursor } = await syncChanges([change]);
                const response = await syncChanges([toEdit(change, { ml: 330 }, offsetMs)], cursor);
                assert.deepEqual(
                    [getStatuses(response), response.changes, response.cursor],
                    [['stale'], [change], cursor],
                );
            });
        }

        it('compares stamps as instants, whatever their offsets', async () => {
            const change = { ...createDrinkChange(), updatedAt: '2027-01-07T12:00:00.000Z' };
            const response = await syncChanges([
                change,
                { ...change, updatedAt: '2027-01-07T13:00:00+02:00' },
            ]);
            assert.deepEqual(getStatuses(response), ['applied', 'stale']);
        });

        it('lets a deletion with an older stamp win, leaving a marker without content', async () => {
            const change = createSessionChange();
            const response = await syncChanges([change, toDeletion(change, -DAY_MS)]);
            assert.deepEqual(response.changes, [toDeletion(change, 0)]);
        });

        it('never brings a deleted record back', async () => {
            const change = createSessionChange();
            const response = await syncChanges([toDeletion(change), toEdit(change, {}, DAY_MS)]);
            assert.deepEqual(
                [getStatuses(response), response.changes],
                [['applied', 'stale'], [toDeletion(change)]],
            );
        });

        it('rejects bad changes without blocking the others', async () => {
            const response = await syncChanges([
                createDrinkChange({ ml: 0 }),
                null,
                createChange('pet', {}),
                createDrinkChange(),
            ]);
            assert.deepEqual(getStatuses(response), [
                'rejected',
                'rejected',
                'rejected',
                'applied',
            ]);
        });

        it('gives the reason for a rejection', async () => {
            const change = createDrinkChange({ loggedAt: 'noon' });
            const error = 'Choose a real date and time.';
            assert.deepEqual((await syncChanges([change])).results, [
                { id: change.id, status: 'rejected', error, fields: { loggedAt: error } },
            ]);
        });

        it("rejects a change of a record's type", async () => {
            const session = createSessionChange();
            const response = await syncChanges([
                session,
                { ...toDeletion(createDrinkChange()), id: session.id },
            ]);
            assert.deepEqual(
                [getStatuses(response), response.changes],
                [['applied', 'rejected'], [session]],
            );
        });

        it("rejects preferences under any id but the member's", async () => {
            const response = await syncChanges([
                { ...createChange('preferences', {}), id: randomUUID() },
            ]);
            assert.deepEqual(getStatuses(response), ['rejected']);
        });

        it("keeps a member from reading or changing another's record by its id", async () => {
            const change = createSessionChange({ note: 'Private' });
            await syncChanges([change]);
            const { api: otherApi } = await signUpMember(server);
            const response = await otherApi.post('/sync', { changes: [toDeletion(change, -1)] });
            assert.deepEqual(response.changes, [toDeletion(change, -1)]);
            assert.deepEqual((await syncChanges([])).changes, [change]);
        });

        it('reports a rotated epoch', async () => {
            const epoch = await server.models.epoch.rotateEpoch();
            assert.equal((await syncChanges([])).epoch, epoch);
        });
    });
}

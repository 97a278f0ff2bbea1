import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { pick, range } from 'es-toolkit';
import {
    buildChallenge,
    buildEvent,
    getRelativeDay,
    signUpClub,
} from '../support/clubActivities.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const setUpChallenge = async (fields) => {
    const [admin, member] = await signUpClub(server, ['Ada', 'Ben']);
    const { id } = await admin.api.post('/challenges', buildChallenge(fields));
    return { admin, member, id, path: `/challenges/${id}` };
};

const listChallenges = async ({ api }) => (await api.get('/challenges')).items;

const pickParticipation = (challenge) => pick(challenge, ['joined', 'participantCount']);

const countEntries = async (challengeId) =>
    (
        await server.pool.query('SELECT FROM challenge_entries WHERE challenge_id = $1', [
            challengeId,
        ])
    ).rowCount;

describe('managing challenges', () => {
    it('shows a new challenge to members', async () => {
        const { member, id } = await setUpChallenge({ title: ' Ten sessions ' });
        assert.deepEqual(await listChallenges(member), [
            {
                ...buildChallenge(),
                id,
                clubId: member.club.id,
                joined: false,
                progress: 0,
                participantCount: 0,
            },
        ]);
    });

    it('creates one challenge, with the latest fields, from requests that share a requestId', async () => {
        const [admin] = await signUpClub(server, ['Ada']);
        const body = buildChallenge({ requestId: randomUUID() });
        await Promise.all(range(3).map(() => admin.api.post('/challenges', body)));
        await admin.api.post('/challenges', { ...body, goal: 12 });
        assert.deepEqual(
            (await listChallenges(admin)).map(({ goal }) => goal),
            [12],
        );
    });

    it("never replaces another club's challenge that has the same requestId", async () => {
        const requestId = randomUUID();
        const { admin } = await setUpChallenge({ requestId });
        await setUpChallenge({ requestId, goal: 99 });
        assert.equal((await listChallenges(admin))[0].goal, 10);
    });

    for (const [field, value] of [
        ['title', ' '],
        ['title', 'x'.repeat(61)],
        ['metric', 'calories'],
        ['goal', 0],
        ['goal', 2.5],
        ['startDate', '2027-02-30'],
        ['endDate', '2000-01-01'],
    ]) {
        it(`refuses ${field} ${JSON.stringify(value)}`, async () => {
            const [{ api }] = await signUpClub(server, ['Ada']);
            const input = buildChallenge({ [field]: value });
            const { status, body } = await api.request('POST', '/challenges', input);
            assert.deepEqual([status, Object.keys(body.fields)[0]], [400, field]);
        });
    }

    it('deletes a challenge with its entries', async () => {
        const { admin, member, id, path } = await setUpChallenge();
        await member.api.post(`${path}/join`);
        await admin.api.delete(path);
        assert.deepEqual([await listChallenges(member), await countEntries(id)], [[], 0]);
    });

    it('lists every open challenge and the 30 that ended last', async () => {
        const { admin } = await setUpChallenge();
        const endDates = range(2, 33).map((dayCount) => getRelativeDay(-dayCount));
        for (const endDate of endDates) {
            await admin.api.post('/challenges', buildChallenge({ startDate: endDate, endDate }));
        }
        assert.deepEqual(
            (await listChallenges(admin)).map(({ endDate }) => endDate),
            [getRelativeDay(5), ...endDates.slice(0, 30)],
        );
    });
});

describe('joining a challenge', () => {
    it('makes one entry from repeated requests', async () => {
        const { member, path } = await setUpChallenge();
        await Promise.all(range(3).map(() => member.api.post(`${path}/join`)));
        const [challenge] = await listChallenges(member);
        assert.deepEqual(pickParticipation(challenge), { joined: true, participantCount: 1 });
    });

    for (const [description, endOffset, todayOffset, expectedStatus] of [
        ['is open on the last day', 0, 0, 200],
        ['is closed the day after', -1, 0, 409],
        ['is open while it is still the last day on the phone', -1, -1, 200],
        ['is closed once the last day has passed on the phone', 0, 1, 409],
        ["refuses a date more than a day from the server's", -2, -2, 400],
    ]) {
        it(description, async () => {
            const { member, path } = await setUpChallenge({ endDate: getRelativeDay(endOffset) });
            const today = getRelativeDay(todayOffset);
            const { status } = await member.api.request('POST', `${path}/join`, { today });
            assert.equal(status, expectedStatus);
        });
    }

    it('is open before the first day', async () => {
        const { member, path } = await setUpChallenge({ startDate: getRelativeDay(3) });
        assert.equal((await member.api.post(`${path}/join`)).joined, true);
    });

    it("is undone by leaving, which keeps other members' entries", async () => {
        const { admin, member, path } = await setUpChallenge();
        await admin.api.post(`${path}/join`);
        await member.api.post(`${path}/join`);
        const challenge = await member.api.post(`${path}/leave`);
        assert.deepEqual(pickParticipation(challenge), { joined: false, participantCount: 1 });
    });
});

describe('leaving the club', () => {
    it("deletes the member's entries", async () => {
        const { member, id, path } = await setUpChallenge();
        await member.api.post(`${path}/join`);
        await member.api.post('/clubs/leave', {});
        assert.equal(await countEntries(id), 0);
    });

    it("deletes the club's challenges and events when nobody is left", async () => {
        const [{ api, club }] = await signUpClub(server, ['Ada']);
        await api.post('/challenges', buildChallenge());
        await api.post('/events', buildEvent());
        await api.post('/clubs/leave', {});
        const { rowCount } = await server.pool.query(
            'SELECT FROM challenges WHERE club_id = $1 UNION ALL SELECT FROM events WHERE club_id = $1',
            [club.id],
        );
        assert.equal(rowCount, 0);
    });
});

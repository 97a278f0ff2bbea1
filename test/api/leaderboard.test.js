import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { pushChanges } from '../../dev/apiCalls.js';
import { buildChallenge, getRelativeDay, signUpClub } from '../support/clubActivities.js';
import { createSessionChange, toDeletion, toEdit } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const MONDAY = '2027-01-04';
const WEEK_PATH = `/leaderboard?weekStart=${MONDAY}`;

const logSessions = ({ api }, dates) =>
    pushChanges(
        api,
        dates.map((date) => createSessionChange({ date })),
    );

/** `[displayName, rank, value]` for each row. */
const readRanking = async ({ api }, path = WEEK_PATH) =>
    (await api.get(path)).items.map(({ displayName, rank, value }) => [displayName, rank, value]);

describe('GET /leaderboard?weekStart=', () => {
    it('counts Monday to Sunday', async () => {
        const [ada] = await signUpClub(server, ['Ada']);
        await logSessions(ada, ['2027-01-03', MONDAY, MONDAY, '2027-01-10', '2027-01-11']);
        assert.deepEqual(await readRanking(ada), [['Ada', 1, 3]]);
    });

    it("C1: uses a session's local day: Sunday 20:00 in Los Angeles is not Monday", async () => {
        const [ada] = await signUpClub(server, ['Ada']);
        const createSessionAt = (date, hour) =>
            createSessionChange({
                date,
                startedAt: `${date}T${hour}:00:00-08:00`,
                endedAt: `${date}T${hour}:45:00-08:00`,
            });
        await pushChanges(ada.api, [
            createSessionAt('2027-01-03', '20'),
            createSessionAt(MONDAY, '07'),
        ]);
        assert.deepEqual(await readRanking(ada), [['Ada', 1, 1]]);
    });

    it('S1: counts a session once when it is uploaded three times at once', async () => {
        const [ada] = await signUpClub(server, ['Ada']);
        const session = createSessionChange({ date: MONDAY });
        await Promise.all([1, 2, 3].map(() => pushChanges(ada.api, [session])));
        assert.deepEqual(await readRanking(ada), [['Ada', 1, 1]]);
    });

    it('stops counting a session that is deleted or moved to another week', async () => {
        const [ada] = await signUpClub(server, ['Ada']);
        const [deleted, moved] = [1, 2].map(() => createSessionChange({ date: MONDAY }));
        await pushChanges(ada.api, [deleted, moved]);
        await pushChanges(ada.api, [toDeletion(deleted), toEdit(moved, { date: '2027-01-03' })]);
        assert.deepEqual(await readRanking(ada), [['Ada', 1, 0]]);
    });

    it('gives ties one rank and orders them by name', async () => {
        const [ada, zoe, emile, ben] = await signUpClub(server, ['Ada', 'Zoe', 'émile', 'Ben']);
        await logSessions(ben, [MONDAY, MONDAY]);
        await logSessions(zoe, [MONDAY]);
        await logSessions(emile, [MONDAY]);
        assert.deepEqual(await readRanking(ada), [
            ['Ben', 1, 2],
            ['émile', 2, 1],
            ['Zoe', 2, 1],
            ['Ada', 4, 0],
        ]);
    });

    it('omits a member who opted out, for everyone, and leaves no gap in the ranks', async () => {
        const [ada, ben] = await signUpClub(server, ['Ada', 'Ben']);
        await logSessions(ben, [MONDAY]);
        await ben.api.patch('/me', { leaderboardOptOut: true });
        assert.deepEqual(await readRanking(ada), [['Ada', 1, 0]]);
        assert.deepEqual(await readRanking(ben), [['Ada', 1, 0]]);
    });

    it('shows only an id, a name, a rank and a count', async () => {
        const [ada] = await signUpClub(server, ['Ada']);
        assert.deepEqual(await ada.api.get(WEEK_PATH), {
            items: [{ userId: ada.user.id, displayName: 'Ada', rank: 1, value: 0 }],
            next: null,
        });
    });

    for (const query of ['', '?weekStart=2027-01-05', '?weekStart=soon', '?challengeId=1']) {
        it(`answers 400 to the query "${query}"`, async () => {
            const [ada] = await signUpClub(server, ['Ada']);
            assert.equal((await ada.api.request('GET', `/leaderboard${query}`)).status, 400);
        });
    }
});

describe('GET /leaderboard?challengeId=', () => {
    /** Ben (2 sessions) and Cal (1) have joined. Ada, the admin, has a session but hasn't. */
    const setUpRanking = async () => {
        const [ada, ben, cal] = await signUpClub(server, ['Ada', 'Ben', 'Cal']);
        const { id } = await ada.api.post('/challenges', buildChallenge());
        for (const member of [ben, cal]) {
            await member.api.post(`/challenges/${id}/join`);
        }
        for (const member of [ada, ben, ben, cal]) {
            await logSessions(member, [getRelativeDay(0)]);
        }
        return { ada, ben, path: `/leaderboard?challengeId=${id}` };
    };

    it('ranks the members who joined by their progress', async () => {
        const { ada, path } = await setUpRanking();
        assert.deepEqual(await readRanking(ada, path), [
            ['Ben', 1, 2],
            ['Cal', 2, 1],
        ]);
    });

    it('omits a member who opted out, who still sees their own progress', async () => {
        const { ada, ben, path } = await setUpRanking();
        await ben.api.patch('/me', { leaderboardOptOut: true });
        assert.deepEqual(await readRanking(ada, path), [['Cal', 1, 1]]);
        assert.equal((await ben.api.get('/challenges')).items[0].progress, 2);
    });

    it("answers 404 for another club's challenge", async () => {
        const { path } = await setUpRanking();
        const [outsider] = await signUpClub(server, ['Oli']);
        assert.equal((await outsider.api.request('GET', path)).status, 404);
    });
});

import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { pushChanges } from '../../dev/apiCalls.js';
import { describeOnBothServers } from '../support/bothServers.js';
import { buildChallenge, getRelativeDay, signUpClub } from '../support/clubActivities.js';
import {
    createDrinkChange,
    createSessionChange,
    toDeletion,
    toEdit,
} from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const postgresServer = await startTestServer();
after(postgresServer.stop);

const RACE_ROUND_COUNT = 15;
const YESTERDAY = getRelativeDay(-1);

const createSessionOn = (dayOffset) => createSessionChange({ date: getRelativeDay(dayOffset) });

const createDrinkAt = (hour, ml, targetMl) =>
    createDrinkChange({ date: YESTERDAY, loggedAt: `${YESTERDAY}T${hour}:00:00Z`, ml, targetMl });

const toExercises = (sets) => [
    { exerciseId: 'squat', sets: sets.map((set) => ({ reps: 5, weightKg: 20, ...set })) },
];

const setUpChallenge = async (server, metric) => {
    const [{ api }] = await signUpClub(server, ['Ada']);
    const { id } = await api.post('/challenges', buildChallenge({ metric }));
    return {
        joinChallenge: () => api.post(`/challenges/${id}/join`),
        leaveChallenge: () => api.post(`/challenges/${id}/leave`),
        editChallenge: (fields) => api.put(`/challenges/${id}`, buildChallenge(fields)),
        syncChanges: (...changes) => pushChanges(api, changes),
        getProgress: async () => (await api.get('/challenges')).items[0].progress,
    };
};

describeOnBothServers('challenge progress', (server) => {
    const setUpEntry = async (metric) => {
        const challenge = await setUpChallenge(server, metric);
        await challenge.joinChallenge();
        return challenge;
    };

    it('counts the first and last days, and none outside them', async () => {
        const { syncChanges, getProgress } = await setUpEntry('sessions');
        await syncChanges(...[-6, -5, 5, 6].map(createSessionOn));
        assert.equal(await getProgress(), 2);
    });

    it('counts from the first day for a member who joins later', async () => {
        const { syncChanges, joinChallenge } = await setUpChallenge(server, 'sessions');
        await syncChanges(createSessionOn(-4));
        assert.equal((await joinChallenge()).progress, 1);
    });

    it('counts a session that syncs after the challenge has ended', async () => {
        const { syncChanges, editChallenge, getProgress } = await setUpEntry('sessions');
        await editChallenge({ endDate: getRelativeDay(-3) });
        await syncChanges(createSessionOn(-3));
        assert.equal(await getProgress(), 1);
    });

    it('drops a session that is deleted or moved out of the dates', async () => {
        const { syncChanges, getProgress } = await setUpEntry('sessions');
        const [deleted, moved, kept] = [-1, -2, -3].map(createSessionOn);
        await syncChanges(deleted, moved, kept);
        await syncChanges(toDeletion(deleted), toEdit(moved, { date: getRelativeDay(-9) }));
        assert.equal(await getProgress(), 1);
    });

    it('counts the ticked sets of an edited session, warm-ups included', async () => {
        const { syncChanges, getProgress } = await setUpEntry('sets');
        const session = createSessionOn(-1);
        const sets = [{ done: true }, { done: true, warmUp: true }, { done: false }];
        await syncChanges(session);
        await syncChanges(toEdit(session, { exercises: toExercises(sets) }));
        assert.equal(await getProgress(), 2);
    });

    it('counts a water day only while its drinks reach the target', async () => {
        const { syncChanges, getProgress } = await setUpEntry('waterDays');
        const lastDrink = createDrinkAt(12, 1, 2000);
        const progressSteps = [];
        for (const change of [createDrinkAt(10, 1999, 2000), lastDrink, toDeletion(lastDrink)]) {
            await syncChanges(change);
            progressSteps.push(await getProgress());
        }
        assert.deepEqual(progressSteps, [0, 1, 0]);
    });

    it("judges a water day by its newest drink's target", async () => {
        const { syncChanges, getProgress } = await setUpEntry('waterDays');
        await syncChanges(createDrinkAt(18, 1000, 1900), createDrinkAt(10, 1000, 2400));
        assert.equal(await getProgress(), 1);
    });

    it("follows an edit of the challenge's metric and dates", async () => {
        const { syncChanges, editChallenge } = await setUpEntry('sessions');
        await syncChanges(createSessionOn(-1), createSessionOn(-8));
        const edited = await editChallenge({ metric: 'sets', startDate: getRelativeDay(-8) });
        assert.equal(edited.progress, 48);
    });
});

describe('challenge progress under concurrent requests', () => {
    it('includes a session that syncs while the member joins', async () => {
        const challenge = await setUpChallenge(postgresServer, 'sessions');
        for (const sessionCount of range(1, RACE_ROUND_COUNT)) {
            await challenge.leaveChallenge();
            await Promise.all([
                challenge.joinChallenge(),
                challenge.syncChanges(createSessionOn(0)),
            ]);
            assert.equal(await challenge.getProgress(), sessionCount);
        }
    });

    it('includes a session that syncs while an edit extends the dates over it', async () => {
        const challenge = await setUpChallenge(postgresServer, 'sessions');
        await challenge.joinChallenge();
        for (const sessionCount of range(1, RACE_ROUND_COUNT)) {
            const dayOffset = -5 - sessionCount;
            await Promise.all([
                challenge.editChallenge({ startDate: getRelativeDay(dayOffset) }),
                challenge.syncChanges(createSessionOn(dayOffset)),
            ]);
            assert.equal(await challenge.getProgress(), sessionCount);
        }
    });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { countBy, omit, pick, range } from 'es-toolkit';
import { BUILT_IN_LESSONS } from '../../backend/content/lessons.js';
import { BUILT_IN_PICKS } from '../../backend/content/picks.js';
import { LEARNING_LIMITS } from '../../common/rules/learningSchemas.js';
import { signUpMember } from '../../dev/apiCalls.js';
import { startStandInServer } from '../standIn/standInServer.js';
import { buildLesson, buildPick, buildQuiz } from '../support/learningFixtures.js';
import { startTestServer } from '../support/testServer.js';

const servers = { PostgreSQL: await startTestServer(), 'the stand-in': await startStandInServer() };
after(() => Promise.all(Object.values(servers).map((server) => server.stop())));

let admin;
let member;

const createClub = async (server) => {
    admin = await signUpMember(server, { clubName: 'Lifters' });
    member = await signUpMember(server, { inviteCode: admin.club.inviteCode });
};

const findItem = async ({ api }, path, id) =>
    (await api.get(path)).items.find((item) => item.id === id);

const getStatus = async ({ api }, ...request) => (await api.request(...request)).status;

const describeContentRoutes = (path, builtInItems, buildItem) =>
    describe(path, () => {
        it('starts with the built-in items, published and in order', async () => {
            const { items } = await member.api.get(path);
            assert.deepEqual(
                items.map((item) => omit(item, ['id', 'revision', 'progress'])),
                builtInItems.map((item) => ({ ...item, clubId: admin.club.id, published: true })),
            );
        });

        it('sends drafts to admins only', async () => {
            const { id } = await admin.api.post(path, buildItem({ published: false }));
            assert.equal((await findItem(admin, path, id)).published, false);
            assert.equal(await findItem(member, path, id), undefined);
        });

        it('withdraws an unpublished item from members', async () => {
            const item = await admin.api.post(path, buildItem());
            await admin.api.put(`${path}/${item.id}`, { ...item, published: false });
            assert.equal(await findItem(member, path, item.id), undefined);
        });

        it('creates one item from repeated requests with the same id', async () => {
            const item = buildItem({ id: randomUUID() });
            await Promise.all(range(3).map(() => admin.api.post(path, item)));
            assert.equal((await admin.api.get(path)).items.length, builtInItems.length + 1);
        });

        it('applies one of two edits of the same revision', async () => {
            const item = await admin.api.post(path, buildItem());
            const statuses = await Promise.all(
                range(2).map(() => getStatus(admin, 'PUT', `${path}/${item.id}`, item)),
            );
            assert.deepEqual(statuses.toSorted(), [200, 409]);
        });

        it('answers 404 to an edit of a deleted item', async () => {
            const item = await admin.api.post(path, buildItem());
            await admin.api.delete(`${path}/${item.id}`);
            assert.equal(await getStatus(admin, 'PUT', `${path}/${item.id}`, item), 404);
        });
    });

const describeAttempts = () =>
    describe('POST /lessons/:id/attempts', () => {
        let lesson;
        let path;
        beforeEach(async () => {
            const quiz = buildQuiz([0, 0, 0, 0]);
            lesson = await admin.api.post('/lessons', buildLesson({ quiz }));
            path = `/lessons/${lesson.id}/attempts`;
        });

        const postAnswers = (answers, fields) => member.api.post(path, { answers, ...fields });
        const editLesson = (fields) => admin.api.put(`/lessons/${lesson.id}`, buildLesson(fields));
        const getProgress = async (caller = member) =>
            (await findItem(caller, '/lessons', lesson.id)).progress;
        const getSavedResult = async () => pick(await getProgress(), ['score', 'total']);

        it('marks the answers and ignores a score sent with them', async () => {
            assert.deepEqual(await postAnswers([0, 0, 0, 1], { score: 4 }), { score: 3, total: 4 });
        });

        it('completes the lesson with a score of 0', async () => {
            await postAnswers([1, 1, 1, 1]);
            assert.deepEqual(await getSavedResult(), { score: 0, total: 4 });
        });

        it('keeps the best score', async () => {
            await postAnswers([0, 1, 1, 1]);
            await postAnswers([0, 0, 0, 1]);
            await postAnswers([0, 0, 1, 1]);
            assert.deepEqual(await getSavedResult(), { score: 3, total: 4 });
        });

        it("doesn't show a member's progress to an admin", async () => {
            await postAnswers([0, 0, 0, 0]);
            assert.equal(await getProgress(admin), null);
        });

        it('keeps 3/4 after the quiz is edited', async () => {
            await postAnswers([0, 0, 0, 1]);
            await editLesson({ quiz: buildQuiz([1, 1, 1, 1, 1]) });
            await postAnswers([1, 1, 1, 0, 0]);
            assert.deepEqual(await getSavedResult(), { score: 3, total: 4 });
        });

        for (const published of [true, false]) {
            it(`marks against the answered revision after an edit with published ${published}`, async () => {
                await editLesson({ quiz: buildQuiz([1, 1, 1, 1]), published });
                const result = await postAnswers([0, 0, 0, 1], { revision: lesson.revision });
                assert.deepEqual(result, { score: 3, total: 4 });
            });
        }

        it('answers 404 for a revision that was never published', async () => {
            const draft = await editLesson({ published: false });
            for (const revision of [undefined, draft.revision]) {
                const attempt = { answers: [0, 0, 0], revision };
                assert.equal(await getStatus(member, 'POST', path, attempt), 404);
            }
        });

        it("answers 400 to answers that don't fit the quiz", async () => {
            for (const answers of [
                [0, 0, 0],
                [0, 0, 0, 0, 0],
                [0, 0, 0, 3],
                [0, 0, 0, null],
            ]) {
                assert.equal(await getStatus(member, 'POST', path, { answers }), 400);
            }
        });

        it('keeps the time of the first completion', async () => {
            const completedAt = '2020-01-01T10:00:00.000Z';
            await postAnswers([1, 1, 1, 1], { completedAt });
            await postAnswers([0, 0, 0, 0]);
            assert.equal((await getProgress()).completedAt, completedAt);
        });

        it('stores no completion time in the future', async () => {
            await postAnswers([0, 0, 0, 0], { completedAt: '2999-01-01T10:00:00.000Z' });
            assert.ok(Date.parse((await getProgress()).completedAt) <= Date.now());
        });
    });

for (const [serverName, server] of Object.entries(servers)) {
    describe(`learning on ${serverName}`, () => {
        beforeEach(() => createClub(server));
        describeContentRoutes('/lessons', BUILT_IN_LESSONS, buildLesson);
        describeContentRoutes('/picks', BUILT_IN_PICKS, buildPick);
        describeAttempts();
    });
}

describe("the size of a club's lessons", () => {
    it('stays under 1 MB with simultaneous saves of multi-byte text', async () => {
        await createClub(servers.PostgreSQL);
        const lesson = buildLesson({ body: '水'.repeat(LEARNING_LIMITS.bodyLength) });
        const statuses = await Promise.all(
            range(35).map(() => getStatus(admin, 'POST', '/lessons', lesson)),
        );
        assert.deepEqual(Object.keys(countBy(statuses, String)), ['201', '413']);
        assert.ok(Buffer.byteLength(JSON.stringify(await admin.api.get('/lessons'))) < 1_000_000);
    });
});

describe('exported lesson progress', () => {
    it('keeps its title after the lesson is deleted and the member leaves', async () => {
        await createClub(servers.PostgreSQL);
        const { id } = await admin.api.post('/lessons', buildLesson());
        await member.api.post(`/lessons/${id}/attempts`, { answers: [0, 0, 1] });
        await admin.api.delete(`/lessons/${id}`);
        await member.api.post('/clubs/leave', {});
        const [progress] = (await member.api.get('/me/export')).lessonProgress;
        assert.deepEqual(omit(progress, ['completedAt', 'userId']), {
            lessonId: id,
            lessonTitle: 'Stretching',
            score: 2,
            total: 3,
        });
    });
});

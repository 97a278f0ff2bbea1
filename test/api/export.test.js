import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { json as collectJson } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { pick, range, sumBy } from 'es-toolkit';
import { hashText } from '../../backend/security/secrets.js';
import { generateChunks } from '../../common/rules/export/batches.js';
import { CLUB_RECORD_LISTS, generateDocumentParts } from '../../common/rules/export/document.js';
import { parseServerDocument } from '../../common/rules/export/merge.js';
import { RECORD_TYPES } from '../../common/rules/recordSchemas.js';
import { pullChanges, pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { generateHistory } from '../bench/history.js';
import {
    SAMPLE_FOOD,
    createAdminWithEveryRecordType,
    reportItem,
} from '../support/everyRecordType.js';
import { createDrinkChange, createSessionChange } from '../support/syncChanges.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const { admin, classmate, comment, reply, lesson } = await createAdminWithEveryRecordType(server);
const { headers, body: document } = await admin.api.request('GET', '/me/export');

/** Resolves with the unread response to a request that accepts no compression. */
const openExportResponse = async ({ token }) => {
    const request = sendGetRequest(`${server.url}/me/export`, {
        agent: false,
        headers: { Authorization: `Bearer ${token}` },
    });
    const [response] = await once(request, 'response');
    return response;
};

describe('GET /me/export', () => {
    it('is a complete, compressed JSON attachment', () => {
        assert.deepEqual(pick(document, ['format', 'version', 'complete']), {
            format: 'chalkbell-export',
            version: 1,
            complete: true,
        });
        assert.match(headers.get('Content-Disposition'), /chalkbell-\d{4}-\d\d-\d\d\.json/);
        assert.equal(headers.get('Content-Encoding'), 'gzip');
    });

    it('holds the account', () => {
        assert.deepEqual([document.user, document.targets], [admin.user, admin.targets]);
        assert.equal(document.preferences.bottleMl, 750);
    });

    it('holds each live record of every synced type, and no deleted one', async () => {
        const { changes } = await pullChanges(admin.api);
        assert.deepEqual(new Set(changes.map(({ type }) => type)), new Set(RECORD_TYPES));
        for (const { type, id, deleted } of changes) {
            assert.equal(JSON.stringify(document).includes(id), !deleted, type);
        }
    });

    it("gives the member's id as each record's owner", () => {
        const { sessions, posts, reports } = document;
        assert.deepEqual(
            [sessions[0].userId, posts[0].authorId, reports[0].reporterId],
            Array(3).fill(admin.user.id),
        );
    });

    it('gives names beside ids', () => {
        assert.equal(document.sessions[0].exercises[1].exerciseName, 'Zoë’s sandbag lift');
        assert.equal(document.foodEntries[0].foodName, SAMPLE_FOOD.name);
        assert.equal(document.challengeEntries[0].challengeTitle, 'Five sessions');
        assert.equal(document.lessonProgress[0].lessonTitle, lesson.title);
        assert.equal(document.posts[0].clubName, 'Lifters');
    });

    it('holds no credential or invite code', async () => {
        const { passwordHash } = await server.models.users.findCredentials(admin.email);
        for (const secret of [
            passwordHash,
            admin.token,
            hashText(admin.token),
            admin.club.inviteCode,
        ]) {
            assert.ok(!JSON.stringify(document).includes(secret), secret);
        }
    });

    it("holds nothing of a classmate's, in an admin's file", () => {
        for (const text of [classmate.user.id, classmate.email, 'Mei Lin', reply.body]) {
            assert.ok(!JSON.stringify(document).includes(text), text);
        }
    });

    it("doesn't identify the club's founder to a member", async () => {
        const memberDocument = await classmate.api.get('/me/export');
        assert.ok(!JSON.stringify(memberDocument).includes(admin.user.id));
    });

    it("includes the member's own hidden comment", async () => {
        const { inviteCode } = admin.club;
        const reporters = await Promise.all(
            range(3).map(() => signUpMember(server, { inviteCode })),
        );
        await Promise.all(reporters.map((reporter) => reportItem(reporter, 'comment', comment)));
        const { comments } = await admin.api.get('/me/export');
        assert.deepEqual(pick(comments[0], ['body', 'hidden']), {
            body: comment.body,
            hidden: true,
        });
    });

    it('works before the member has a club or a profile', async () => {
        const { api } = await signUpMember(server, { profile: null });
        const { club, targets, sessions } = await api.get('/me/export');
        assert.deepEqual([club, targets, sessions], [null, null, []]);
    });

    it('is rebuilt unchanged by a phone that has nothing to add', () => {
        const data = parseServerDocument(document);
        const chunks = generateChunks(generateDocumentParts(data), data.records);
        assert.deepEqual(JSON.parse([...chunks].join('')), document);
    });

    it('lists a history of several batches whole and oldest first', async () => {
        const { api } = await signUpMember(server);
        await pushChanges(api, generateHistory({ scale: 1 / 4 }).reverse());
        const { sessions, foodEntries, waterLogs } = await api.get('/me/export');
        const drinkCount = sumBy(waterLogs, ({ drinks }) => drinks.length);
        assert.deepEqual(
            [sessions.length, foodEntries.length, waterLogs.length, drinkCount],
            [300, 2000, 457, 3000],
        );
        for (const rows of [sessions, foodEntries, waterLogs]) {
            const dates = rows.map(({ date }) => date);
            assert.deepEqual(dates, dates.toSorted());
        }
    });

    it('ignores a write that commits after its snapshot began', async () => {
        const { api, user } = await signUpMember(server);
        const drinks = [];
        await pushChanges(api, [createDrinkChange({ ml: 100 })]);
        await server.models.memberData.readSnapshot(user.id, async ({ readBatches }) => {
            await pushChanges(api, [createDrinkChange({ ml: 200 })]);
            for await (const batch of readBatches('drink')) {
                drinks.push(...batch);
            }
        });
        assert.deepEqual(
            drinks.map(({ ml }) => ml),
            [100],
        );
    });

    it('sends plain JSON to a client that accepts no compression', async () => {
        const plainDocument = await collectJson(await openExportResponse(admin));
        assert.deepEqual(plainDocument.sessions, document.sessions);
    });

    it('holds no database connection for a client that stops reading', async () => {
        const member = await signUpMember(server);
        const createExercise = () => ({
            exerciseId: 'squat',
            note: randomBytes(500).toString('hex'),
            sets: [],
        });
        await pushChanges(
            member.api,
            range(30).map(() => createSessionChange({ exercises: range(60).map(createExercise) })),
        );
        const response = await openExportResponse(member);
        const busyConnectionCount = server.pool.totalCount - server.pool.idleCount;
        response.destroy();
        assert.equal(busyConnectionCount, 0);
    });

    it('serves more simultaneous exports than the pool has connections', async () => {
        const documents = await Promise.all(range(30).map(() => admin.api.get('/me/export')));
        assert.ok(documents.every(({ sessions }) => sessions.length === 1));
    });
});

describe('GET /me/export/summary', () => {
    it("counts each of the export's club and lesson lists", async () => {
        const { counts } = await admin.api.get('/me/export/summary');
        assert.deepEqual(counts, Object.fromEntries(CLUB_RECORD_LISTS.map((name) => [name, 1])));
    });

    it('returns only the newest 100 rows of a list', async () => {
        const { api, user, club } = await signUpMember(server, { clubName: 'Runners' });
        await server.pool.query(
            'INSERT INTO posts (club_id, author_id, body) SELECT $1, $2, generate_series(1, 101)',
            [club.id, user.id],
        );
        const { counts, newestRecords } = await api.get('/me/export/summary');
        assert.deepEqual([counts.posts, newestRecords.posts[0].body], [101, '2']);
    });
});

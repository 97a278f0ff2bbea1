import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { describeOnBothServers } from '../support/bothServers.js';
import {
    COMMENT_BODY,
    POST_BODY,
    createClubWithComment,
    getStatus,
    listBodies,
    listItems,
    sendReports,
    setRole,
    toTarget,
} from '../support/clubFixture.js';

describeOnBothServers('reports', (server) => {
    let admin, author, readers, reporter, post, comment, commentsPath;
    beforeEach(async () => {
        ({ admin, author, readers, post, comment } = await createClubWithComment(server, 3));
        [reporter] = readers;
        commentsPath = `/posts/${post.id}/comments`;
    });

    const readQueue = () => listItems(admin, '/reports');
    const resolveItem = (resolver, item, state) =>
        getStatus(resolver, 'POST', '/reports/resolve', { ...toTarget(item), state });

    it('queues an item from its first report, with its reason and context', async () => {
        await sendReports([reporter], comment, { note: 'It is about me.' });
        assert.deepEqual(await readQueue(), [
            {
                ...toTarget(comment),
                body: COMMENT_BODY,
                laterBodies: [],
                hidden: false,
                isDeleted: false,
                post: { id: post.id, body: POST_BODY },
                authorId: author.user.id,
                authorName: 'Member 0',
                authorRole: 'member',
                earlierAuthorNames: [],
                isAuthorNameShared: false,
                reportCount: 1,
                reasons: ['Bullying or unkind'],
                notes: ['It is about me.'],
                canResolve: true,
            },
        ]);
    });

    it('tells only the reporter that an item is reported', async () => {
        await sendReports([reporter], comment);
        assert.equal((await listItems(reporter, commentsPath))[0].myReportState, 'open');
        assert.deepEqual(await listItems(author, commentsPath), [comment]);
    });

    it('answers 409 to a second report, also after "kept"', async () => {
        const report = { ...toTarget(comment), reason: 'Spam' };
        await reporter.api.post('/reports', report);
        assert.equal(await getStatus(reporter, 'POST', '/reports', report), 409);
        await resolveItem(admin, comment, 'kept');
        assert.equal(await getStatus(reporter, 'POST', '/reports', report), 409);
    });

    it('hides a comment from everyone at the third report', async () => {
        await sendReports(readers.slice(1), comment);
        assert.deepEqual(await listBodies(reporter, commentsPath), [COMMENT_BODY]);
        await sendReports([reporter], comment);
        for (const viewer of [reporter, author, admin]) {
            assert.deepEqual(await listItems(viewer, commentsPath), []);
        }
        assert.equal((await listItems(reporter, '/feed'))[0].commentCount, 0);
    });

    it("sends a hidden post's text through no route", async () => {
        await sendReports(readers, post);
        assert.deepEqual(await listItems(author, '/feed'), []);
        for (const call of [
            ['GET', `/posts/${post.id}`],
            ['PUT', `/posts/${post.id}/reaction`, { type: 'fire' }],
            ['DELETE', `/posts/${post.id}/reaction`],
            ['GET', commentsPath],
            ['POST', commentsPath, { body: 'Hi' }],
        ]) {
            assert.equal(await getStatus(author, ...call), 404, call.join(' '));
        }
    });

    it('lists hidden items first', async () => {
        await sendReports([reporter], post);
        await sendReports(readers, comment);
        assert.deepEqual(
            (await readQueue()).map(({ targetType, hidden, reportCount }) => [
                targetType,
                hidden,
                reportCount,
            ]),
            [
                ['comment', true, 3],
                ['post', false, 1],
            ],
        );
    });

    it('restores a kept comment and empties the queue', async () => {
        await sendReports(readers, comment);
        await resolveItem(admin, comment, 'kept');
        assert.deepEqual(await listItems(reporter, commentsPath), [
            { ...comment, myReportState: 'kept' },
        ]);
        assert.equal((await listItems(reporter, '/feed'))[0].commentCount, 1);
        assert.deepEqual(await readQueue(), []);
    });

    it('counts only new reports after "kept"', async () => {
        await sendReports(readers.slice(1), comment);
        await resolveItem(admin, comment, 'kept');
        await sendReports([reporter], comment);
        const [{ reportCount, hidden }] = await readQueue();
        assert.deepEqual([reportCount, hidden], [1, false]);
    });

    it('hides a removed comment for good, even with one report', async () => {
        await sendReports([reporter], comment);
        await resolveItem(admin, comment, 'removed');
        assert.equal(await resolveItem(admin, comment, 'kept'), 404);
        await assert.rejects(sendReports([admin], comment), /404/);
        assert.deepEqual(await listItems(reporter, commentsPath), []);
    });

    it('lets the only admin resolve reports on their own post', async () => {
        await sendReports([reporter], post);
        assert.equal(await resolveItem(admin, post, 'kept'), 200);
    });

    it("leaves an admin's own post to another admin, also once it is deleted", async () => {
        await setRole(admin, author, 'admin');
        await sendReports([reporter], post);
        assert.equal(await resolveItem(admin, post, 'kept'), 403);
        await admin.api.delete(`/posts/${post.id}`);
        assert.equal(await resolveItem(admin, post, 'removed'), 403);
        assert.equal(await resolveItem(author, post, 'removed'), 200);
    });

    for (const [verb, revokeAdmin] of [
        ['demotes', () => setRole(admin, author, 'member')],
        ['removes', () => admin.api.delete(`/members/${author.user.id}`)],
    ]) {
        it(`leaves a reported post to a new admin after its author ${verb} the other one`, async () => {
            await setRole(admin, author, 'admin');
            await sendReports([reporter], post);
            await revokeAdmin();
            assert.equal(await resolveItem(admin, post, 'kept'), 403);
            await setRole(admin, readers[1], 'admin');
            assert.equal(await resolveItem(readers[1], post, 'kept'), 200);
        });
    }

    it('lets the only admin resolve reports on their own post after removing a member', async () => {
        await sendReports([reporter], post);
        await admin.api.delete(`/members/${author.user.id}`);
        assert.equal(await resolveItem(admin, post, 'kept'), 200);
    });

    it("keeps a reporter's note from the admin who is reported", async () => {
        await sendReports([reporter], post, { note: 'She said it to me at lunch too.' });
        assert.deepEqual((await readQueue())[0].notes, []);
    });

    it('keeps every reported version of an edited post', async () => {
        await sendReports([reporter], post);
        await admin.api.patch(`/posts/${post.id}`, { body: 'Second' });
        await sendReports([author], post);
        await admin.api.patch(`/posts/${post.id}`, { body: 'Third' });
        const [{ body, laterBodies }] = await readQueue();
        assert.deepEqual([body, ...laterBodies], [POST_BODY, 'Second', 'Third']);
    });

    it('keeps the text of a reported comment that its author deletes', async () => {
        await sendReports([reporter], comment);
        await author.api.delete(`/comments/${comment.id}`);
        const [{ body, authorName, isDeleted }] = await readQueue();
        assert.deepEqual([body, authorName, isDeleted], [COMMENT_BODY, 'Member 0', true]);
    });

    it('keeps the text of a reported comment whose post is deleted', async () => {
        await sendReports([reporter], comment);
        await admin.api.delete(`/posts/${post.id}`);
        const [item] = await readQueue();
        assert.deepEqual([item.body, item.post], [COMMENT_BODY, null]);
    });

    it('keeps the report of a member who is then removed', async () => {
        await sendReports([reporter], post);
        await admin.api.delete(`/members/${reporter.user.id}`);
        assert.equal((await readQueue())[0].reportCount, 1);
    });

    it('shows the name that the reporter saw after the author renames', async () => {
        await sendReports([reporter], comment);
        await author.api.patch('/me', { displayName: 'Someone Else' });
        const [{ authorName, earlierAuthorNames }] = await readQueue();
        assert.deepEqual([authorName, earlierAuthorNames], ['Someone Else', ['Member 0']]);
    });

    it("flags an author who uses another member's name", async () => {
        await author.api.patch('/me', { displayName: 'mém\u200bber 1' });
        await sendReports([reporter], comment);
        assert.equal((await readQueue())[0].isAuthorNameShared, true);
    });
});

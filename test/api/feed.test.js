import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { pick, range } from 'es-toolkit';
import { FEED_LIMITS } from '../../common/rules/feedSchemas.js';
import { describeOnBothServers } from '../support/bothServers.js';
import {
    COMMENT_BODY,
    POST_BODY,
    createClubWithComment,
    getStatus,
    listBodies,
    listItems,
    setRole,
} from '../support/clubFixture.js';

const NO_REACTIONS = { strong: 0, fire: 0, clap: 0, heart: 0 };

describeOnBothServers('the feed', (server) => {
    let admin, author, reader, post, comment, postPath, commentsPath;
    beforeEach(async () => {
        const club = await createClubWithComment(server);
        ({ admin, author, post, comment } = club);
        [reader] = club.readers;
        postPath = `/posts/${post.id}`;
        commentsPath = `${postPath}/comments`;
    });

    const reactToPost = ({ api }, type) => api.put(`${postPath}/reaction`, { type });

    // Through the model, because the API allows 20 a minute.
    const insertNumberedItems = async (insertItem, itemCount) => {
        const scope = { clubId: admin.club.id, userId: admin.user.id, now: new Date() };
        for (const index of range(itemCount)) {
            await insertItem({ ...scope, body: String(index) });
        }
    };

    it('shows a member the post with its author and counts', async () => {
        const [item] = await listItems(reader, '/feed');
        assert.deepEqual(item, {
            ...pick(post, ['id', 'createdAt']),
            clubId: admin.club.id,
            body: POST_BODY,
            hidden: false,
            authorId: admin.user.id,
            authorName: 'Priya Nair',
            authorRole: 'admin',
            editedAt: null,
            reactions: NO_REACTIONS,
            myReaction: null,
            commentCount: 1,
            myReportState: null,
        });
    });

    it('pages newest first, with no repeat when a post arrives between pages', async () => {
        await insertNumberedItems(server.models.posts.insertPost, 24);
        const firstPage = await reader.api.get('/feed');
        await admin.api.post('/posts', { body: 'Late news' });
        const secondPage = await reader.api.get(`/feed?after=${firstPage.next}`);
        assert.deepEqual(
            [...firstPage.items, ...secondPage.items].map(({ body }) => body),
            [...range(24).reverse().map(String), POST_BODY],
        );
        assert.equal(secondPage.next, null);
    });

    it('pages comments oldest first', async () => {
        const insertComment = (fields) =>
            server.models.comments.insertComment({ ...fields, postId: post.id, authorName: 'P' });
        await insertNumberedItems(insertComment, 101);
        const { items, next } = await reader.api.get(commentsPath);
        assert.equal(items[0].body, COMMENT_BODY);
        assert.deepEqual(await listBodies(reader, `${commentsPath}?after=${next}`), ['99', '100']);
    });

    it('stores a post once however often its request is repeated', async () => {
        const body = { body: 'Bring water.', requestId: randomUUID() };
        await Promise.all(range(3).map(() => admin.api.post('/posts', body)));
        assert.deepEqual(await listBodies(reader, '/feed'), ['Bring water.', POST_BODY]);
    });

    it('stores a comment once, and a repeated request cannot rewrite it', async () => {
        const requestId = randomUUID();
        await reader.api.post(commentsPath, { body: 'First', requestId });
        await reader.api.post(commentsPath, { body: 'Rewritten', requestId });
        assert.deepEqual(await listBodies(reader, commentsPath), [COMMENT_BODY, 'First']);
    });

    it('marks an edited post', async () => {
        await admin.api.patch(postPath, { body: 'Moved to Monday.' });
        const { body, editedAt } = await reader.api.get(postPath);
        assert.equal(body, 'Moved to Monday.');
        assert.ok(editedAt >= post.createdAt);
    });

    it('lets another admin delete a post but not edit it', async () => {
        await setRole(admin, reader, 'admin');
        assert.equal(await getStatus(reader, 'PATCH', postPath, { body: 'I resign.' }), 403);
        await reader.api.delete(postPath);
        assert.equal(await getStatus(admin, 'GET', commentsPath), 404);
    });

    it("replaces a member's reaction with their next one", async () => {
        await reactToPost(author, 'fire');
        await reactToPost(reader, 'strong');
        await reactToPost(reader, 'fire');
        const { reactions, myReaction } = await reactToPost(reader, 'fire');
        assert.deepEqual([reactions, myReaction], [{ ...NO_REACTIONS, fire: 2 }, 'fire']);
    });

    it('removes a reaction once', async () => {
        await reactToPost(reader, 'heart');
        await reader.api.delete(`${postPath}/reaction`);
        const { reactions, myReaction } = await reader.api.delete(`${postPath}/reaction`);
        assert.deepEqual([reactions, myReaction], [NO_REACTIONS, null]);
    });

    it('lowers the count when the author deletes a comment', async () => {
        await author.api.delete(`/comments/${comment.id}`);
        assert.equal((await reader.api.get(postPath)).commentCount, 0);
    });

    it("lets an admin, but not a member, delete someone else's comment", async () => {
        assert.equal(await getStatus(reader, 'DELETE', `/comments/${comment.id}`), 403);
        assert.equal(await getStatus(admin, 'DELETE', `/comments/${comment.id}`), 204);
    });

    it('keeps the name on the comment of a removed member who renames', async () => {
        await admin.api.delete(`/members/${author.user.id}`);
        await author.api.patch('/me', { displayName: 'An insult' });
        assert.equal((await listItems(reader, commentsPath))[0].authorName, 'Member 0');
    });

    it('shows "Former admin" on the post of an admin who left', async () => {
        await admin.api.post('/clubs/leave', { successorId: reader.user.id });
        const { authorId, authorName } = await reader.api.get(postPath);
        assert.deepEqual([authorId, authorName], [null, 'Former admin']);
    });

    it('names the fault in a comment that is invisible, too long or too tall', async () => {
        const expectedErrorsByBody = {
            '\u200b\u3164 ': "Your comment can't be empty.",
            ['x'.repeat(FEED_LIMITS.commentLength + 1)]:
                'Your comment can be up to 500 characters long.',
            ['x\n'.repeat(13)]: 'Your comment can have up to 12 lines.',
        };
        for (const [body, expectedError] of Object.entries(expectedErrorsByBody)) {
            const response = await reader.api.request('POST', commentsPath, { body });
            assert.deepEqual(response.body.fields, { body: expectedError });
        }
    });

    it('refuses the 21st comment in a minute', async () => {
        await Promise.all(range(20).map(() => reader.api.post(commentsPath, { body: 'Hi' })));
        assert.equal(await getStatus(reader, 'POST', commentsPath, { body: 'Hi' }), 429);
    });
});

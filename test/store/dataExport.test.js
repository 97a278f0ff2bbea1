import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { noop } from 'es-toolkit';
import { pushChanges, signUpMember } from '../../dev/apiCalls.js';
import { REQUEST_TIMEOUT_MS } from '../../mobile/src/api/client.js';
import { fetchExport } from '../../mobile/src/api/dataExport.js';
import { exportFile } from '../../mobile/src/dataExport/exportFile.js';
import { createAppRuntime } from '../../mobile/src/runtime/appRuntime.js';
import { accountReceived } from '../../mobile/src/store/account.js';
import { deleteRecord, saveRecord } from '../../mobile/src/store/logs/actions.js';
import { quizFinished } from '../../mobile/src/store/quizAttempts.js';
import { synchronizeLogs } from '../../mobile/src/sync/synchronizeLogs.js';
import { startStandInServer } from '../standIn/standInServer.js';
import { createFakeServices } from '../support/fakeServices.js';
import { createSessionChange } from '../support/syncChanges.js';

const server = await startStandInServer();
after(server.stop);

describe('exportFile', () => {
    let account;
    let fileSharer;
    let runtime;
    let member;

    beforeEach(async () => {
        const services = createFakeServices(server.url);
        account = await signUpMember(server);
        fileSharer = services.fileSharer;
        runtime = createAppRuntime(services);
        await runtime.launch();
        await runtime.signIn(account);
        member = runtime.getSnapshot().member;
        member.syncScheduler.stop();
        member.store.dispatch(accountReceived(await account.api.get('/me')));
    });

    afterEach(async () => {
        server.faults.clear();
        await runtime.close();
    });

    const queueSession = () =>
        member.store.dispatch(saveRecord('session', createSessionChange().data));

    const runExport = (options) =>
        exportFile({
            member,
            fileSharer,
            signal: new AbortController().signal,
            onProgress: noop,
            ...options,
        });

    const exportDocument = async (options) => {
        await runExport(options);
        return JSON.parse(fileSharer.sharedFiles.at(-1).text);
    };

    it("holds another phone's session and this phone's queued one", async () => {
        await pushChanges(account.api, [createSessionChange()]);
        queueSession();
        const { complete, sessions } = await exportDocument();
        assert.deepEqual([complete, sessions.length], [true, 2]);
    });

    it('omits a synced session whose deletion is queued', async () => {
        const id = queueSession();
        await synchronizeLogs(member);
        member.store.dispatch(deleteRecord('session', id));
        assert.deepEqual((await exportDocument()).sessions, []);
    });

    it("holds a session that syncs after the server's snapshot", async () => {
        queueSession();
        const getThenSync = async (...request) => {
            const document = await member.apiClient.get(...request);
            await synchronizeLogs(member);
            return document;
        };
        const { sessions } = await exportDocument({
            member: { ...member, apiClient: { get: getThenSync } },
        });
        assert.equal(sessions.length, 1);
    });

    it('holds a quiz score that is waiting on the phone', async () => {
        const lesson = { id: 'lesson-id', title: 'Sleep', quiz: [{ correctIndex: 1 }] };
        const completedAt = new Date().toISOString();
        member.store.dispatch(quizFinished({ lesson, answers: [1], completedAt }));
        assert.deepEqual((await exportDocument()).lessonProgress, [
            {
                lessonId: 'lesson-id',
                lessonTitle: 'Sleep',
                score: 1,
                total: 1,
                completedAt,
                userId: account.user.id,
            },
        ]);
    });

    for (const fault of ['dropRequests', 'truncateResponses', 'failRequests', 'respondWithHtml']) {
        it(`exports the phone's records as incomplete under ${fault}`, async () => {
            queueSession();
            server.faults[fault]();
            const { complete, missing, sessions } = await exportDocument();
            assert.deepEqual([complete, sessions.length], [false, 1]);
            assert.match(missing.join(' '), /hasn't downloaded yet.*comments/);
        });
    }

    it('includes the cached club records offline, and says that they are partial', async () => {
        const comments = [{ body: 'See you there' }];
        const summary = {
            counts: { comments: 2 },
            newestRecords: { comments, lessonProgress: [] },
            fetchedAt: Date.now(),
        };
        server.faults.dropRequests();
        const document = await exportDocument({ summary });
        assert.deepEqual(document.comments, [{ ...comments[0], authorId: account.user.id }]);
        assert.match(document.missing[1], /your oldest ones/);
    });

    it('reports progress up to the whole file', async () => {
        const reports = [];
        queueSession();
        await runExport({ onProgress: (progress) => reports.push(progress) });
        assert.deepEqual(
            [reports[0], reports.at(-1)],
            [
                { stage: 'download', byteCount: 0 },
                { stage: 'write', fraction: 1 },
            ],
        );
    });

    it('rejects, and shares nothing, when the write fails', async () => {
        fileSharer.writeFile = () => Promise.reject(new Error('ENOSPC'));
        await assert.rejects(runExport(), /couldn't be saved/);
        assert.deepEqual(fileSharer.sharedFiles, []);
    });

    it('resolves when the share sheet is cancelled', async () => {
        fileSharer.shareFile = async () => 'cancelled';
        assert.equal((await runExport()).isShared, false);
    });

    it('neither shares nor keeps a file after an abort during the write', async () => {
        const controller = new AbortController();
        const onProgress = ({ stage }) => stage === 'write' && controller.abort();
        await assert.rejects(runExport({ signal: controller.signal, onProgress }));
        assert.deepEqual([fileSharer.sharedFiles, fileSharer.storedFile], [[], null]);
    });

    it('leaves no file after the next launch', async () => {
        await runExport();
        const nextRuntime = createAppRuntime({ ...createFakeServices(server.url), fileSharer });
        await nextRuntime.launch();
        await nextRuntime.close();
        assert.equal(fileSharer.storedFile, null);
    });
});

describe('fetchExport', () => {
    /** Starts a download on a client that responds only by rejecting an aborted request. */
    const startDownload = (context) => {
        context.mock.timers.enable({ apis: ['setTimeout'] });
        const get = context.mock.fn(
            (_path, { signal }) =>
                new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
        );
        const download = fetchExport(
            { get },
            { signal: new AbortController().signal, onBytesReceived: noop },
        );
        return { download, requestOptions: get.mock.calls[0].arguments[1] };
    };

    it('outlasts the timeout while data arrives', (context) => {
        const { requestOptions } = startDownload(context);
        for (const loaded of [1000, 2000, 3000]) {
            context.mock.timers.tick(REQUEST_TIMEOUT_MS - 1);
            requestOptions.onDownloadProgress({ loaded });
        }
        assert.deepEqual([requestOptions.timeout, requestOptions.signal.aborted], [0, false]);
    });

    it('fails as offline once no data has arrived for the timeout', async (context) => {
        const { download } = startDownload(context);
        context.mock.timers.tick(REQUEST_TIMEOUT_MS);
        await assert.rejects(download, { isOffline: true });
    });
});

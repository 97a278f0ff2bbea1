import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { PassThrough } from 'node:stream';
import { describe, it } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createExportLimits } from '../../backend/security/exportLimits.js';

const LIMITS = { maxConcurrentBuilds: 1, queueTimeoutMs: 1, maxBufferedBytes: 10 };

describe('enqueueBuild', () => {
    const startSlowBuild = () => {
        const { enqueueBuild } = createExportLimits(LIMITS);
        const emitter = new EventEmitter();
        enqueueBuild(() => once(emitter, 'finish'));
        return { enqueueBuild, finishSlowBuild: () => emitter.emit('finish') };
    };

    it('answers 429 when a build waits past the timeout', async () => {
        const { enqueueBuild } = startSlowBuild();
        await assert.rejects(enqueueBuild(assert.fail), { status: 429 });
    });

    it('loses no permit to a build that timed out', async () => {
        const { enqueueBuild, finishSlowBuild } = startSlowBuild();
        await assert.rejects(enqueueBuild(assert.fail));
        finishSlowBuild();
        assert.equal(await enqueueBuild(async () => 'document'), 'document');
    });

    it('loses no permit to a build that failed', async () => {
        const { enqueueBuild } = createExportLimits(LIMITS);
        await assert.rejects(enqueueBuild(() => Promise.reject(new Error('Connection lost'))));
        assert.equal(await enqueueBuild(async () => 'document'), 'document');
    });
});

describe('trackDownload', () => {
    const startDownload = ({ trackDownload }, byteCount) => {
        const response = new PassThrough();
        trackDownload(response, byteCount);
        return response;
    };

    for (const [name, byteCounts, expectedDestroyed] of [
        ['keeps downloads that fit', [4, 6], [false, false]],
        ['destroys the oldest of the largest', [1, 4, 4, 4], [false, true, false, false]],
        ['sends a file that is over the limit by itself', [1, 11], [true, false]],
    ]) {
        it(name, () => {
            const limits = createExportLimits(LIMITS);
            const responses = byteCounts.map((byteCount) => startDownload(limits, byteCount));
            assert.deepEqual(
                responses.map(({ destroyed }) => destroyed),
                expectedDestroyed,
            );
        });
    }

    it('stops counting a download that has closed', async () => {
        const limits = createExportLimits(LIMITS);
        const openResponse = startDownload(limits, 6);
        startDownload(limits, 4).destroy();
        await waitForNextTurn();
        startDownload(limits, 4);
        assert.equal(openResponse.destroyed, false);
    });
});

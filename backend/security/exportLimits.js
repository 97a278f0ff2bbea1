import { finished } from 'node:stream';
import { Semaphore, maxBy, sumBy } from 'es-toolkit';
import { HttpError } from '../errors.js';

const EXPORT_LIMITS = {
    // Leaves most of the pool to other requests when a whole class exports at once.
    maxConcurrentBuilds: 2,
    // Leaves time for the build within the app's 15 s timeout.
    queueTimeoutMs: 10_000,
    maxBufferedBytes: 24 * 2 ** 20,
};

const createBusyError = () =>
    new HttpError(429, 'Lots of people are exporting right now. Try again in a minute.', {
        headers: { 'Retry-After': 60 },
    });

/** Bounds the database connections, waiting time and memory that one process spends on exports. */
export const createExportLimits = ({
    maxConcurrentBuilds,
    queueTimeoutMs,
    maxBufferedBytes,
} = EXPORT_LIMITS) => {
    const semaphore = new Semaphore(maxConcurrentBuilds);
    const downloads = new Set();

    /** Resolves with the result of `build()`, or rejects with a 429 if it can't start in time. */
    const enqueueBuild = async (build) => {
        const acquisition = semaphore.acquire();
        const isAcquired = await new Promise((resolve) => {
            const timeout = setTimeout(resolve, queueTimeoutMs, false);
            acquisition.then(() => {
                clearTimeout(timeout);
                resolve(true);
            });
        });
        if (!isAcquired) {
            // A semaphore's waiter can't be cancelled, so this one passes its permit on.
            acquisition.then(() => semaphore.release());
            throw createBusyError();
        }
        return build().finally(() => semaphore.release());
    };

    /**
     * Counts `byteCount` as buffered until `response` closes. To make room, it destroys the largest
     * other responses, oldest first: refusing the new one would let stalled clients block everyone.
     */
    const trackDownload = (response, byteCount) => {
        const getByteCount = (download) => download.byteCount;
        while (
            downloads.size > 0 &&
            sumBy([...downloads], getByteCount) + byteCount > maxBufferedBytes
        ) {
            const largestDownload = maxBy([...downloads], getByteCount);
            downloads.delete(largestDownload);
            largestDownload.response.destroy();
        }
        const download = { response, byteCount };
        downloads.add(download);
        finished(response, () => downloads.delete(download));
    };

    return { enqueueBuild, trackDownload };
};

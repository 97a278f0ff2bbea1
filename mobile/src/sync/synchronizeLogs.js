import { z } from 'zod';
import { postSync } from '../api/sync.js';
import { epochChanged, syncResponseReceived } from '../store/logs/reducer.js';
import { selectQueue } from '../store/logs/selectors.js';
import { changesBuffered } from '../store/status.js';
import { getNextBatch, hasSendableChanges } from './nextBatch.js';

const syncResponseSchema = z.object({
    results: z.array(
        z.discriminatedUnion('status', [
            z.object({ status: z.enum(['applied', 'stale']) }),
            z.object({ status: z.literal('rejected'), error: z.string().min(1) }),
        ]),
    ),
    changes: z.custom(Array.isArray),
    cursor: z.int(),
    more: z.boolean(),
    epoch: z.string(),
});

/**
 * A new epoch means that the database was restored: queues all records and resets the cursor.
 * Returns whether `epoch` was new.
 */
export const adoptEpoch = (store, epoch) => {
    const isNew = epoch !== store.getState().logs.sync.epoch;
    if (isNew) {
        store.dispatch(epochChanged(epoch));
    }
    return isNew;
};

const requestPage = async ({ apiClient, signal }, cursor, changes) => {
    const parsed = syncResponseSchema.safeParse(
        await postSync(apiClient, { cursor, changes }, signal),
    );
    if (!parsed.success || parsed.data.results.length !== changes.length) {
        throw new Error("The server sent an answer that Chalkbell doesn't understand.");
    }
    return parsed.data;
};

/** Appends further pages to `firstPage` until it holds `minimumCount` changes or none is left. */
const appendPages = async (connection, firstPage, minimumCount) => {
    let response = firstPage;
    while (response.more && response.changes.length < minimumCount) {
        connection.store.dispatch(changesBuffered(response.changes.length));
        const page = await requestPage(connection, response.cursor, []);
        if (page.epoch !== response.epoch) {
            break;
        }
        const changes = response.changes.concat(page.changes);
        response = { ...page, results: response.results, changes };
    }
    return response;
};

/** Pushes one batch, pulls `minimumPullCount` changes if there are that many, and applies both. */
const exchangeChanges = async (connection, minimumPullCount) => {
    const { store } = connection;
    const getCursor = () => store.getState().logs.sync.cursor;
    const requestCursor = getCursor();
    const sentChanges = getNextBatch(selectQueue(store.getState()));
    const firstPage = await requestPage(connection, requestCursor, sentChanges);
    const response = await appendPages(connection, firstPage, minimumPullCount);

    adoptEpoch(store, response.epoch);
    // After a cursor reset the response is dropped, since sending its changes again is harmless.
    if (getCursor() !== requestCursor) {
        return { pullCount: 0, hasMore: true };
    }
    const receivedAt = new Date().toISOString();
    store.dispatch(syncResponseReceived({ sentChanges, response, receivedAt }));
    return { pullCount: response.changes.length, hasMore: response.more };
};

/** Pushes and pulls until the queue is drained and the server has nothing more. */
export const synchronizeLogs = async (connection) => {
    // Applying a pull rewrites every shard it touches. Doubling each pull keeps a first sync linear.
    let totalPullCount = 0;
    let isFinished = false;
    while (!isFinished) {
        const { pullCount, hasMore } = await exchangeChanges(connection, totalPullCount);
        totalPullCount += pullCount;
        isFinished = !hasMore && !hasSendableChanges(selectQueue(connection.store.getState()));
    }
};

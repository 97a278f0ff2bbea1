import { z } from 'zod';
import { postSync } from '../api/sync.js';
import { epochChanged, syncResponseReceived } from '../store/logs/reducer.js';
import { selectQueue } from '../store/logs/selectors.js';
import { changesPulled } from '../store/status.js';
import { getNextBatch, hasSendableChanges } from './nextBatch.js';

const syncResponseSchema = z.object({
    results: z.array(
        z.object({
            status: z.enum(['applied', 'stale', 'rejected']),
            error: z.string().optional(),
        }),
    ),
    changes: z.custom(Array.isArray),
    cursor: z.int(),
    more: z.boolean(),
    epoch: z.string(),
});

/** A new epoch means that the database was restored: queues all records and resets the cursor. */
export const adoptEpoch = (store, epoch) => {
    if (epoch !== store.getState().logs.sync.epoch) {
        store.dispatch(epochChanged(epoch));
    }
};

const requestPage = async ({ store, apiClient, signal }, cursor, changes) => {
    const parsed = syncResponseSchema.safeParse(
        await postSync(apiClient, { cursor, changes }, signal),
    );
    if (!parsed.success || parsed.data.results.length !== changes.length) {
        throw new Error("The server sent an answer that Chalkbell doesn't understand.");
    }
    store.dispatch(changesPulled(parsed.data.changes.length));
    return parsed.data;
};

/** Pushes one batch, pulls at least `minimumPullCount` changes if there are that many, and applies both. */
const exchangeChanges = async (connection, minimumPullCount) => {
    const { store } = connection;
    const getCursor = () => store.getState().logs.sync.cursor;
    const requestCursor = getCursor();
    const sentChanges = getNextBatch(selectQueue(store.getState()));
    let response = await requestPage(connection, requestCursor, sentChanges);
    try {
        while (response.more && response.changes.length < minimumPullCount) {
            const page = await requestPage(connection, response.cursor, []);
            if (page.epoch !== response.epoch) {
                break;
            }
            const changes = response.changes.concat(page.changes);
            response = { ...page, results: response.results, changes };
        }
    } finally {
        adoptEpoch(store, response.epoch);
        // After a cursor reset the response is dropped, since sending its changes again is harmless.
        if (getCursor() === requestCursor) {
            const receivedAt = new Date().toISOString();
            store.dispatch(syncResponseReceived({ sentChanges, response, receivedAt }));
        } else {
            response = { changes: [], more: true };
        }
    }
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

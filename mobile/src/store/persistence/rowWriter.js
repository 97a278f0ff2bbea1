import { encodeRow } from './rowFormat.js';

export const WRITE_RETRY_DELAY_MS = 2000;

/**
 * Writes the rows of a state that differ, by identity, from `storedRows`, and retries on failure.
 * `toRowGroups(state)` gives lists of `[key, value]`; each list is stored before the next begins.
 */
export const createRowWriter = ({ storage, storedRows, toRowGroups, onSettled }) => {
    let latestState = null;
    let lastWrite = Promise.resolve();
    let retryTimer = null;

    const writeRow = async ([key, value]) => {
        // A write that reports failure may still have changed the row.
        storedRows.delete(key);
        await storage.setItem(key, encodeRow(value));
        storedRows.set(key, value);
    };

    const writeChangedRows = async (state) => {
        for (const rows of toRowGroups(state)) {
            const changedRows = rows.filter(([key, value]) => storedRows.get(key) !== value);
            // Every write settles first, so that a retry cannot overtake one still in flight.
            const outcomes = await Promise.allSettled(changedRows.map(writeRow));
            if (outcomes.some(({ status }) => status === 'rejected')) {
                return false;
            }
        }
        return true;
    };

    const writeLatestState = async () => {
        clearTimeout(retryTimer);
        if (!latestState) {
            return false;
        }
        const isStored = await writeChangedRows(latestState);
        if (!isStored && latestState) {
            retryTimer = setTimeout(enqueueWrite, WRITE_RETRY_DELAY_MS);
        }
        onSettled({ hasFailed: !isStored });
        return isStored;
    };

    const enqueueWrite = () => {
        lastWrite = lastWrite.then(writeLatestState);
        return lastWrite;
    };

    return {
        writeState: (state) => {
            latestState = state;
            return enqueueWrite();
        },
        /** Resolves with whether the latest state is stored. */
        flush: enqueueWrite,
        /** Resolves once no write is in flight or scheduled. */
        stop: () => {
            latestState = null;
            return enqueueWrite();
        },
    };
};

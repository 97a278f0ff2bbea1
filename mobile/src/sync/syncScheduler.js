import { MutationObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { selectQueue } from '../store/logs/selectors.js';
import { syncFailed, syncStarted, syncSucceeded } from '../store/status.js';
import { watchState } from '../store/watchState.js';
import { hasSendableChanges } from './nextBatch.js';
import { synchronizeLogs } from './synchronizeLogs.js';

const PUSH_DELAY_MS = 300;
const POLL_INTERVAL_MS = 25_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;

// React Query checks a replaced mutation at this interval until it settles, so 0 is a busy loop.
const MUTATION_GC_TIME_MS = 1000;

/** Exponential back-off. The jitter spreads out a whole school's phones after an outage. */
export const getRetryDelayMs = (failureCount) => {
    const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    return ceilingMs * (0.5 + Math.random() / 2);
};

/** Decides when to sync: after a local change, on a poll, and with back-off after a failure. */
export const createSyncScheduler = ({ store, apiClient, queryClient }) => {
    let activeRun = null;
    let nextRunTimer = null;
    let pauseCount = 0;
    let unsubscribers = [];

    const canRun = () => unsubscribers.length > 0 && pauseCount === 0;

    const attemptSync = async (signal) => {
        if (signal.aborted) {
            return;
        }
        store.dispatch(syncStarted());
        try {
            await synchronizeLogs({ store, apiClient, signal });
        } catch (error) {
            if (!signal.aborted) {
                store.dispatch(syncFailed(error.message));
                throw error;
            }
        }
    };

    const finishRun = (signal) => {
        if (!signal.aborted) {
            activeRun = null;
            store.dispatch(syncSucceeded());
            const hasChanges = hasSendableChanges(selectQueue(store.getState()));
            scheduleRun(hasChanges ? PUSH_DELAY_MS : POLL_INTERVAL_MS);
        }
    };

    const syncMutation = new MutationObserver(queryClient, {
        mutationFn: attemptSync,
        onSuccess: (_data, signal) => finishRun(signal),
        retry: true,
        retryDelay: getRetryDelayMs,
        gcTime: MUTATION_GC_TIME_MS,
    });

    const cancelRun = () => {
        clearTimeout(nextRunTimer);
        activeRun?.abort();
        activeRun = null;
    };

    /** Replaces a run that is backing off or waiting on a dead connection. */
    const syncNow = () => {
        if (canRun()) {
            cancelRun();
            activeRun = new AbortController();
            syncMutation.mutate(activeRun.signal);
        }
    };

    /** Leaves an active run alone, so that it cannot shorten a back-off. */
    const scheduleRun = (delayMs) => {
        if (canRun() && !activeRun) {
            clearTimeout(nextRunTimer);
            nextRunTimer = setTimeout(syncNow, delayMs);
        }
    };

    /** Cancels the active run, and syncs again only after the async `task` has settled. */
    const runWhilePaused = async (task) => {
        pauseCount += 1;
        cancelRun();
        try {
            await task();
        } finally {
            pauseCount -= 1;
            syncNow();
        }
    };

    const stop = () => {
        unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        cancelRun();
    };

    const start = () => {
        unsubscribers = [
            syncMutation.subscribe(noop),
            watchState(store, selectQueue, () => scheduleRun(PUSH_DELAY_MS)),
        ];
        syncNow();
    };

    return { start, stop, syncNow, scheduleRun, runWhilePaused };
};

import { noop, retry } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { postQuizAttempt } from '../api/learning.js';
import { useMemberRuntime } from '../context/RuntimeContext.js';
import { useToaster } from '../context/ToastHost.js';
import { quizAttemptSettled, selectPendingAttempts } from '../store/quizAttempts.js';
import { selectIsOffline } from '../store/status.js';
import { getRetryDelayMs } from '../sync/syncScheduler.js';
import { useClubQueryKey } from './useClubQueryKey.js';

// No retry can succeed: the answers don't fit, the member has left or the lesson is deleted.
const FINAL_STATUSES = [400, 403, 404];

const selectNextAttempt = (state) => Object.values(selectPendingAttempts(state))[0];

/** Sends pending quiz attempts one at a time while online, and retries with back-off. */
export const useQuizAttemptUpload = () => {
    const { apiClient, queryClient, store } = useMemberRuntime();
    const toaster = useToaster();
    const queryKey = useClubQueryKey('lessons');
    const nextAttempt = useSelector(selectNextAttempt);
    const isOffline = useSelector(selectIsOffline);

    const uploadAttempt = useEffectEvent(async (attempt, signal) => {
        try {
            await postQuizAttempt(apiClient, attempt, signal);
            // The attempt stays pending until a fetch that started after the save has its score.
            await queryClient.cancelQueries({ queryKey });
            await queryClient.refetchQueries({ queryKey }, { throwOnError: true });
        } catch (error) {
            if (!FINAL_STATUSES.includes(error.status)) {
                throw error;
            }
            queryClient.invalidateQueries({ queryKey });
            toaster.showError(
                `“${attempt.lessonTitle}” is no longer available, so your score wasn't saved.`,
            );
        }
        store.dispatch(quizAttemptSettled(attempt));
    });

    useEffect(() => {
        if (!nextAttempt || isOffline) {
            return undefined;
        }
        const controller = new AbortController();
        const { signal } = controller;
        // It retries until aborted, so the abort is its only rejection.
        retry(() => uploadAttempt(nextAttempt, signal), { delay: getRetryDelayMs, signal }).catch(
            noop,
        );
        return () => controller.abort();
    }, [nextAttempt, isOffline]);
};

import { useEffect } from 'react';
import { useMemberRuntime } from '../context/RuntimeContext.js';
import { selectUser } from '../store/account.js';
import { watchState } from '../store/watchState.js';

/** The club query key part shared by everything that the server derives from members' logs. */
export const PROGRESS_KEY = 'progress';

/** Refetches the leaderboard or challenges in view when logs sync or the opt-out changes. */
export const useProgressRefresh = () => {
    const { store, queryClient } = useMemberRuntime();
    useEffect(() => {
        const invalidateProgress = () =>
            queryClient.invalidateQueries({
                predicate: ({ queryKey }) => queryKey.includes(PROGRESS_KEY),
            });
        const unsubscribers = [
            watchState(store, (state) => state.logs.sync.cursor, invalidateProgress),
            watchState(store, (state) => selectUser(state).leaderboardOptOut, invalidateProgress),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [store, queryClient]);
};

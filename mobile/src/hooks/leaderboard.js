import { useQuery } from '@tanstack/react-query';
import { getWeekStart, toDay } from '../../../common/rules/days.js';
import { fetchLeaderboard } from '../api/leaderboard.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { useClubQueryKey } from './useClubQueryKey.js';
import { usePollingOptions } from './usePollingOptions.js';
import { PROGRESS_KEY } from './useProgressRefresh.js';

// The response has a row per member, which is 200 kB for a club of 2,000.
const POLL_INTERVAL_MS = 60_000;

/**
 * `{ rows }` for `challengeId` or, without one, `{ rows, weekStart }` for this week. The week is
 * not part of the key, so that the stored copy can still be read offline in a later week.
 */
export const useLeaderboardQuery = (challengeId) => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useClubQueryKey(PROGRESS_KEY, 'leaderboard', challengeId ?? 'week'),
        queryFn: async ({ signal }) => {
            const weekStart = challengeId ? undefined : getWeekStart(toDay(Date.now()));
            const { items } = await fetchLeaderboard(apiClient, { challengeId, weekStart }, signal);
            return { rows: items, weekStart };
        },
        ...usePollingOptions(POLL_INTERVAL_MS),
    });
};

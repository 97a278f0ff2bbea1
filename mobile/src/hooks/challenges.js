import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { toDay } from '../../../common/rules/days.js';
import {
    createChallenge,
    deleteChallenge,
    fetchChallenges,
    joinChallenge,
    leaveChallenge,
    putChallenge,
} from '../api/challenges.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { useClubMutation } from './useClubMutation.js';
import { useClubQueryKey } from './useClubQueryKey.js';
import { usePollingOptions } from './usePollingOptions.js';
import { PROGRESS_KEY } from './useProgressRefresh.js';

const POLL_INTERVAL_MS = 60_000;

export const useChallengesQuery = () => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useClubQueryKey(PROGRESS_KEY, 'challenges'),
        queryFn: async ({ signal }) => (await fetchChallenges(apiClient, signal)).items,
        ...usePollingOptions(POLL_INTERVAL_MS),
    });
};

/** Takes a challenge, and leaves it if the member has joined, or else joins it. */
export const useChallengeEntryToggle = () =>
    useClubMutation(PROGRESS_KEY, (apiClient, { id, joined }) =>
        joined ? leaveChallenge(apiClient, id) : joinChallenge(apiClient, id, toDay(Date.now())),
    );

/** Without `challengeId` it creates one challenge, however often it is retried. */
export const useChallengeSave = (challengeId) => {
    const [requestId] = useState(() => createUuid());
    return useClubMutation(PROGRESS_KEY, (apiClient, fields) =>
        challengeId
            ? putChallenge(apiClient, challengeId, fields)
            : createChallenge(apiClient, { ...fields, requestId }),
    );
};

export const useChallengeDeletion = (challengeId) =>
    useClubMutation(PROGRESS_KEY, (apiClient) => deleteChallenge(apiClient, challengeId));

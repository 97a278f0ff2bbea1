import { useMutation } from '@tanstack/react-query';
import { useMemberRuntime } from '../context/RuntimeContext.js';
import { useClubQueryKey } from './useClubQueryKey.js';

/** Calls `sendRequest(apiClient, variables)`, then refetches the club's queries under `keyPart`. */
export const useClubMutation = (keyPart, sendRequest) => {
    const { apiClient, queryClient } = useMemberRuntime();
    const queryKey = useClubQueryKey(keyPart);
    return useMutation({
        mutationFn: (variables) => sendRequest(apiClient, variables),
        onSuccess: () => queryClient.invalidateQueries({ queryKey }),
        // A refusal often means that the cache is stale. The error doesn't wait for the refetch.
        onError: () => {
            queryClient.invalidateQueries({ queryKey });
        },
    });
};

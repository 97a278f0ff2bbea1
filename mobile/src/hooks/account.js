import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAccount, patchAccount, putTargets } from '../api/me.js';
import { useAppRuntime, useMemberRuntime } from '../context/RuntimeContext.js';
import { ACCOUNT_QUERY_KEY } from '../runtime/memberRuntime.js';
import { accountReceived } from '../store/account.js';
import { applyTargetToToday } from '../store/water/actions.js';

const REFRESH_INTERVAL_MS = 60_000;

// The store holds the account, so that it is there at once on an offline launch.
const getAccountQueryOptions = ({ apiClient, store }) => ({
    queryKey: ACCOUNT_QUERY_KEY,
    persister: undefined,
    queryFn: async ({ signal }) => {
        const account = await fetchAccount(apiClient, signal);
        store.dispatch(accountReceived(account));
        return account;
    },
});

/** Keeps the store's user, club and targets fresh. Screens read them with selectors. */
export const useAccountQuery = () =>
    useQuery({
        ...getAccountQueryOptions(useMemberRuntime()),
        refetchInterval: REFRESH_INTERVAL_MS,
    });

/** Returns `refreshAccount()`, for after a call that changed the user, club or targets. */
export const useRefreshAccount = () => {
    const member = useMemberRuntime();
    return async () => {
        await member.queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
        await member.queryClient.prefetchQuery(getAccountQueryOptions(member));
    };
};

/** `sendRequest(apiClient, body)` resolves with the parts of the account that it changed. */
const useAccountMutation = (sendRequest) => {
    const { apiClient, queryClient, store } = useMemberRuntime();
    return useMutation({
        mutationFn: (body) => sendRequest(apiClient, body),
        onSuccess: async (changedParts) => {
            // A refresh that started earlier would put the old values back.
            await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
            store.dispatch(accountReceived({ ...store.getState().account, ...changedParts }));
            if (changedParts.targets) {
                store.dispatch(applyTargetToToday());
            }
        },
    });
};

/** A mutation that sends fields to PATCH /me. */
export const useAccountPatch = () => useAccountMutation(patchAccount);

export const useTargetsChange = () =>
    useAccountMutation(async (apiClient, body) => ({ targets: await putTargets(apiClient, body) }));

export const usePasswordChange = () => {
    const { changePassword } = useAppRuntime();
    // Without `gcTime`, the mutation cache would keep both passwords in memory.
    return useMutation({ mutationFn: changePassword, gcTime: 0 });
};

import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

const QUERY_ROW_PREFIX = 'query';

/** A QueryClient that stores each query's last result as its own row, for reading offline. */
export const createQueryCache = (storage) => {
    const persister = createQueryPersister({ storage, prefix: QUERY_ROW_PREFIX, maxAge: Infinity });
    // 'always': the phone's own network state is unreliable, so every call is attempted.
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { persister: persister.persisterFn, networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    });

    const removeStoredQueries = async () => {
        const keys = await storage.getAllKeys();
        await storage.removeMany(keys.filter((key) => key.startsWith(`${QUERY_ROW_PREFIX}-`)));
    };

    return { queryClient, removeStoredQueries };
};

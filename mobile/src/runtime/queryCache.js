import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import appPackage from '../../package.json' with { type: 'json' };

const QUERY_ROW_PREFIX = 'query';

/** A QueryClient that stores each query's last result as its own row, for reading offline. */
export const createQueryCache = (storage) => {
    const persister = createQueryPersister({
        storage,
        prefix: QUERY_ROW_PREFIX,
        maxAge: Infinity,
        // A row cached by another version may lack fields that this version's screens read.
        buster: appPackage.version,
    });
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

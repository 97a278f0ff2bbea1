import { RateLimiterPostgres } from 'rate-limiter-flexible';

export const createRateLimitModel = (database) => ({
    createLimiter: (options) =>
        new RateLimiterPostgres({
            ...options,
            storeClient: { query: ({ text, values }) => database.query(text, values) },
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
            clearExpiredByTimeout: false,
        }),

    purgeCounters: (now) =>
        database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]),
});

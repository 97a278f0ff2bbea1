import pg from 'pg';

const MAX_CONNECTIONS = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
// A calendar day stays 'YYYY-MM-DD': as a Date it would shift with the server's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const createPool = (databaseUrl, logger) => {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        application_name: 'chalkbell',
        max: MAX_CONNECTIONS,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        query_timeout: QUERY_TIMEOUT_MS,
        keepAlive: true,
        types,
    });
    // An unhandled 'error' event ends the process. The pool only repeats those of idle clients.
    pool.on('connect', (client) =>
        client.on('error', (error) =>
            logger.warn({ err: error }, 'A database connection was lost'),
        ),
    );
    pool.on('error', () => {});
    return pool;
};

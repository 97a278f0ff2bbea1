import { once } from 'node:events';
import { createServer } from 'node:http';
import { format } from 'node:url';
import { once as runOnce } from 'es-toolkit';
import { createApp } from './app.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createMailer } from './mail/mailer.js';
import { createModels } from './models/index.js';
import { purgeExpiredRows } from './security/expiry.js';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than common proxies' idle timeouts, so that they never reuse a socket as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const CONNECTION_BACKLOG = 2048;

/** Stops accepting connections and lets requests in flight finish. */
const closeServer = async (server) => {
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(timeout);
};

/** Migrates the database, then serves the API until `stop` is called. */
export const startService = async ({ settings, logger, clock }) => {
    await migrateDatabase(settings.databaseUrl);
    const pool = createPool(settings.databaseUrl, logger);
    const models = createModels(createDatabase(pool));
    const mailer = createMailer(settings);
    const app = createApp({ models, mailer, logger, settings, clock });

    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
    server.listen({ host: settings.host, port: settings.port, backlog: CONNECTION_BACKLOG });
    await once(server, 'listening');

    const runPurge = () =>
        purgeExpiredRows(models, new Date()).catch((error) =>
            logger.error({ err: error }, 'Purging expired rows failed'),
        );
    await runPurge();
    const purgeTimer = setInterval(runPurge, PURGE_INTERVAL_MS);

    const stop = runOnce(async () => {
        clearInterval(purgeTimer);
        await closeServer(server);
        mailer.close();
        await pool.end();
        logger.info('Chalkbell has stopped');
    });
    const url = format({ protocol: 'http', hostname: settings.host, port: server.address().port });
    return { url, app, pool, models, stop };
};

import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export const migrateDatabase = async (databaseUrl) => {
    try {
        await runner({
            databaseUrl: {
                connectionString: databaseUrl,
                connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
            },
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            migrationsTable: 'migrations',
            advisoryLockMode: 'wait',
            singleTransaction: true,
            log: () => {},
        });
    } catch (error) {
        const reason = error.message || error.code;
        throw new Error(`Migrating the database at DATABASE_URL failed: ${reason}`, {
            cause: error,
        });
    }
};

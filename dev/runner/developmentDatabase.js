import { SERVER_URL, createEmptyDatabase, getDatabaseUrl, queryServer } from '../databaseServer.js';

const URL_ADVICE = 'postgres://user:password@host:port/postgres';

/** Creates the database `name` unless it exists, and resolves with its URL. */
export const ensureDatabase = async (name) => {
    if (!/^postgres(ql)?:\/\//.test(SERVER_URL) || !URL.canParse(SERVER_URL)) {
        throw new Error(`DATABASE_URL is not a PostgreSQL URL. Set it to ${URL_ADVICE}.`);
    }
    const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
        name,
    ]).catch((error) => {
        throw new Error(
            `Can't connect to PostgreSQL (${error.message || error.code}). ` +
                `Start it, or set DATABASE_URL to ${URL_ADVICE}.`,
        );
    });
    if (rowCount === 0) {
        await createEmptyDatabase(name).catch((error) => {
            throw new Error(
                `Can't create the database ${name} (${error.message}). ` +
                    'Set DATABASE_URL to a role with CREATEDB.',
            );
        });
    }
    return getDatabaseUrl(name);
};

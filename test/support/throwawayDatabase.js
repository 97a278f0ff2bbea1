import { randomBytes } from 'node:crypto';
import { createEmptyDatabase, getDatabaseUrl, queryServer } from '../../dev/databaseServer.js';

/** Creates an empty database on the server at DATABASE_URL, by default the local one. */
export const createThrowawayDatabase = async () => {
    const name = `chalkbell_test_${randomBytes(8).toString('hex')}`;
    await createEmptyDatabase(name);

    return {
        url: getDatabaseUrl(name),
        setConnectionsAllowed: (isAllowed) =>
            queryServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
        terminateConnections: () =>
            queryServer(
                'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
                [name],
            ),
        drop: () => queryServer(`DROP DATABASE ${name} WITH (FORCE)`),
    };
};

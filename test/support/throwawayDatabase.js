import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const SERVER_URL =
    process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** Runs one statement on the server's own database, outside any throwaway one. */
const queryServer = async (text, values) => {
    const client = new pg.Client(SERVER_URL);
    await client.connect();
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
};

/** Creates an empty database on the server at DATABASE_URL, by default the local one. */
export const createThrowawayDatabase = async () => {
    const name = `chalkbell_test_${randomBytes(8).toString('hex')}`;
    await queryServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    const url = new URL(SERVER_URL);
    url.pathname = name;

    return {
        url: url.href,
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

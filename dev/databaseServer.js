import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export const SERVER_URL =
    process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** Runs one statement on a connection of its own. */
export const queryDatabase = async (connectionString, text, values) => {
    const client = new pg.Client({
        connectionString,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
        return await client.query(text, values);
    } finally {
        await client.end();
    }
};

/** Runs one statement on the database that DATABASE_URL names, by default the local `postgres`. */
export const queryServer = (text, values) => queryDatabase(SERVER_URL, text, values);

export const createEmptyDatabase = (name) =>
    queryServer(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);

export const getDatabaseUrl = (name) => Object.assign(new URL(SERVER_URL), { pathname: name }).href;

import { memoize } from 'es-toolkit';
import pg from 'pg';
import { HttpError, createNotFoundError } from '../errors.js';
import { hashText } from '../security/secrets.js';

const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection failure, deadlock, exhausted resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

const isUnavailable = (error) =>
    !(error instanceof pg.DatabaseError) ||
    error.severity === 'FATAL' ||
    TRANSIENT_SQLSTATE.test(error.code);

const rethrowAsHttpError = (error) => {
    if (isUnavailable(error)) {
        throw new HttpError(503, "The database isn't available right now. Please try again soon.", {
            cause: error,
        });
    }
    // The row that this write refers to was deleted by a concurrent request.
    throw error.code === FOREIGN_KEY_VIOLATION ? createNotFoundError() : error;
};

const getStatementName = memoize((text) => hashText(text).slice(0, 32));

/** Each `text` becomes a prepared statement, so it must be constant, with input in `values`. */
const createQueries = (client) => {
    const query = (text, values) =>
        client.query({ name: getStatementName(text), text, values }).catch(rethrowAsHttpError);
    const queryRows = async (text, values) => (await query(text, values)).rows;
    const queryRow = async (text, values) => (await query(text, values)).rows[0] ?? null;
    return { query, queryRows, queryRow };
};

/** What models use in place of the pool. An unreachable database becomes a 503. */
export const createDatabase = (pool) => {
    /** Calls `runQueries({ query, queryRows, queryRow })`, and rolls back if it throws. */
    const runTransaction = async (runQueries) => {
        const client = await pool.connect().catch(rethrowAsHttpError);
        const transaction = createQueries(client);
        try {
            await transaction.query('BEGIN');
            const result = await runQueries(transaction);
            await transaction.query('COMMIT');
            client.release();
            return result;
        } catch (error) {
            // Releasing with an error closes the connection instead of reusing it.
            await client.query('ROLLBACK').then(() => client.release(), client.release);
            throw error;
        }
    };

    return { ...createQueries(pool), runTransaction };
};

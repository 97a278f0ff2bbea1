import { LEARNING_LIMITS } from '../../common/rules/learningSchemas.js';
import { HttpError } from '../errors.js';

/**
 * The writes that lessons and picks share. `tableName` is a constant, and
 * `upsertItem(transaction, clubId, item)` resolves with the saved row.
 */
export const createContentWrites = (database, { tableName, upsertItem }) => ({
    /** `checkStoredItem` gets the stored `{ revision }` or null, and throws to refuse the save. */
    saveItem: (clubId, item, checkStoredItem) =>
        database.runTransaction(async (transaction) => {
            // The lock serialises the club's saves, which the revision and size checks rely on.
            await transaction.query('SELECT FROM clubs WHERE id = $1 FOR NO KEY UPDATE', [clubId]);
            checkStoredItem?.(
                await transaction.queryRow(
                    `SELECT revision FROM ${tableName} WHERE club_id = $1 AND id = $2 FOR UPDATE`,
                    [clubId, item.id],
                ),
            );
            const savedItem = await upsertItem(transaction, clubId, item);
            const { byteCount } = await transaction.queryRow(
                `SELECT sum(octet_length(to_jsonb(item)::text)) AS "byteCount"
                 FROM ${tableName} AS item WHERE club_id = $1`,
                [clubId],
            );
            if (byteCount > LEARNING_LIMITS.listBytes) {
                throw new HttpError(
                    413,
                    `Your club has no room for more ${tableName}. Delete or shorten one first.`,
                );
            }
            return savedItem;
        }),

    /** Resolves with whether the item existed. */
    deleteItem: async (clubId, id) => {
        const { rowCount } = await database.query(
            `DELETE FROM ${tableName} WHERE club_id = $1 AND id = $2`,
            [clubId, id],
        );
        return rowCount === 1;
    },
});

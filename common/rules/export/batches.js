import { chunk, groupBy } from 'es-toolkit';

/** About 200 kB of text, for a member who logs daily. */
export const DAYS_PER_BATCH = 200;

/** Splits dated `records` into batches of whole days, oldest first. */
const splitIntoBatches = (records) => {
    const recordsByDate = groupBy(records, ({ date }) => date);
    return chunk(Object.keys(recordsByDate).sort(), DAYS_PER_BATCH).map((dates) =>
        dates.flatMap((date) => recordsByDate[date]),
    );
};

/**
 * The text of `parts` (see `generateDocumentParts`) over in-memory `records`, keyed by type.
 * `onBatch(recordCount)` is called once the consumer has taken each batch.
 */
export function* generateChunks(parts, records, onBatch) {
    for (const { text, recordType, formatBatch } of parts) {
        if (recordType) {
            for (const batch of splitIntoBatches(records[recordType])) {
                yield formatBatch(batch);
                onBatch?.(batch.length);
            }
        } else {
            yield text;
        }
    }
}

import { z } from 'zod';

/**
 * `ROW_MIGRATIONS[n](value, rowKey)` turns a row of version n + 1 into version n + 2.
 * Each row carries its own version, so a restart between two writes cannot leave one misread.
 */
const ROW_MIGRATIONS = [];

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown().nonoptional() });

export class NewerStorageVersionError extends Error {
    constructor(rowKey, version) {
        super(`Storage row "${rowKey}" has version ${version}, which is newer than this app`);
        this.name = 'NewerStorageVersionError';
    }
}

export const encodeRow = (value, migrations = ROW_MIGRATIONS) =>
    JSON.stringify({ version: migrations.length + 1, value });

export const decodeRow = (rowKey, text, migrations = ROW_MIGRATIONS) => {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) {
        throw new NewerStorageVersionError(rowKey, version);
    }
    return migrations
        .slice(version - 1)
        .reduce((migratedValue, migrate) => migrate(migratedValue, rowKey), value);
};

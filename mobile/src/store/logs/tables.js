import { groupBy, sumBy } from 'es-toolkit';
import { RECORD_TYPES } from '../../../../common/rules/recordSchemas.js';

// Tables are `{ [type]: shards }`. A shard is an immutable array of records and one storage row.
// A record is `{ id, updatedAt, ...data }`, or the tombstone `{ id, updatedAt, deleted: true }`.

// Part of the stored format. Keeps rows far below the 2 MB that Android can read back.
const SHARD_COUNT = 32;

export const EMPTY_TABLES = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, Array(SHARD_COUNT).fill([])]),
);

const getShardIndex = (id) => parseInt(id.slice(-2), 16) % SHARD_COUNT;

/** Caches `compute(shard)` for the shard's lifetime, so a change recomputes one shard only. */
export const memoizePerShard = (compute) => {
    const cache = new WeakMap();
    return (shard) => {
        if (!cache.has(shard)) {
            cache.set(shard, compute(shard));
        }
        return cache.get(shard);
    };
};

const indexById = (shard) => new Map(shard.map((record) => [record.id, record]));
const getIdIndex = memoizePerShard(indexById);

export const findRecord = (tables, type, id) => getIdIndex(tables[type][getShardIndex(id)]).get(id);

/** Every record of every type, as `{ type, record }` entries. */
export const listEntries = (tables) =>
    RECORD_TYPES.flatMap((type) => tables[type].flat().map((record) => ({ type, record })));

/** Includes tombstones. */
export const countRecords = (tables) =>
    sumBy(Object.values(tables).flat(), (shard) => shard.length);

const updateShards = (tables, entries, applyRecord) => {
    const entriesByShard = groupBy(entries, ({ type, record }) => type + getShardIndex(record.id));
    let nextTables = tables;
    for (const shardEntries of Object.values(entriesByShard)) {
        const { type, record } = shardEntries[0];
        const shardIndex = getShardIndex(record.id);
        const shards = [...nextTables[type]];
        const recordsById = indexById(shards[shardIndex]);
        shardEntries.forEach((entry) => applyRecord(recordsById, entry.record));
        shards[shardIndex] = [...recordsById.values()];
        nextTables = { ...nextTables, [type]: shards };
    }
    return nextTables;
};

export const upsertEntries = (tables, entries) =>
    updateShards(tables, entries, (recordsById, record) => recordsById.set(record.id, record));

export const removeEntries = (tables, entries) =>
    updateShards(tables, entries, (recordsById, record) => recordsById.delete(record.id));

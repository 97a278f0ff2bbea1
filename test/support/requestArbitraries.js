import { readdir } from 'node:fs/promises';
import { cloneDeep, flattenObject, mapValues, range, uniq } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { z } from 'zod';

const RULES_DIRECTORY = new URL('../../common/rules/', import.meta.url);
const NOW = new Date().toISOString();

const PLAUSIBLE_VALUES = [
    'Purple otter jumps',
    'sam@school.example',
    'https://school.example/paper',
    '0b9c7d52-3f0a-4c53-9d0e-6a1f2b3c4d5e',
    '123456',
    NOW,
    NOW.slice(0, 10),
    1,
    true,
];

const HOSTILE_VALUES = [
    null,
    true,
    [],
    {},
    [[]],
    { toString: 1 },
    '',
    ' ',
    'a\0b',
    'a\ud800',
    '\udc00',
    'https://school.example/\0',
    "'; DROP TABLE users; --",
    'x'.repeat(5000),
    -1,
    0,
    1.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    5e-324,
    '2027-02-30',
    '0000-01-01',
    '2999-12-31',
    '2027-01-07T25:00:00Z',
    '2027-01-07T10:00:00+23:59',
    '+275760-09-13T00:00:00.000Z',
];

const listCandidates = (schema) => {
    if (schema instanceof z.ZodObject) {
        return [mapValues(schema.shape, createSample)];
    }
    if (schema instanceof z.ZodArray) {
        const item = createSample(schema.element);
        const createItem = (index) =>
            typeof item === 'string' ? `${item} ${index}` : cloneDeep(item);
        return range(1, 6).map((length) => range(length).map(createItem));
    }
    if (schema instanceof z.ZodEnum) {
        return schema.options;
    }
    const innerSchema = schema.out ?? schema.unwrap?.();
    return innerSchema ? listCandidates(innerSchema) : PLAUSIBLE_VALUES;
};

/** A value that `schema` accepts or, failing that, one of the right shape. */
const createSample = (schema) => {
    const candidates = listCandidates(schema);
    return candidates.find((candidate) => schema.safeParse(candidate).success) ?? candidates[0];
};

/** A sample for every object schema that common/rules/*Schemas.js exports. */
export const loadSchemaSamples = async () => {
    const fileNames = (await readdir(RULES_DIRECTORY)).filter((name) =>
        name.endsWith('Schemas.js'),
    );
    const modules = await Promise.all(
        fileNames.map((name) => import(new URL(name, RULES_DIRECTORY))),
    );
    return modules
        .flatMap(Object.values)
        .filter((value) => value instanceof z.ZodObject)
        .map(createSample);
};

export const valueArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...HOSTILE_VALUES), weight: 4 },
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const listPaths = (sample) =>
    uniq(
        Object.keys(flattenObject(sample)).flatMap((leafPath) =>
            leafPath.split('.').map((_, index, segments) => segments.slice(0, index + 1).join('.')),
        ),
    );

/** One of `samples` with the value at one path replaced, so that the rest passes validation. */
export const createMutationArbitrary = (samples) =>
    fc
        .constantFrom(...samples)
        .chain((sample) =>
            fc
                .tuple(fc.constantFrom('after', ...listPaths(sample)), valueArbitrary)
                .map(([path, value]) => set(cloneDeep(sample), path, value)),
        );

const toUnstorableValue = (value) => {
    if (typeof value === 'number') {
        return Number.MAX_SAFE_INTEGER;
    }
    const text = String(value);
    return /^\d{4}-/.test(text) ? text.replace(/^\d{4}/, '0000') : `${text}\0`;
};

/** A copy of `sample` per leaf, with a value of that leaf's type that PostgreSQL would refuse. */
export const listUnstorableVariants = (sample) =>
    Object.entries(flattenObject(sample)).map(([path, value]) =>
        set(cloneDeep(sample), path, toUnstorableValue(value)),
    );

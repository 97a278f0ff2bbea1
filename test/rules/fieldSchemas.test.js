import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import {
    createListSchema,
    createTextSchema,
    daySchema,
    emailSchema,
    idSchema,
    timestampSchema,
    toFieldErrors,
} from '../../common/rules/fieldSchemas.js';

const testRefusals = (schema, inputs) => {
    for (const input of inputs) {
        it(`refuses ${JSON.stringify(input)}`, () => {
            assert.equal(schema.safeParse(input).success, false);
        });
    }
};

describe('createTextSchema', () => {
    const schema = createTextSchema({ label: 'Name', max: 5 });

    it('trims before it measures', () => {
        assert.equal(schema.parse('   Zoë   '), 'Zoë');
    });

    it('accepts a surrogate pair', () => {
        assert.equal(schema.parse('Go 💪'), 'Go 💪');
    });

    testRefusals(schema, ['', '   ', 'abcdef', 'a\0', 'a\ud83d', '\udcaaa', 5, null]);
});

describe('daySchema', () => {
    it('accepts 29 February in a leap year', () => {
        assert.equal(daySchema.parse('2028-02-29'), '2028-02-29');
    });

    testRefusals(daySchema, ['2027-02-29', '2027-04-31', '2027-13-01', '0000-01-01', '2027-1-5']);
});

describe('timestampSchema', () => {
    it('accepts an offset from UTC', () => {
        assert.equal(timestampSchema.safeParse('2027-01-07T16:00:00+05:30').success, true);
    });

    testRefusals(timestampSchema, [
        '2027-01-07T16:00:00',
        '2027-02-30T16:00:00Z',
        '2027-01-07T25:00:00Z',
        '2027-01-07T16:00:00+23:00',
        '0000-01-01T00:00:00Z',
    ]);
});

describe('emailSchema', () => {
    it('ignores letter case and surrounding spaces', () => {
        assert.equal(emailSchema.parse(" Sam.O'Neil@School.ORG "), "sam.o'neil@school.org");
    });

    testRefusals(emailSchema, [
        'sam',
        'a@school.org, b@school.org',
        'a@school.org\r\nBcc: b@school.org',
    ]);
});

describe('idSchema', () => {
    it('lower-cases a UUID', () => {
        const id = '0b9c7d52-3f0a-4c53-9d0e-6a1f2b3c4d5e';
        assert.equal(idSchema.parse(id.toUpperCase()), id);
    });
});

describe('createListSchema', () => {
    it('refuses an oversize list without checking its items', () => {
        const schema = createListSchema(z.number(), { max: 2, error: 'Too many.' });
        assert.deepEqual(toFieldErrors(schema.safeParse(['a', 'b', 'c']).error), {
            '': 'Too many.',
        });
    });
});

describe('toFieldErrors', () => {
    it('keeps the first message of each dotted path', () => {
        const schema = z.object({
            names: z.array(z.string().min(2, 'First').regex(/x/, 'Second')),
        });
        assert.deepEqual(toFieldErrors(schema.safeParse({ names: ['xx', 'a'] }).error), {
            'names.1': 'First',
        });
    });
});

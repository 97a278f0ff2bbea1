import { z } from 'zod';
import {
    booleanSchema,
    createListSchema,
    idSchema,
    timestampSchema,
    toFieldErrors,
} from './fieldSchemas.js';
import { RECORD_TYPES, recordSchemas } from './recordSchemas.js';

export const MAX_CHANGES_PER_REQUEST = 200;
export const MAX_REQUEST_BYTES = 2 * 1024 * 1024;

// History needs an exercise's name, and a deletion of the one preferences id would be final.
const UNDELETABLE_TYPES = ['exercise', 'preferences'];

/** A change without its `data` checked. `validateChange` checks both. */
const changeSchema = z
    .object(
        {
            type: z.enum(RECORD_TYPES, "The server doesn't know this kind of record."),
            id: idSchema,
            updatedAt: timestampSchema,
            deleted: booleanSchema.default(false),
            data: z.unknown().optional(),
        },
        'A change must be an object.',
    )
    .refine((change) => !(change.deleted && UNDELETABLE_TYPES.includes(change.type)), {
        path: ['deleted'],
        error: "This kind of record can't be deleted.",
    });

/**
 * Returns `{ change }`, with `data` parsed (null for a deletion), or `{ fields }`.
 * Paths of errors in `data` are relative to it, as in `exercises.0.sets.1.reps`.
 */
export const validateChange = (input) => {
    const envelope = changeSchema.safeParse(input);
    if (!envelope.success) {
        return { fields: toFieldErrors(envelope.error) };
    }
    const change = envelope.data;
    if (change.deleted) {
        return { change: { ...change, data: null } };
    }
    const content = recordSchemas[change.type].safeParse(change.data);
    return content.success
        ? { change: { ...change, data: content.data } }
        : { fields: toFieldErrors(content.error) };
};

const CURSOR_MESSAGE = 'The cursor must be a whole number, 0 or more.';

/** Leaves each change unchecked, so that one bad change can't block the others. */
export const syncRequestSchema = z.object({
    cursor: z.int(CURSOR_MESSAGE).min(0, CURSOR_MESSAGE).default(0),
    changes: createListSchema(z.unknown(), {
        max: MAX_CHANGES_PER_REQUEST,
        error: `Send up to ${MAX_CHANGES_PER_REQUEST} changes at a time.`,
    }).default([]),
});

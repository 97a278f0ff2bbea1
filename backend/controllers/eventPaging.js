import { z } from 'zod';
import { idSchema, timestampSchema } from '../../common/rules/fieldSchemas.js';
import { parseInput } from '../errors.js';

const cursorSchema = z
    .string()
    .transform((text) => text.split('_'))
    .pipe(z.tuple([timestampSchema, idSchema]))
    .transform(([timestamp, id]) => ({ timestamp, id }));

export const parseCursor = (query) =>
    parseInput(z.object({ after: cursorSchema.optional() }), query).after;

export const toPage = (events, pageLength) => {
    const items = events.slice(0, pageLength);
    const last = items.at(-1);
    return {
        items,
        next: events.length > pageLength ? `${last.startsAt.toISOString()}_${last.id}` : null,
    };
};

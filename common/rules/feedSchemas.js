import { z } from 'zod';
import { REACTION_TYPES } from './feed.js';
import { createTextSchema, hasVisibleText, idSchema } from './fieldSchemas.js';

export const FEED_LIMITS = {
    postLength: 2000,
    commentLength: 500,
    commentLineCount: 12,
    reasonLength: 200,
    noteLength: 300,
};

const createBodySchema = (label, max) =>
    createTextSchema({ label, max }).refine(hasVisibleText, `${label} can't be empty.`);

export const postSchema = z.object({
    body: createBodySchema('Your announcement', FEED_LIMITS.postLength),
    requestId: idSchema.optional(),
});

export const commentSchema = z.object({
    body: createBodySchema('Your comment', FEED_LIMITS.commentLength).refine(
        (body) =>
            body.split(/\r\n|[\n-\r\u0085\u2028\u2029]/).length <= FEED_LIMITS.commentLineCount,
        `Your comment can have up to ${FEED_LIMITS.commentLineCount} lines.`,
    ),
    requestId: idSchema.optional(),
});

export const reactionSchema = z.object({
    type: z.enum(REACTION_TYPES, 'Choose one of the four reactions.'),
});

const PAGE_MESSAGE = "That page isn't valid. Pass back the `next` of the page before.";

export const feedPageSchema = z.object({
    after: z
        .string(PAGE_MESSAGE)
        .regex(/^\d{1,15}$/, PAGE_MESSAGE)
        .optional(),
});

const targetShape = {
    targetType: z.enum(['post', 'comment'], 'Choose a post or a comment.'),
    targetId: idSchema,
};

export const reportSchema = z.object({
    ...targetShape,
    reason: z
        .string('Choose a reason.')
        .pipe(createTextSchema({ label: 'The reason', max: FEED_LIMITS.reasonLength })),
    note: createTextSchema({ label: 'Your note', min: 0, max: FEED_LIMITS.noteLength }).default(''),
});

export const resolutionSchema = z.object({
    ...targetShape,
    state: z.enum(['kept', 'removed'], 'Choose kept or removed.'),
});

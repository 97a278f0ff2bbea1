import { z } from 'zod';
import {
    createListSchema,
    createNumberSchema,
    createTextSchema,
    idSchema,
    timestampSchema,
} from './fieldSchemas.js';
import { parseHttpsUrl } from './httpsLinks.js';
import { splitSummary } from './pickSummary.js';

export const LEARNING_LIMITS = {
    titleLength: 100,
    topicLength: 30,
    bodyLength: 10_000,
    emphasisMarkCount: 500,
    blockMarkersPerLine: 6,
    questionCount: { min: 3, max: 5 },
    questionLength: 200,
    optionCount: { min: 2, max: 5 },
    optionLength: 120,
    explanationLength: 300,
    summaryLength: 2000,
    urlLength: 500,
    // For a club's lessons, and again for its picks. A phone stores each list as one row.
    listBytes: 900_000,
};

const { questionCount, optionCount, emphasisMarkCount, blockMarkersPerLine } = LEARNING_LIMITS;
const MAX_REVISION = 2 ** 31 - 1;

const QUESTION_COUNT_MESSAGE = `A quick check needs ${questionCount.min} to ${questionCount.max} questions.`;
const OPTION_COUNT_MESSAGE = `A question needs ${optionCount.min} to ${optionCount.max} answers.`;
const CORRECT_INDEX_MESSAGE = 'Tick the right answer.';
const URL_MESSAGE = 'Enter a full link that starts with https://';
export const INCOMPLETE_ANSWERS_MESSAGE = 'Choose one of the answers to every question.';

const createBoundedListSchema = (itemSchema, { min, max }, error) =>
    createListSchema(itemSchema, { max, error }).check(z.minLength(min, error));

const revisionSchema = createNumberSchema({
    label: 'Revision',
    min: 1,
    max: MAX_REVISION,
    isInteger: true,
});

const checkOptions = ({ options, correctIndex }, context) => {
    const addIssue = (path, message) => context.addIssue({ code: 'custom', path, message });
    if (correctIndex >= options.length) {
        addIssue(['correctIndex'], CORRECT_INDEX_MESSAGE);
    }
    const lowerCaseOptions = options.map((option) => option.toLowerCase());
    lowerCaseOptions.forEach((option, index) => {
        if (option !== '' && lowerCaseOptions.indexOf(option) < index) {
            addIssue(['options', index], 'This is the same as an answer above.');
        }
    });
};

const EMPHASIS_MARK = /[*_~]/g;
const DEEPLY_NESTED_LINE = new RegExp(
    `^(?:[ \\t]*(?:>|[-+*][ \\t]|\\d{1,9}[.)][ \\t])){${blockMarkersPerLine + 1}}`,
    'm',
);

// The Markdown parser on members' phones takes quadratic time in both of these.
const checkMarkup = (body, context) => {
    if (body.match(EMPHASIS_MARK)?.length > emphasisMarkCount) {
        context.addIssue(`A lesson can have up to ${emphasisMarkCount} of the marks *, _ and ~.`);
    }
    if (DEEPLY_NESTED_LINE.test(body)) {
        context.addIssue(`A line can start with up to ${blockMarkersPerLine} list or quote marks.`);
    }
};

/** Text that a draft may leave blank. */
const createContentTextSchema = (label, max, isDraft) =>
    createTextSchema({ label, min: isDraft ? 0 : 1, max });

const createQuestionSchema = (isDraft) =>
    z
        .object({
            question: createContentTextSchema('Question', LEARNING_LIMITS.questionLength, isDraft),
            options: createBoundedListSchema(
                createContentTextSchema('Answer', LEARNING_LIMITS.optionLength, isDraft),
                optionCount,
                OPTION_COUNT_MESSAGE,
            ),
            correctIndex: z
                .int(CORRECT_INDEX_MESSAGE)
                .min(0, CORRECT_INDEX_MESSAGE)
                .nullable()
                .refine((index) => isDraft || index !== null, CORRECT_INDEX_MESSAGE),
            explanation: createTextSchema({
                label: 'The reason',
                min: 0,
                max: LEARNING_LIMITS.explanationLength,
            }).default(''),
        })
        .superRefine(checkOptions);

const createCommonFields = (isDraft) => ({
    // Made by the client, so that a repeated request creates nothing twice.
    id: idSchema.optional(),
    // The revision that an edit started from.
    revision: revisionSchema.optional(),
    title: createTextSchema({ label: 'Title', max: LEARNING_LIMITS.titleLength }),
    published: isDraft ? z.literal(false).optional().default(false) : z.literal(true),
});

const createLessonSchema = ({ isDraft }) =>
    z.object({
        ...createCommonFields(isDraft),
        topic: createTextSchema({ label: 'Topic', max: LEARNING_LIMITS.topicLength }),
        body: createContentTextSchema('Lesson text', LEARNING_LIMITS.bodyLength, isDraft).pipe(
            z.string().superRefine(checkMarkup),
        ),
        quiz: createBoundedListSchema(
            createQuestionSchema(isDraft),
            questionCount,
            QUESTION_COUNT_MESSAGE,
        ),
    });

const createPickSchema = ({ isDraft }) =>
    z.object({
        ...createCommonFields(isDraft),
        summary: createContentTextSchema('Summary', LEARNING_LIMITS.summaryLength, isDraft).pipe(
            z
                .string()
                .refine(
                    (summary) => isDraft || splitSummary(summary).length > 0,
                    'Write something under the headings.',
                ),
        ),
        paperUrl: createContentTextSchema('Link', LEARNING_LIMITS.urlLength, isDraft).pipe(
            z
                .string()
                .refine((text) => text === '' || parseHttpsUrl(text), URL_MESSAGE)
                .overwrite((text) => parseHttpsUrl(text)?.url ?? text),
        ),
    });

const createPublishableSchema = (publishedSchema, draftSchema) =>
    z.discriminatedUnion(
        'published',
        [publishedSchema, draftSchema],
        'The body must be an object in which published is true or false.',
    );

const publishedLessonSchema = createLessonSchema({ isDraft: false });
export const lessonSchema = createPublishableSchema(
    publishedLessonSchema,
    createLessonSchema({ isDraft: true }),
);

const publishedPickSchema = createPickSchema({ isDraft: false });
export const pickSchema = createPublishableSchema(
    publishedPickSchema,
    createPickSchema({ isDraft: true }),
);

export const quizAttemptSchema = z.object({
    answers: createBoundedListSchema(
        z.int(INCOMPLETE_ANSWERS_MESSAGE).min(0, INCOMPLETE_ANSWERS_MESSAGE),
        questionCount,
        INCOMPLETE_ANSWERS_MESSAGE,
    ),
    // The revision of the lesson whose questions were answered. The default is the current one.
    revision: revisionSchema.optional(),
    completedAt: timestampSchema.optional(),
});

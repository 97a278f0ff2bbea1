import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { BUILT_IN_LESSONS } from '../../backend/content/lessons.js';
import { BUILT_IN_PICKS } from '../../backend/content/picks.js';
import { parseHttpsUrl } from '../../common/rules/httpsLinks.js';
import { lessonSchema, pickSchema } from '../../common/rules/learningSchemas.js';
import {
    estimateReadingMinutes,
    findNextLesson,
    groupLessonsByTopic,
    isBetterResult,
    removeOption,
} from '../../common/rules/lessons.js';
import { getSummaryExcerpt, splitSummary } from '../../common/rules/pickSummary.js';
import { buildLesson, buildPick, buildQuestion, buildQuiz } from '../support/learningFixtures.js';
import { getErrorPaths } from '../support/schemaErrors.js';

const BLANK_QUESTION = { question: '', options: ['', ''], correctIndex: null };

const buildLessonWithQuestion = (question, overrides) =>
    buildLesson({ quiz: [buildQuestion(question), ...buildQuiz([0, 0])], ...overrides });

describe('lessonSchema', () => {
    it('accepts every built-in lesson unchanged', () => {
        for (const lesson of BUILT_IN_LESSONS.map(buildLesson)) {
            assert.deepEqual(lessonSchema.parse(lesson), lesson);
        }
    });

    it('makes a lesson a draft by default', () => {
        assert.equal(lessonSchema.parse(buildLesson({ published: undefined })).published, false);
    });

    for (const [name, body, expectedPaths] of [
        ['accepts 125 bold words', '**Squat** '.repeat(125), []],
        ['refuses 501 emphasis marks', '*a _b ~c '.repeat(167), ['body']],
        ['accepts a list in a quote in a list', '1. > - Squat', []],
        ['refuses seven block markers on a line', 'Warm up\n1. >> - + * 2) Squat', ['body']],
    ]) {
        it(name, () => {
            assert.deepEqual(getErrorPaths(lessonSchema, buildLesson({ body })), expectedPaths);
        });
    }

    for (const questionCount of [2, 6]) {
        it(`refuses ${questionCount} questions`, () => {
            const quiz = buildQuiz(Array(questionCount).fill(0));
            assert.deepEqual(getErrorPaths(lessonSchema, buildLesson({ quiz })), ['quiz']);
        });
    }

    for (const [name, question, expectedPath] of [
        ['a single option', { options: ['Yes'] }, 'quiz.0.options'],
        ['too many options of the wrong type', { options: [1, 2, 3, 4, 5, 6] }, 'quiz.0.options'],
        ['a duplicate option', { options: ['Yes', ' yes '] }, 'quiz.0.options.1'],
        ['a correctIndex out of range', { correctIndex: 3 }, 'quiz.0.correctIndex'],
    ]) {
        it(`refuses ${name}`, () => {
            const lesson = buildLessonWithQuestion(question);
            assert.deepEqual(getErrorPaths(lessonSchema, lesson), [expectedPath]);
        });
    }

    it('reports every blank field of a published lesson at once', () => {
        const lesson = buildLessonWithQuestion(BLANK_QUESTION, { title: ' ', body: '' });
        assert.deepEqual(getErrorPaths(lessonSchema, lesson), [
            'title',
            'body',
            'quiz.0.question',
            'quiz.0.options.0',
            'quiz.0.options.1',
            'quiz.0.correctIndex',
        ]);
    });

    it('accepts an unfinished draft', () => {
        const lesson = buildLessonWithQuestion(BLANK_QUESTION, { body: '', published: false });
        assert.deepEqual(getErrorPaths(lessonSchema, lesson), []);
    });
});

describe('pickSchema', () => {
    it('accepts every built-in pick unchanged', () => {
        for (const pick of BUILT_IN_PICKS.map(buildPick)) {
            assert.deepEqual(pickSchema.parse(pick), pick);
        }
    });

    it('normalises the scheme and host, and keeps the case of the path', () => {
        const pick = buildPick({ paperUrl: ' Https://DOI.org/10.1/AbC ' });
        assert.equal(pickSchema.parse(pick).paperUrl, 'https://doi.org/10.1/AbC');
    });

    it('refuses an http link in a draft too', () => {
        const pick = buildPick({ paperUrl: 'http://journal.example', published: false });
        assert.deepEqual(getErrorPaths(pickSchema, pick), ['paperUrl']);
    });

    it('refuses to publish without a link', () => {
        assert.deepEqual(getErrorPaths(pickSchema, buildPick({ paperUrl: '' })), ['paperUrl']);
    });

    it('refuses to publish a summary that is only headings', () => {
        const pick = buildPick({ summary: 'What was studied:\n\nSource:' });
        assert.deepEqual(getErrorPaths(pickSchema, pick), ['summary']);
    });
});

describe('parseHttpsUrl', () => {
    it('gives the host without "www." or a port', () => {
        assert.equal(
            parseHttpsUrl('https://www.journal.example:8443/a?b#c').host,
            'journal.example',
        );
    });

    for (const text of [
        'http://journal.example',
        'javascript:alert(1)//https://journal.example',
        'chalkbell://sign-in',
        '//journal.example',
        'journal.example',
        'https://',
        'https://localhost',
        'https://192.0.2.1/',
        'https://journal.example@other.example',
        'https://journal.example\\@other.example',
        'https://journal.example/a b',
    ]) {
        it(`refuses ${text}`, () => assert.equal(parseHttpsUrl(text), null));
    }
});

describe('splitSummary', () => {
    it('reads headings in any case, with either apostrophe', () => {
        assert.deepEqual(splitSummary('Intro\nwhat was FOUND :\nA\nWhat it doesn’t show: B'), [
            { kind: undefined, text: 'Intro' },
            { kind: 'found', text: 'A' },
            { kind: 'limitations', text: 'B' },
        ]);
    });

    it('ignores a heading in the middle of a line', () => {
        assert.equal(getSummaryExcerpt('A good source: milk.'), 'A good source: milk.');
    });
});

describe('lesson rules', () => {
    const lessons = [
        { id: 'a', topic: 'Club rules', progress: null },
        { id: 'b', topic: 'training', progress: { score: 1, total: 3 } },
        { id: 'c', topic: 'Training', progress: null },
        { id: 'd', topic: 'club  RULES', progress: null },
    ];

    it('estimates three minutes for every built-in lesson', () => {
        for (const { body } of BUILT_IN_LESSONS) {
            assert.equal(estimateReadingMinutes(body), 3);
        }
    });

    it('groups topics whatever their case or spacing, the standard ones first', () => {
        assert.deepEqual(
            groupLessonsByTopic(lessons).map((group) => [group.topic, group.lessons.length]),
            [
                ['Training', 2],
                ['Club rules', 2],
            ],
        );
    });

    it('suggests the first uncompleted lesson', () => {
        assert.equal(findNextLesson(lessons).id, 'c');
    });

    it('suggests the lesson after the current one', () => {
        assert.equal(findNextLesson(lessons, 'a').id, 'd');
    });

    it('ranks 3/3 above 4/5', () => {
        assert.ok(isBetterResult({ score: 3, total: 3 }, { score: 4, total: 5 }));
    });
});

describe('removeOption', () => {
    for (const [removedIndex, expected] of [
        [0, 0],
        [1, null],
        [2, 1],
    ]) {
        it(`turns correctIndex 1 into ${expected} when option ${removedIndex} is removed`, () => {
            const question = removeOption(buildQuestion({ correctIndex: 1 }), removedIndex);
            assert.equal(question.correctIndex, expected);
        });
    }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { countBy, uniq } from 'es-toolkit';
import { BUILT_IN_LESSONS } from '../../backend/content/lessons.js';
import { BUILT_IN_PICKS } from '../../backend/content/picks.js';

const BODY_IMAGE_PATTERN =
    /\b(bmi|(weight|fat)[- ]loss|(los(e|ing)|burn(ing)?|excess) (weight|fat)|body[- ](fat|shape)|(over|under)weight|obes\w+|diet(s|ing)?|calories?|slim\w*|skinny|thin(ner)?|leaner|toned|ripped|shredded|bulk\w*|six[- ]pack|physique)\b/i;
// Matches an H1, a table row, an HTML tag or an image.
const UNSUPPORTED_MARKDOWN_PATTERN = /^# |\||<\/?[a-z]|!\[/im;

const ALL_CONTENT = [...BUILT_IN_LESSONS, ...BUILT_IN_PICKS];
const ALL_QUESTIONS = BUILT_IN_LESSONS.flatMap((lesson) => lesson.quiz);

const assertInRange = (value, min, max) =>
    assert.ok(value >= min && value <= max, `expected ${min} to ${max}, got ${value}`);

const getAnswerLengthDifferences = ({ options, correctIndex }) =>
    options
        .filter((_option, index) => index !== correctIndex)
        .map((option) => options[correctIndex].length - option.length);

describe('built-in content', () => {
    it('has twelve lessons across three topics', () => {
        assert.deepEqual(
            countBy(BUILT_IN_LESSONS, (lesson) => lesson.topic),
            { Training: 6, Nutrition: 4, Recovery: 2 },
        );
    });

    it('starts with a four-question lesson on the first session', () => {
        assert.equal(BUILT_IN_LESSONS[0].title, 'Your first session');
        assert.equal(BUILT_IN_LESSONS[0].quiz.length, 4);
    });

    it('has eight picks', () => {
        assert.equal(BUILT_IN_PICKS.length, 8);
    });

    it('links each pick to a different paper', () => {
        const urls = BUILT_IN_PICKS.map((pick) => pick.paperUrl);
        assert.deepEqual(urls, uniq(urls));
    });

    it('has unique titles', () => {
        const titles = ALL_CONTENT.map((item) => item.title);
        assert.deepEqual(titles, uniq(titles));
    });

    it('contains no weight-loss or body-shape terms', () => {
        const texts = [
            ...BUILT_IN_LESSONS.flatMap(({ title, body }) => [title, body]),
            ...BUILT_IN_PICKS.flatMap(({ title, summary }) => [title, summary]),
            ...ALL_QUESTIONS.flatMap((item) => [item.question, item.explanation, ...item.options]),
        ];
        for (const text of texts) {
            assert.doesNotMatch(text, BODY_IMAGE_PATTERN);
        }
    });
});

describe('correct answers', () => {
    for (const index of [0, 1, 2, 3]) {
        it(`are at index ${index} in 15% to 35% of questions`, () => {
            const matches = ALL_QUESTIONS.filter((question) => question.correctIndex === index);
            assertInRange(matches.length / ALL_QUESTIONS.length, 0.15, 0.35);
        });
    }

    for (const [extreme, sign] of Object.entries({ longest: 1, shortest: -1 })) {
        it(`are the ${extreme} option in 15% to 35% of questions`, () => {
            const matches = ALL_QUESTIONS.filter((question) =>
                getAnswerLengthDifferences(question).every(
                    (difference) => Math.sign(difference) === sign,
                ),
            );
            assertInRange(matches.length / ALL_QUESTIONS.length, 0.15, 0.35);
        });
    }
});

for (const { title, body, quiz } of BUILT_IN_LESSONS) {
    describe(`lesson "${title}"`, () => {
        it('has a title of at most 60 characters', () => {
            assertInRange(title.length, 1, 60);
        });

        it('has 500 to 600 words', () => {
            const words = body.split(/\s+/).filter((token) => /\w/.test(token));
            assertInRange(words.length, 500, 600);
        });

        it('ends with the "Try it next session" section', () => {
            assert.equal(body.match(/^## .+$/gm).at(-1), '## Try it next session');
        });

        it('uses only supported Markdown', () => {
            assert.doesNotMatch(body, UNSUPPORTED_MARKDOWN_PATTERN);
        });

        it('has 3 to 5 questions', () => {
            assertInRange(quiz.length, 3, 5);
        });

        it('has 3 or 4 distinct options per question', () => {
            for (const { options } of quiz) {
                assertInRange(options.length, 3, 4);
                assert.deepEqual(options, uniq(options));
            }
        });

        it('has an explained correct option per question', () => {
            for (const { question, options, correctIndex, explanation } of quiz) {
                assert.ok(options[correctIndex], `correctIndex is out of range in "${question}"`);
                assert.ok(explanation, `explanation is missing in "${question}"`);
            }
        });

        it('uses at least three correctIndex values', () => {
            assertInRange(uniq(quiz.map((question) => question.correctIndex)).length, 3, 4);
        });
    });
}

for (const { title, summary, paperUrl } of BUILT_IN_PICKS) {
    describe(`pick "${title}"`, () => {
        it('fits the title and summary limits', () => {
            assertInRange(title.length, 1, 80);
            assertInRange(summary.length, 1, 900);
        });

        it('has the four labelled paragraphs in order', () => {
            assert.deepEqual(
                summary.split('\n\n').map((paragraph) => paragraph.split(':')[0]),
                ['What was studied', 'What was found', "What it doesn't show", 'Source'],
            );
        });

        it('cites the first author, year and journal', () => {
            assert.match(summary, /Source: \p{L}+, \d{4}, .+\.$/u);
        });

        it('links to a DOI over https', () => {
            assert.match(paperUrl, /^https:\/\/doi\.org\/10\.\d+\/\S+$/);
        });
    });
}

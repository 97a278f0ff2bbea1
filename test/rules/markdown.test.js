import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseMarkdown } from '../../mobile/src/utils/markdownBlocks.js';

const getSpans = (source) => parseMarkdown(source)[0].spans;

const getPlainText = (source) =>
    getSpans(source)
        .map(({ text }) => text)
        .join('');

const getQuoteDepth = ([block]) => (block.type === 'quote' ? 1 + getQuoteDepth(block.blocks) : 0);

describe('parseMarkdown', () => {
    it('recognises each block type', () => {
        const source = '## A\n\nB\n\n- C\n\n> D\n\n| E |\n| - |\n| F |\n\n```\nG\n```\n\n---';
        assert.deepEqual(
            parseMarkdown(source).map(({ type }) => type),
            ['heading', 'paragraph', 'list', 'quote', 'table', 'code', 'divider'],
        );
    });

    it('combines nested marks', () => {
        assert.deepEqual(getSpans('**[paper](https://journal.example/a)**'), [
            { text: 'paper', isStrong: true, url: 'https://journal.example/a' },
        ]);
    });

    it('keeps the first number of a list', () => {
        assert.equal(parseMarkdown('3. Squat\n4. Rest')[0].firstNumber, 3);
    });

    it('keeps single line breaks, comparisons and ampersands', () => {
        const source = "Sets < 4 & reps > 5\nDon't rush";
        assert.equal(getPlainText(source), source);
    });

    for (const source of [
        '[a](http://journal.example)',
        '[a](javascript:alert(1))',
        '[a](chalkbell://sign-in)',
        '[a][1]\n\n[1]: file:///paper',
        'sam@school.example',
        'www.journal.example',
    ]) {
        it(`makes no link of ${JSON.stringify(source)}`, () => {
            assert.deepEqual(
                getSpans(source).map(({ url }) => url),
                [undefined],
            );
        });
    }

    it('reduces an image to its description', () => {
        assert.deepEqual(getSpans('![A squat](https://images.example/a.png)'), [
            { text: 'A squat' },
        ]);
    });

    for (const source of ['<script>alert(1)</script>', 'Go <b onclick="x">now</b>']) {
        it(`keeps ${source} as text`, () => assert.equal(getPlainText(source), source));
    }

    it('keeps a table of seven columns as text', () => {
        const source = `${'|a'.repeat(7)}|\n${'|-'.repeat(7)}|`;
        assert.equal(getPlainText(source), source);
    });

    for (const markerCount of [50, 9000]) {
        it(`limits the depth of ${markerCount} nested quotes`, () => {
            assert.ok(getQuoteDepth(parseMarkdown(`${'>'.repeat(markerCount)} a`)) <= 5);
        });
    }
});

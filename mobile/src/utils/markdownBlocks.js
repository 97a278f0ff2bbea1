import { trim, unescape } from 'es-toolkit';
import { Marked } from 'marked';
import { parseHttpsUrl } from '../../../common/rules/httpsLinks.js';

// Deeper lists and quotes would leave no width for their text.
const MAX_NESTING_DEPTH = 4;
const MAX_TABLE_COLUMNS = 6;

const countHeaderCells = (source) => trim(source.split('\n', 1)[0], ['|', ' ']).split('|').length;

// marked pads every row to the header's width, so a wide table could yield millions of cells.
// A tokenizer override returns false to use the built-in rule, and undefined for no match.
const parser = new Marked({
    tokenizer: {
        table: (source) => (countHeaderCells(source) > MAX_TABLE_COLUMNS ? undefined : false),
    },
});

const MARKS_BY_TOKEN_TYPE = {
    strong: { isStrong: true },
    em: { isEmphasised: true },
    del: { isStruck: true },
    codespan: { isCode: true },
};

const getMarks = (token) =>
    token.type === 'link'
        ? { url: parseHttpsUrl(token.href)?.url }
        : MARKS_BY_TOKEN_TYPE[token.type];

// An image yields only its description, and an HTML tag its source text.
const toSpans = (tokens, outerMarks = {}) =>
    tokens.flatMap((token) => {
        const marks = { ...outerMarks, ...getMarks(token) };
        if (token.tokens) {
            return toSpans(token.tokens, marks);
        }
        return { ...marks, text: token.type === 'br' ? '\n' : unescape(token.text ?? token.raw) };
    });

const toPlainParagraph = (text) => ({ type: 'paragraph', spans: [{ text: text.trim() }] });

const toBlock = (token, depth) => {
    switch (token.type) {
        case 'space':
        case 'def':
        case 'checkbox':
            return [];
        case 'paragraph':
        case 'text':
            return { type: 'paragraph', spans: toSpans([token]) };
        case 'heading':
            return { type: 'heading', level: token.depth, spans: toSpans(token.tokens) };
        case 'list':
            return {
                type: 'list',
                firstNumber: token.ordered ? token.start : null,
                items: token.items.map((item) => toBlocks(item.tokens, depth + 1)),
            };
        case 'blockquote':
            return { type: 'quote', blocks: toBlocks(token.tokens, depth + 1) };
        case 'table':
            return {
                type: 'table',
                rows: [token.header, ...token.rows].map((cells) =>
                    cells.map((cell) => toSpans(cell.tokens, { isStrong: cell.header })),
                ),
            };
        case 'code':
            return { type: 'code', text: token.text };
        case 'hr':
            return { type: 'divider' };
        default:
            return toPlainParagraph(token.raw);
    }
};

const toBlocks = (tokens, depth) =>
    depth > MAX_NESTING_DEPTH
        ? [toPlainParagraph(tokens.map(({ raw }) => raw).join(''))]
        : tokens.flatMap((token) => toBlock(token, depth));

/**
 * Parses Markdown into blocks of text spans. The only address that the result can hold is a
 * span's https `url`, so a renderer has nothing to load or run.
 */
export const parseMarkdown = (source) => {
    try {
        return toBlocks(parser.lexer(source), 0);
    } catch {
        // The lexer is recursive, and overflows the stack on thousands of nested markers.
        return [toPlainParagraph(source)];
    }
};

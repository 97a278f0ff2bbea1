import { chunk, findKey } from 'es-toolkit';

export const SUMMARY_HEADINGS = {
    studied: 'What was studied',
    found: 'What was found',
    limitations: "What it doesn't show",
    source: 'Source',
};

// Phone keyboards type a curly apostrophe.
const HEADING_ALTERNATIVES = Object.values(SUMMARY_HEADINGS).join('|').replace("'", "['’]");
const HEADING_AT_LINE_START = new RegExp(`^ *(${HEADING_ALTERNATIVES}) *:`, 'im');

const findSectionKind = (typedHeading) =>
    findKey(
        SUMMARY_HEADINGS,
        (heading) => heading.toLowerCase() === typedHeading.toLowerCase().replace('’', "'"),
    );

/** Splits a summary into non-empty `{ kind, text }` sections. Text before any heading has no kind. */
export const splitSummary = (summary) =>
    chunk(['', ...summary.split(HEADING_AT_LINE_START)], 2)
        .map(([heading, text]) => ({ kind: findSectionKind(heading), text: text.trim() }))
        .filter(({ text }) => text !== '');

/** The section that a list shows: the finding if there is one, or else the first. */
export const getSummaryExcerpt = (summary) => {
    const sections = splitSummary(summary);
    return (sections.find(({ kind }) => kind === 'found') ?? sections[0]).text;
};

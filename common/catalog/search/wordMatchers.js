import { range } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { extractPrefixes, extractTerms, stemWord } from './terms.js';

const FIELD_WEIGHTS = { name: 1, aliases: 0.85, keywords: 0.8, prefixes: 0.7 };
const MATCH_WEIGHTS = { exact: 1, prefix: 0.8, typo: 0.6 };
const WHOLE_WORD_FIELDS = ['name', 'aliases', 'keywords'];
const MIN_TYPO_LENGTH = 4;
const MIN_EXACT_LENGTH = 2;

const getTranspositions = (word) =>
    range(word.length - 1).map(
        (index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
    );

const buildLiteralQueries = (word) => [stemWord(word), { queries: [word], prefix: true }];

// MiniSearch counts a transposition as two edits, so transpositions are queried separately.
const buildFuzzyQueries = (word) => [
    ...[word, ...getTranspositions(word)].flatMap(buildLiteralQueries),
    {
        queries: [word, stemWord(word)],
        fuzzy: word.length >= MIN_TYPO_LENGTH ? 1 : false,
        fields: Object.keys(FIELD_WEIGHTS),
    },
];

const getMatchWeight = (term, word, stem) => {
    if (term === stem && word.length >= MIN_EXACT_LENGTH) {
        return MATCH_WEIGHTS.exact;
    }
    return term.startsWith(word) ? MATCH_WEIGHTS.prefix : MATCH_WEIGHTS.typo;
};

const getBestWeight = (fieldsByTerm, word, stem) => {
    let bestWeight = 0;
    for (const [term, fields] of Object.entries(fieldsByTerm)) {
        const matchWeight = getMatchWeight(term, word, stem);
        for (const field of fields) {
            bestWeight = Math.max(bestWeight, matchWeight * FIELD_WEIGHTS[field]);
        }
    }
    return bestWeight;
};

/**
 * Indexes `records` and returns two matchers. Each takes a word and returns a Map from the array
 * index of each matching record to a weight in (0, 1]; `matchFuzzy` also allows one typo.
 */
export const createWordMatchers = (records, getKeywords) => {
    const miniSearch = new MiniSearch({
        fields: Object.keys(FIELD_WEIGHTS),
        tokenize: (text, field) => (field === 'prefixes' ? extractPrefixes : extractTerms)(text),
        searchOptions: { fields: WHOLE_WORD_FIELDS, tokenize: (word) => [word] },
    });
    miniSearch.addAll(
        records.map((record, index) => ({
            id: index,
            name: record.name,
            aliases: record.aliases?.join(','),
            keywords: getKeywords(record).join(','),
            prefixes: record.name,
        })),
    );

    const createMatcher = (buildQueries) => (word) => {
        const stem = stemWord(word);
        const results = miniSearch.search({ queries: buildQueries(word) });
        return new Map(results.map(({ id, match }) => [id, getBestWeight(match, word, stem)]));
    };
    return {
        matchLiteral: createMatcher(buildLiteralQueries),
        matchFuzzy: createMatcher(buildFuzzyQueries),
    };
};

import { memoize, range } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { extractPrefixes, extractTerms, getTitle, stemWord } from './terms.js';

const FIELD_WEIGHTS = { title: 1, qualifier: 0.85, alias: 0.85, keyword: 0.8, prefix: 0.7 };
const MATCH_WEIGHTS = { exact: 1, prefix: 0.8, typo: 0.6, typoInPrefix: 0.45 };
const MIN_EXACT_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;

const keepMaxWeight = (weights, recordIndex, weight) => {
    if (weight > (weights.get(recordIndex) ?? 0)) {
        weights.set(recordIndex, weight);
    }
};

/** Builds a radix tree from each term to its postings, a Map from record index to field weight. */
const buildTermTree = (records, getFields) => {
    const postingsByTerm = new Map();
    records.forEach((record, recordIndex) => {
        for (const { terms, weight } of getFields(record)) {
            for (const term of terms) {
                if (!postingsByTerm.has(term)) {
                    postingsByTerm.set(term, new Map());
                }
                keepMaxWeight(postingsByTerm.get(term), recordIndex, weight);
            }
        }
    });
    return SearchableMap.from(postingsByTerm);
};

const findExact = (tree, term) => (tree.has(term) ? [tree.get(term)] : []);

const findByPrefix = (tree, prefix) => [...tree.atPrefix(prefix).values()];

const findWithinOneEdit = (tree, term) =>
    term.length < MIN_TYPO_LENGTH
        ? []
        : [...tree.fuzzyGet(term, 1).values()].map(([postings]) => postings);

const getTranspositions = (word) =>
    range(word.length - 1).map(
        (index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
    );

const mergePostings = (postingsByMatchType) => {
    const weights = new Map();
    for (const [matchType, postingsList] of Object.entries(postingsByMatchType)) {
        for (const postings of postingsList) {
            postings.forEach((fieldWeight, recordIndex) =>
                keepMaxWeight(weights, recordIndex, fieldWeight * MATCH_WEIGHTS[matchType]),
            );
        }
    }
    return weights;
};

/**
 * Indexes `records` and returns two matchers. Each takes a word and returns a Map from the array
 * index of each matching record to a weight in (0, 1]; `matchFuzzy` also allows one typo.
 */
export const createWordMatchers = (records, getKeywords) => {
    const extractKeywordTerms = memoize(extractTerms);
    const termTree = buildTermTree(records, (record) => {
        const { name, aliases = [] } = record;
        const title = getTitle(name);
        return [
            { terms: extractTerms(title), weight: FIELD_WEIGHTS.title },
            { terms: extractTerms(name.slice(title.length)), weight: FIELD_WEIGHTS.qualifier },
            { terms: aliases.flatMap(extractTerms), weight: FIELD_WEIGHTS.alias },
            {
                terms: extractKeywordTerms(getKeywords(record).join(',')),
                weight: FIELD_WEIGHTS.keyword,
            },
        ];
    });
    const prefixTree = buildTermTree(records, ({ name }) => [
        { terms: extractPrefixes(name), weight: FIELD_WEIGHTS.prefix },
    ]);

    const findLiteralPostings = (word) => ({
        exact: word.length < MIN_EXACT_LENGTH ? [] : findExact(termTree, stemWord(word)),
        prefix: findByPrefix(termTree, word),
    });

    // fuzzyGet counts a transposition as two edits, so transpositions are looked up separately.
    const findTypoPostings = (word) => {
        const transposed = getTranspositions(word).map(findLiteralPostings);
        return {
            typo: [
                ...findWithinOneEdit(termTree, word),
                ...findWithinOneEdit(termTree, stemWord(word)),
                ...transposed.flatMap(({ exact }) => exact),
            ],
            typoInPrefix: [
                ...findWithinOneEdit(prefixTree, word),
                ...transposed.flatMap(({ prefix }) => prefix),
            ],
        };
    };

    return {
        matchLiteral: (word) => mergePostings(findLiteralPostings(word)),
        matchFuzzy: (word) =>
            mergePostings({ ...findLiteralPostings(word), ...findTypoPostings(word) }),
    };
};

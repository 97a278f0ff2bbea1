import { meanBy, memoize, uniq } from 'es-toolkit';
import { createScorer, getRankingFeatures } from './ranking.js';
import { createWordMatchers } from './wordMatchers.js';

/** Indexes records of the shape `{ name, aliases?, popularity? }`. */
export const createSearchIndex = (records, getKeywords) => ({
    records,
    features: records.map(getRankingFeatures),
    ...createWordMatchers(records, getKeywords),
});

const matchWithoutTypos = (index, word) => index.matchLiteral(word);

const matchWithTypos = (index, word) => index.matchFuzzy(word);

const matchWithTyposIfUnknown = (index, word) =>
    index.matchLiteral(word).size > 0 ? index.matchLiteral(word) : index.matchFuzzy(word);

const findMatches = (index, words, matchWord) => {
    const scoreMatch = createScorer(words);
    const weightMaps = words.map((word) => matchWord(index, word));
    return [...weightMaps[0].keys()]
        .filter((recordIndex) => weightMaps.every((weights) => weights.has(recordIndex)))
        .map((recordIndex) => {
            const meanWeight = meanBy(weightMaps, (weights) => weights.get(recordIndex));
            const score = scoreMatch(index.features[recordIndex], meanWeight);
            return { record: index.records[recordIndex], recordIndex, score };
        });
};

const compareMatches = (left, right) =>
    right.score - left.score || left.recordIndex - right.recordIndex;

const memoizeMatchers = (index) => ({
    ...index,
    matchLiteral: memoize(index.matchLiteral),
    matchFuzzy: memoize(index.matchFuzzy),
});

/**
 * Returns the records of `indexes` that match a parsed query, best first. Passes run from strict
 * to lenient, and the first that matches anything gives the result.
 */
export const searchIndexes = (indexes, { variants, subphrasesByLength }) => {
    const memoizedIndexes = indexes.map(memoizeMatchers);
    const passes = [
        { phrases: variants, matchWord: matchWithoutTypos },
        { phrases: variants, matchWord: matchWithTyposIfUnknown },
        ...subphrasesByLength.map((phrases) => ({ phrases, matchWord: matchWithTyposIfUnknown })),
        { phrases: variants, matchWord: matchWithTypos },
    ];
    for (const { phrases, matchWord } of passes) {
        const matches = memoizedIndexes.flatMap((index) =>
            phrases.flatMap((words) => findMatches(index, words, matchWord)),
        );
        if (matches.length > 0) {
            return uniq(matches.sort(compareMatches).map(({ record }) => record));
        }
    }
    return [];
};

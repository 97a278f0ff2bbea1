import { meanBy, memoize, uniq } from 'es-toolkit';
import { createScorer, getRankingFeatures } from './ranking.js';
import { createWordMatcher } from './wordMatcher.js';

/** Indexes records of the shape `{ name, aliases?, popularity? }`. */
export const createSearchIndex = (records, getKeywords) => ({
    records,
    features: records.map(getRankingFeatures),
    matchWord: createWordMatcher(records, getKeywords),
});

const findMatches = ({ records, features, matchWord }, variants, allowTypos) => {
    const getWeights = memoize((word) => matchWord(word, allowTypos));
    return variants.flatMap((words) => {
        const scoreMatch = createScorer(words);
        const weightMaps = words.map((word) => getWeights(word));
        return [...weightMaps[0].keys()]
            .filter((recordIndex) => weightMaps.every((weights) => weights.has(recordIndex)))
            .map((recordIndex) => {
                const meanWeight = meanBy(weightMaps, (weights) => weights.get(recordIndex));
                const score = scoreMatch(features[recordIndex], meanWeight);
                return { record: records[recordIndex], recordIndex, score };
            });
    });
};

const compareMatches = (left, right) =>
    right.score - left.score || left.recordIndex - right.recordIndex;

const findRankedRecords = (indexes, variants, { allowTypos }) => {
    const matches = indexes.flatMap((index) => findMatches(index, variants, allowTypos));
    return uniq(matches.sort(compareMatches).map(({ record }) => record));
};

/**
 * Returns the records of `indexes` that match every word of a query variant, best first. Typos are
 * considered only when nothing matches literally.
 */
export const searchIndexes = (indexes, variants) => {
    const literalResults = findRankedRecords(indexes, variants, { allowTypos: false });
    return literalResults.length > 0
        ? literalResults
        : findRankedRecords(indexes, variants, { allowTypos: true });
};

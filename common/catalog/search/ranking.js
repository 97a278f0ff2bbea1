import { orderBy } from 'es-toolkit';
import { getPhraseKeys, splitWords } from './terms.js';

const POINTS = {
    wordMatch: 100,
    exactTitle: 60,
    exactAlias: 55,
    titlePrefix: 8,
    popularityStep: 14,
    titleWord: -2,
};

// A member's custom exercise has no popularity; it ranks with the staples.
const DEFAULT_POPULARITY = 3;

const getPopularity = (record) => record.popularity ?? DEFAULT_POPULARITY;

export const sortByPopularity = (records) =>
    orderBy(records, [getPopularity, 'name'], ['desc', 'asc']);

/** Precomputes the inputs of `scoreMatch`. A record's title is its name up to the first comma. */
export const getRankingFeatures = (record) => {
    const titleWords = splitWords(record.name.split(',')[0]);
    return {
        joinedTitle: titleWords.join(''),
        titleKeys: [titleWords, splitWords(record.name)].flatMap(getPhraseKeys),
        aliasKeys: (record.aliases ?? []).map(splitWords).flatMap(getPhraseKeys),
        baseScore:
            getPopularity(record) * POINTS.popularityStep + titleWords.length * POINTS.titleWord,
    };
};

const getPhrasePoints = ({ joinedTitle, titleKeys, aliasKeys }, joinedQuery, queryKeys) => {
    if (queryKeys.some((key) => titleKeys.includes(key))) {
        return POINTS.exactTitle;
    }
    if (queryKeys.some((key) => aliasKeys.includes(key))) {
        return POINTS.exactAlias;
    }
    return joinedTitle.startsWith(joinedQuery) ? POINTS.titlePrefix : 0;
};

/** Returns `scoreMatch(features, meanWeight)` for one query variant; higher ranks first. */
export const createScorer = (words) => {
    const joinedQuery = words.join('');
    const queryKeys = getPhraseKeys(words);
    return (features, meanWeight) =>
        features.baseScore +
        meanWeight * POINTS.wordMatch +
        getPhrasePoints(features, joinedQuery, queryKeys);
};

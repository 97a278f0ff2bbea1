import { orderBy } from 'es-toolkit';
import { getTitle, splitWords, stemWord } from './terms.js';

const POINTS = {
    wordMatch: 100,
    exactName: 80,
    exactTitle: 60,
    exactAlias: 55,
    reordered: -15,
    titlePrefix: 8,
    popularityStep: 14,
    titleWord: -2,
};

// A member's custom exercise has no popularity; it ranks with the staples.
const DEFAULT_POPULARITY = 3;

const getPopularity = (record) => record.popularity ?? DEFAULT_POPULARITY;

export const sortByPopularity = (records) =>
    orderBy(records, [getPopularity, 'name'], ['desc', 'asc']);

const getJoinedKey = (words) => words.map(stemWord).join('');

const getUnorderedKey = (words) => words.map(stemWord).sort().join(' ');

const getKeyEntries = (phrase, points) => {
    const words = splitWords(phrase);
    return [
        [getUnorderedKey(words), points + POINTS.reordered],
        [getJoinedKey(words), points],
    ];
};

/** Precomputes the inputs of `scoreMatch`. */
export const getRankingFeatures = (record) => {
    const title = getTitle(record.name);
    const titleWords = splitWords(title);
    return {
        joinedTitle: titleWords.join(''),
        pointsByKey: new Map([
            ...(record.aliases ?? []).flatMap((alias) => getKeyEntries(alias, POINTS.exactAlias)),
            ...getKeyEntries(title, POINTS.exactTitle),
            ...getKeyEntries(record.name, POINTS.exactName),
        ]),
        baseScore:
            getPopularity(record) * POINTS.popularityStep + titleWords.length * POINTS.titleWord,
    };
};

/** Returns `scoreMatch(features, meanWeight)` for one query phrase; higher ranks first. */
export const createScorer = (words) => {
    const joinedWords = words.join('');
    const joinedKey = getJoinedKey(words);
    const unorderedKey = getUnorderedKey(words);
    return ({ baseScore, joinedTitle, pointsByKey }, meanWeight) =>
        baseScore +
        meanWeight * POINTS.wordMatch +
        (pointsByKey.get(joinedKey) ?? pointsByKey.get(unorderedKey) ?? 0) +
        (joinedTitle.startsWith(joinedWords) ? POINTS.titlePrefix : 0);
};

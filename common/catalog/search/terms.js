import { deburr, windowed } from 'es-toolkit';

const MIN_PREFIX_LENGTH = 5;

/**
 * Splits text into lower-case words without accents or punctuation. A non-initial "y" is folded
 * to "i", so that a singular ("berri") is always a prefix of its plural ("berries").
 */
export const splitWords = (text) =>
    deburr(text)
        .toLowerCase()
        .replace(/['’]/g, '')
        .replace(/\By/g, 'i')
        .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Strips a plural suffix, including a half-typed one ("crunche"). */
export const stemWord = (word) =>
    word.replace(/(..i|..o|ch|sh|ss|x)es?$/, '$1').replace(/(.[^s])s$/, '$1');

/** Returns the stem of each word and of each adjacent pair, so "pushups" matches "Push-Up". */
export const extractTerms = (text) =>
    text.split(',').flatMap((phrase) => {
        const words = splitWords(phrase);
        const joinedPairs = windowed(words, 2).map((pair) => pair.join(''));
        return [...words, ...joinedPairs].map(stemWord);
    });

/** Returns the unstemmed prefixes of each word, against which a half-typed typo is matched. */
export const extractPrefixes = (text) =>
    splitWords(text).flatMap((word) =>
        Array.from({ length: word.length - MIN_PREFIX_LENGTH + 1 }, (_, offset) =>
            word.slice(0, MIN_PREFIX_LENGTH + offset),
        ),
    );

/** Returns a name up to its first comma: "Egg" for "Egg, boiled". */
export const getTitle = (name) => name.split(',')[0];

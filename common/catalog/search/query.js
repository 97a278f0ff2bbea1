import { range, uniqBy, windowed } from 'es-toolkit';
import { splitWords } from './terms.js';

const MAX_QUERY_LENGTH = 80;
const MAX_WORD_COUNT = 8;

const joinPairAt = (words, index) => [
    ...words.slice(0, index),
    words[index] + words[index + 1],
    ...words.slice(index + 2),
];

/**
 * Returns a query parser, whose phrases are arrays of words:
 * - `variants`: the query as typed, with `stopWords` removed and `synonyms` substituted, and with
 *   each adjacent pair joined. Empty when the query has no words.
 * - `subphrasesByLength`: its shorter runs of at least `minSubphraseLength` words, longest first.
 */
export const createQueryParser = ({ synonyms, stopWords, minSubphraseLength }) => {
    const replacements = new Map([
        ...stopWords.map((word) => [splitWords(word)[0], []]),
        ...Object.entries(synonyms).map(([word, synonym]) => [
            splitWords(word)[0],
            splitWords(synonym),
        ]),
    ]);

    return (query) => {
        const typedWords = splitWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT);
        const words = typedWords.flatMap((word) => replacements.get(word) ?? word);
        const joinedVariants = words.slice(1).map((_, index) => joinPairAt(words, index));
        const variants = [typedWords, words, ...joinedVariants].filter(({ length }) => length > 0);
        const subphraseLengths = range(words.length - 1, minSubphraseLength - 1, -1);
        return {
            variants: uniqBy(variants, (variant) => variant.join(' ')),
            subphrasesByLength: subphraseLengths.map((length) => windowed(words, length)),
        };
    };
};

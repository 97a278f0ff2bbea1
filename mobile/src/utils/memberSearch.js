import { deburr } from 'es-toolkit';

const toSearchText = (text) => deburr(text).toLowerCase().replace(/['’]/g, '');

/** The members whose name contains every word of `searchText`, ignoring case and accents. */
export const filterMembersByName = (members, searchText) => {
    const words = toSearchText(searchText).split(/\s+/);
    return members.filter(({ displayName }) => {
        const name = toSearchText(displayName);
        return words.every((word) => name.includes(word));
    });
};

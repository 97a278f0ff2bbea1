import { deburr } from 'es-toolkit';
import { INVISIBLE_CHARACTERS } from './fieldSchemas.js';

/** Whether `userId` is the only admin among `members`, which are `{ id, role }`. */
export const isOnlyAdmin = (members, userId) => {
    const admins = members.filter(({ role }) => role === 'admin');
    return admins.length === 1 && admins[0].id === userId;
};

/** Whether the departure of `userId` would leave other members without an admin. */
export const needsSuccessor = (members, userId) =>
    members.length > 1 && isOnlyAdmin(members, userId);

/**
 * An admin resolves reports on their own post or comment only if no other admin could.
 * `isAuthorRecused` means that they have demoted or removed another admin since a report.
 */
export const canResolveReports = (members, { adminId, authorId, isAuthorRecused }) =>
    adminId !== authorId || (isOnlyAdmin(members, adminId) && !isAuthorRecused);

/** `name` without letter case, accents, apostrophes, spaces or invisible characters. */
export const normalizeName = (name) =>
    deburr(name).toLowerCase().replace(/['’]/g, '').replace(INVISIBLE_CHARACTERS, '');

/** The members whose name contains every word of `searchText`. */
export const filterMembersByName = (members, searchText) => {
    const words = searchText.split(/\s+/).map(normalizeName);
    return members.filter(({ displayName }) => {
        const name = normalizeName(displayName);
        return words.every((word) => name.includes(word));
    });
};

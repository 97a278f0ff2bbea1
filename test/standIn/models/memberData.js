import { pick, remove, uniqBy } from 'es-toolkit';
import { RECORD_TYPES } from '../../../common/rules/recordSchemas.js';
import { computeProgress } from './challenges.js';
import { departFromClub } from './members.js';
import { findUserRow } from './users.js';

const OWNER_FIELDS_BY_TABLE = {
    challengeEntries: 'userId',
    comments: 'authorId',
    lessonProgress: 'userId',
    reactions: 'userId',
    records: 'userId',
    reports: 'reporterId',
    tokens: 'userId',
    users: 'id',
};

const ANONYMISED_FIELDS_BY_TABLE = { clubs: 'createdBy', posts: 'authorId', reports: 'resolvedBy' };

export const createMemberDataModel = (tables) => {
    const toChallengeEntry = ({ userId, challengeId, joinedAt }) => {
        const challenge = tables.challenges.find(({ id }) => id === challengeId);
        const progress = computeProgress(tables, userId, challenge);
        return { challengeId, challengeTitle: challenge.title, progress, joinedAt };
    };

    const listClubRecords = async (userId) => {
        const listRows = (tableName, ownerField, fields) =>
            tables[tableName]
                .filter((row) => row[ownerField] === userId)
                .map((row) => pick(row, fields));
        return {
            posts: listRows('posts', 'authorId', ['id', 'body', 'hidden', 'createdAt']),
            comments: listRows('comments', 'authorId', ['id', 'postId', 'body', 'hidden']),
            reactions: listRows('reactions', 'userId', ['postId', 'type']),
            reports: listRows('reports', 'reporterId', ['id', 'targetId', 'reason', 'state']),
            resolvedReports: uniqBy(
                listRows('reports', 'resolvedBy', ['targetType', 'targetId', 'state']),
                ({ targetId }) => targetId,
            ),
            foundedClubs: listRows('clubs', 'createdBy', ['id', 'name']),
            challengeEntries: tables.challengeEntries
                .filter((row) => row.userId === userId)
                .map(toChallengeEntry),
            lessonProgress: listRows('lessonProgress', 'userId', ['lessonId', 'score', 'total']),
        };
    };

    const listRecords = (userId, type) =>
        tables.records
            .filter((row) => row.userId === userId && row.type === type && !row.deleted)
            .map(({ id, updatedAt, data }) => ({ id, updatedAt, ...data }));

    return {
        listClubRecords,

        readSnapshot: async (userId, consumeSnapshot) => {
            const user = findUserRow(tables, userId);
            const club = tables.clubs.find(({ id }) => id === user.clubId);
            return consumeSnapshot({
                user,
                club: club ? { ...club, joinedAt: user.joinedClubAt } : null,
                records: Object.fromEntries(
                    RECORD_TYPES.map((type) => [type, listRecords(userId, type)]),
                ),
                clubRecords: await listClubRecords(userId),
                readBatches: (type) => [listRecords(userId, type)],
            });
        },

        deleteMember: async ({ userId, emailHash, successorId }) => {
            departFromClub(tables, { userId, successorId });
            remove(tables.signInCodes, (row) => row.emailHash === emailHash);
            for (const [tableName, field] of Object.entries(OWNER_FIELDS_BY_TABLE)) {
                remove(tables[tableName], (row) => row[field] === userId);
            }
            for (const [tableName, field] of Object.entries(ANONYMISED_FIELDS_BY_TABLE)) {
                for (const row of tables[tableName].filter((row) => row[field] === userId)) {
                    row[field] = null;
                }
            }
        },
    };
};

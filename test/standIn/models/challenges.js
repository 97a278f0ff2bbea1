import { randomUUID } from 'node:crypto';
import { groupBy, omit, orderBy, partition, remove, sortBy, sumBy } from 'es-toolkit';

const isWaterTargetMet = (drinks) =>
    sumBy(drinks, ({ ml }) => ml) >= sortBy(drinks, ['loggedAt']).at(-1).targetMl;

/** The member's total of `metric` from `startDate` to `endDate`, derived from their records. */
export const computeProgress = (tables, userId, { metric, startDate, endDate }) => {
    const listLogs = (type) =>
        tables.records
            .filter((row) => row.userId === userId && row.type === type && !row.deleted)
            .map(({ data }) => data)
            .filter(({ date }) => date >= startDate && date <= endDate);
    const sessions = listLogs('session');
    const sets = sessions.flatMap(({ exercises }) => exercises.flatMap((entry) => entry.sets));
    const drinksByDay = groupBy(listLogs('drink'), ({ date }) => date);
    return {
        sessions: sessions.length,
        sets: sets.filter(({ done }) => done).length,
        waterDays: Object.values(drinksByDay).filter(isWaterTargetMet).length,
    }[metric];
};

export const listParticipants = (tables, challenge) =>
    tables.users.filter(
        (user) =>
            user.clubId === challenge.clubId &&
            tables.challengeEntries.some(
                ({ challengeId, userId }) => challengeId === challenge.id && userId === user.id,
            ),
    );

export const createChallengeModel = (tables) => {
    const listRows = (clubId) => tables.challenges.filter((row) => row.clubId === clubId);
    const findRow = (clubId, challengeId) => listRows(clubId).find(({ id }) => id === challengeId);

    const toChallenge = (row, user, cutoffDay) => {
        const participants = listParticipants(tables, row);
        const joined = participants.some(({ id }) => id === user.id);
        return {
            ...omit(row, ['requestId']),
            joined,
            progress: joined ? computeProgress(tables, user.id, row) : 0,
            participantCount: row.endDate >= cutoffDay ? participants.length : null,
        };
    };

    const deleteEntry = async ({ userId, challengeId }) => {
        remove(
            tables.challengeEntries,
            (row) => row.userId === userId && row.challengeId === challengeId,
        );
    };

    return {
        listChallenges: async (user, { cutoffDay, maxPastCount }) => {
            const [openRows, pastRows] = partition(
                orderBy(listRows(user.clubId), ['endDate', 'id'], ['desc', 'asc']),
                ({ endDate }) => endDate >= cutoffDay,
            );
            return [...openRows, ...pastRows.slice(0, maxPastCount)].map((row) =>
                toChallenge(row, user, cutoffDay),
            );
        },

        findChallenge: async (user, challengeId, cutoffDay) => {
            const row = findRow(user.clubId, challengeId);
            return row ? toChallenge(row, user, cutoffDay) : null;
        },

        insertChallenge: async (clubId, fields) => {
            const [replacedRow] = remove(
                tables.challenges,
                (row) => row.clubId === clubId && row.requestId === fields.requestId,
            );
            const id = replacedRow?.id ?? randomUUID();
            tables.challenges.push({ ...fields, id, clubId });
            return id;
        },

        updateChallenge: async (clubId, challengeId, fields) => {
            const row = findRow(clubId, challengeId);
            return row ? Object.assign(row, fields).id : null;
        },

        deleteChallenge: async (clubId, challengeId) => {
            if (!findRow(clubId, challengeId)) {
                return false;
            }
            remove(tables.challenges, ({ id }) => id === challengeId);
            remove(tables.challengeEntries, (row) => row.challengeId === challengeId);
            return true;
        },

        insertEntry: async ({ userId, challengeId, now }) => {
            await deleteEntry({ userId, challengeId });
            tables.challengeEntries.push({ userId, challengeId, joinedAt: now });
        },

        deleteEntry,
    };
};

import { addDays } from '../../../common/rules/days.js';
import { computeProgress, listParticipants } from './challenges.js';

export const createLeaderboardModel = (tables) => {
    const listScores = (users, period) =>
        users
            .filter(({ leaderboardOptOut }) => !leaderboardOptOut)
            .map(({ id, displayName }) => ({
                userId: id,
                displayName,
                value: computeProgress(tables, id, period),
            }));

    return {
        listWeekScores: async (clubId, weekStart) =>
            listScores(
                tables.users.filter((user) => user.clubId === clubId),
                { metric: 'sessions', startDate: weekStart, endDate: addDays(weekStart, 6) },
            ),

        listChallengeScores: async (clubId, challengeId) => {
            const challenge = tables.challenges.find(
                (row) => row.clubId === clubId && row.id === challengeId,
            );
            return listScores(listParticipants(tables, challenge), challenge);
        },
    };
};

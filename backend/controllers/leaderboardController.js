import { leaderboardQuerySchema } from '../../common/rules/challengeSchemas.js';
import { parseInput } from '../errors.js';
import { loadChallenge } from './challengeController.js';

const nameCollator = new Intl.Collator('en');

/** Highest value first, then by name. Equal values share a rank, as in 1, 2, 2, 4. */
const rankScores = (scores) => {
    const sortedScores = scores.toSorted(
        (first, second) =>
            second.value - first.value ||
            nameCollator.compare(first.displayName, second.displayName),
    );
    let rank = 0;
    return sortedScores.map(({ userId, displayName, value }, index) => {
        if (value !== sortedScores[index - 1]?.value) {
            rank = index + 1;
        }
        return { userId, displayName, rank, value };
    });
};

export const createLeaderboardController = ({ models, clock }) => {
    const listScores = async (user, { weekStart, challengeId }) => {
        if (weekStart) {
            return models.leaderboard.listWeekScores(user.clubId, weekStart);
        }
        const challenge = await loadChallenge({ models, clock }, user, challengeId);
        return models.leaderboard.listChallengeScores(user.clubId, challenge.id);
    };

    return {
        getLeaderboard: async (request, response) => {
            const query = parseInput(leaderboardQuerySchema, request.query);
            response.json({ items: rankScores(await listScores(request.user, query)), next: null });
        },
    };
};

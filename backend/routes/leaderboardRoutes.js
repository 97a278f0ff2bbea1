import { createLeaderboardController } from '../controllers/leaderboardController.js';

export const registerLeaderboardRoutes = (router, context) => {
    const controller = createLeaderboardController(context);
    router.get('/leaderboard', context.guards.member, controller.getLeaderboard);
};

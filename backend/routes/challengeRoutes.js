import { createChallengeController } from '../controllers/challengeController.js';

export const registerChallengeRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const controller = createChallengeController(context);
    router.get('/challenges', member, controller.listChallenges);
    router.post('/challenges', admin, controller.createChallenge);
    router.put('/challenges/:id', admin, controller.editChallenge);
    router.delete('/challenges/:id', admin, controller.deleteChallenge);
    router.post('/challenges/:id/join', member, controller.joinChallenge);
    router.post('/challenges/:id/leave', member, controller.leaveChallenge);
};

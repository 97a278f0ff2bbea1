import { createClubController } from '../controllers/clubController.js';

export const registerClubRoutes = (router, context) => {
    const { signedIn } = context.guards;
    const controller = createClubController(context);
    router.post('/clubs', signedIn, controller.createClub);
    router.post('/clubs/join', signedIn, controller.joinClub);
};

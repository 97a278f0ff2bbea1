import { createSyncController } from '../controllers/syncController.js';

export const registerSyncRoutes = (router, context) => {
    router.post('/sync', context.guards.signedIn, createSyncController(context).syncRecords);
};

import { createExportController } from '../controllers/exportController.js';

export const registerExportRoutes = (router, context) => {
    const { signedIn } = context.guards;
    const controller = createExportController(context);

    router.get('/me/export', signedIn, controller.sendExport);
    router.get('/me/export/summary', signedIn, controller.showSummary);
};

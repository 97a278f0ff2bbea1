import { createReportController } from '../controllers/reportController.js';

export const registerReportRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const controller = createReportController(context);
    router.post('/reports', member, controller.createReport);
    router.get('/reports', admin, controller.listQueue);
    router.post('/reports/resolve', admin, controller.resolveReports);
};

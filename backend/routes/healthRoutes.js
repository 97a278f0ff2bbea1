import { createHealthController } from '../controllers/healthController.js';

export const registerHealthRoutes = (router, context) => {
    router.get('/health', createHealthController(context).checkHealth);
};

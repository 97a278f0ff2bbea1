import { lessonSchema, pickSchema } from '../../common/rules/learningSchemas.js';
import { createContentController } from '../controllers/contentController.js';
import { createQuizController } from '../controllers/quizController.js';

export const registerLearningRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const { lessons, picks } = context.models;

    const registerContentRoutes = (path, controllerOptions) => {
        const controller = createContentController(controllerOptions);
        router.get(path, member, controller.listItems);
        router.post(path, admin, controller.createItem);
        router.put(`${path}/:id`, admin, controller.replaceItem);
        router.delete(`${path}/:id`, admin, controller.deleteItem);
    };

    registerContentRoutes('/lessons', { model: lessons, schema: lessonSchema, noun: 'lesson' });
    registerContentRoutes('/picks', { model: picks, schema: pickSchema, noun: 'pick' });
    router.post('/lessons/:id/attempts', member, createQuizController(context).markAttempt);
};

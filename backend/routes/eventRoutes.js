import { createEventController } from '../controllers/eventController.js';

export const registerEventRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const controller = createEventController(context);
    router.get('/events', member, controller.listEvents);
    router.post('/events', admin, controller.createEvent);
    router.get('/events/:id', member, controller.getEvent);
    router.put('/events/:id', admin, controller.editEvent);
    router.delete('/events/:id', admin, controller.deleteEvent);
};

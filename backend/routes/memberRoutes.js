import { createMemberController } from '../controllers/memberController.js';

export const registerMemberRoutes = (router, context) => {
    const { member, admin } = context.guards;
    const controller = createMemberController(context);
    router.get('/members', member, controller.listMembers);
    router.patch('/members/:id', admin, controller.changeRole);
    router.delete('/members/:id', admin, controller.expelMember);
    router.post('/clubs/leave', member, controller.leaveClub);
    router.post('/clubs/invite-code', admin, controller.replaceInviteCode);
};

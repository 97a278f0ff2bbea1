import { createAccountController } from '../controllers/accountController.js';

export const registerAccountRoutes = (router, context) => {
    const { signedIn } = context.guards;
    const controller = createAccountController(context);
    router.get('/me', signedIn, controller.showAccount);
    router.patch('/me', signedIn, controller.patchAccount);
    router.delete('/me', signedIn, controller.deleteAccount);
    router.put('/me/targets', signedIn, controller.replaceTargets);
};

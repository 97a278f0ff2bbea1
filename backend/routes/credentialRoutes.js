import { createCredentialController } from '../controllers/credentialController.js';
import { createSignInMailController } from '../controllers/signInMailController.js';

export const registerCredentialRoutes = (router, context) => {
    const { signedIn } = context.guards;
    const mailController = createSignInMailController(context);
    const controller = createCredentialController(context);
    router.post('/auth/magic-link', mailController.sendSignInMail);
    router.get('/sign-in', mailController.showSignInPage);
    router.post('/auth/verify', controller.signInWithCode);
    router.post('/auth/password', controller.signInWithPassword);
    router.post('/auth/sign-out', signedIn, controller.signOut);
    router.put('/me/password', signedIn, controller.changePassword);
};

import { parseIdParameter } from '../middleware/idParameter.js';
import { registerAccountRoutes } from './accountRoutes.js';
import { registerChallengeRoutes } from './challengeRoutes.js';
import { registerClubRoutes } from './clubRoutes.js';
import { registerCredentialRoutes } from './credentialRoutes.js';
import { registerEventRoutes } from './eventRoutes.js';
import { registerExportRoutes } from './exportRoutes.js';
import { registerFeedRoutes } from './feedRoutes.js';
import { registerHealthRoutes } from './healthRoutes.js';
import { registerLeaderboardRoutes } from './leaderboardRoutes.js';
import { registerMemberRoutes } from './memberRoutes.js';
import { registerLearningRoutes } from './learningRoutes.js';
import { registerReportRoutes } from './reportRoutes.js';
import { registerSyncRoutes } from './syncRoutes.js';

/** `context` is `{ models, mailer, settings, clock, guards, rateLimits }`. */
export const registerRoutes = (router, context) => {
    router.param('id', parseIdParameter);
    registerAccountRoutes(router, context);
    registerChallengeRoutes(router, context);
    registerClubRoutes(router, context);
    registerCredentialRoutes(router, context);
    registerEventRoutes(router, context);
    registerExportRoutes(router, context);
    registerFeedRoutes(router, context);
    registerHealthRoutes(router, context);
    registerLeaderboardRoutes(router, context);
    registerLearningRoutes(router, context);
    registerMemberRoutes(router, context);
    registerReportRoutes(router, context);
    registerSyncRoutes(router, context);
};

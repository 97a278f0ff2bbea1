import express from 'express';
import helmet from 'helmet';
import { MAX_REQUEST_BYTES } from '../common/rules/syncSchemas.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createGuards } from './middleware/guards.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { registerRoutes } from './routes/index.js';
import { createRateLimits } from './security/rateLimits.js';
import { SIGN_IN_SCRIPT_SOURCE } from './views/signInPage.js';

const systemClock = { now: () => new Date() };

const setSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { scriptSrc: [SIGN_IN_SCRIPT_SOURCE] } },
});

const disableCaching = (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
};

/**
 * Builds the Express app without opening any connection. Jest loads this module as CommonJS, so
 * nothing that it imports may use `import.meta` or top-level await.
 */
export const createApp = ({ models, mailer, logger, settings, clock = systemClock }) => {
    const app = express();
    app.set('trust proxy', settings.trustProxy);
    app.disable('etag');
    app.use(createRequestLogger(logger), setSecurityHeaders, disableCaching);
    app.use(express.json({ limit: MAX_REQUEST_BYTES }));

    const guards = createGuards({ models, clock });
    const rateLimits = createRateLimits(models.rateLimits);
    registerRoutes(app, { models, mailer, settings, clock, guards, rateLimits });

    app.use(rejectUnknownRoute, createErrorHandler(logger));
    return app;
};

import { randomUUID } from 'node:crypto';
import express from 'express';
import {
    createErrorHandler,
    rejectUnknownRoute,
} from '../../../backend/middleware/errorHandler.js';
import { createGuards } from '../../../backend/middleware/guards.js';
import { registerRoutes } from '../../../backend/routes/index.js';
import { createRateLimits } from '../../../backend/security/rateLimits.js';
import { generateSecret, hashText } from '../../../backend/security/secrets.js';
import { createMemoryModels, createTables } from '../../standIn/models/index.js';

const clock = { now: () => new Date() };

const createResponseRecorder = (onEnd) => {
    const head = { status: 200, headers: {} };
    const updateHead = (fields) => {
        Object.assign(head, fields);
        return recorder;
    };
    const recorder = {
        status: (status) => updateHead({ status }),
        set: (headers) => updateHead({ headers: Object.fromEntries(new Headers(headers)) }),
        json: (body) => onEnd({ ...head, text: JSON.stringify(body) }),
        end: () => onEnd({ ...head, text: '' }),
    };
    return recorder;
};

/**
 * The stand-in's routes and tables without a socket, so that a fake clock controls all timing.
 * `pageSize` limits each pull.
 */
export const createInProcessServer = ({ pageSize } = {}) => {
    const tables = createTables();
    const models = createMemoryModels(tables);
    const { listChanges } = models.records;
    models.records.listChanges = (userId, limits) =>
        listChanges(userId, { ...limits, maxCount: pageSize ?? limits.maxCount });

    const router = express.Router();
    const guards = createGuards({ models, clock });
    const rateLimits = createRateLimits(models.rateLimits);
    registerRoutes(router, { models, settings: {}, clock, guards, rateLimits });
    router.use(rejectUnknownRoute, createErrorHandler(console));

    /** Resolves with `{ token, user }`, as signing in does. */
    const issueCredentials = async (user) => {
        const token = generateSecret();
        const tokenHash = hashText(token);
        await models.tokens.insertToken({ tokenHash, userId: user.id, now: clock.now() });
        return { token, user };
    };

    const createUser = async () => {
        const email = `${randomUUID()}@school.example`;
        return (await models.users.insertUser({ email, displayName: 'Sam', now: clock.now() }))
            .user;
    };

    return {
        tables,
        models,
        createUser,
        issueCredentials,
        listRecords: (user) => tables.records.filter(({ userId }) => userId === user.id),
        /** Resolves with `{ status, headers, text }`. */
        handleRequest: (request) =>
            new Promise((resolve, reject) => {
                router({ ...request }, createResponseRecorder(resolve), reject);
            }),
    };
};

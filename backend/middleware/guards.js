import { createForbiddenError, createSignedOutError } from '../errors.js';
import { getTokenCutoff } from '../security/expiry.js';
import { hashText } from '../security/secrets.js';

const BEARER_HEADER = /^Bearer ([0-9a-f]{64})$/i;

// Recording every use would add a write to each request.
const TOKEN_RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

const requireClub = (request, response, next) =>
    next(request.user.clubId ? undefined : createForbiddenError());

const requireAdminRole = (request, response, next) =>
    next(request.user.role === 'admin' ? undefined : createForbiddenError());

/**
 * Middleware for the three levels of access. Each sets `request.user`, `request.tokenHash` and
 * `request.epoch`. The user is read on every request, so a change of role applies at once.
 */
export const createGuards = ({ models, clock }) => {
    const requireToken = async (request, response, next) => {
        const now = clock.now();
        const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
        const tokenHash = token && hashText(token);
        const signIn = token && (await models.tokens.findSignIn(tokenHash, getTokenCutoff(now)));
        if (!signIn) {
            throw createSignedOutError(await models.epoch.getEpoch());
        }
        if (now - signIn.lastUsedAt > TOKEN_RENEWAL_INTERVAL_MS) {
            await models.tokens.renewToken(tokenHash, now);
        }
        request.user = signIn.user;
        request.tokenHash = tokenHash;
        request.epoch = signIn.epoch;
        next();
    };

    return {
        signedIn: [requireToken],
        member: [requireToken, requireClub],
        admin: [requireToken, requireClub, requireAdminRole],
    };
};

import { setTimeout } from 'node:timers';
import { HttpError, createForbiddenError, createSignedOutError } from '../../backend/errors.js';

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>School Wi-Fi</title><h1>Log in to continue</h1>';

const sendError = (response, { status, headers, message, fields }) =>
    response.status(status).set(headers).json({ error: message, fields });

/**
 * One fault is active at a time, until `clear()`. Each setter takes an optional last argument
 * `{ path, count }` that limits it to one path, or to the next `count` matching requests.
 */
export const createFaults = (tables) => {
    let activeFault = null;

    const setFault = ({ path, count = Infinity } = {}, intercept) => {
        activeFault = { path, remainingCount: count, intercept };
    };

    return {
        applyFault: (request, response, next) => {
            const isMatch =
                activeFault?.remainingCount > 0 &&
                (!activeFault.path || activeFault.path === request.path);
            if (isMatch) {
                activeFault.remainingCount -= 1;
                activeFault.intercept(response, next);
            } else {
                next();
            }
        },

        /** Handles the request at once and responds `delayMs` later. */
        delayResponses: (delayMs, scope) =>
            setFault(scope, (response, next) => {
                const endResponse = response.end.bind(response);
                response.end = (...parts) => setTimeout(endResponse, delayMs, ...parts).unref();
                next();
            }),

        /** Handles the request, then closes the connection without responding. */
        dropResponses: (scope) =>
            setFault(scope, (response, next) => {
                response.end = () => response.destroy();
                next();
            }),

        /** Sends the first few bytes of a streamed body, then closes the connection. */
        truncateResponses: (scope) =>
            setFault(scope, (response, next) => {
                const writeChunk = response.write.bind(response);
                response.write = (chunk) => {
                    writeChunk(chunk.slice(0, -1), () => response.destroy());
                    return false;
                };
                next();
            }),

        /** Neither handles the request nor responds, like a dead network. */
        holdRequests: (scope) => setFault(scope, () => {}),

        /** Closes the connection without handling the request, like a network that is down. */
        dropRequests: (scope) => setFault(scope, (response) => response.destroy()),

        /** Responds with 503. */
        failRequests: (scope) =>
            setFault(scope, (response) =>
                sendError(response, new HttpError(503, "The server isn't available right now.")),
            ),

        /** Responds with `status`, 401 or 403, as the guards would. */
        refuseRequests: (status, scope) =>
            setFault(scope, (response) =>
                sendError(
                    response,
                    status === 401 ? createSignedOutError(tables.epoch) : createForbiddenError(),
                ),
            ),

        /** Responds with 200 and a Wi-Fi log-in page. */
        respondWithHtml: (scope) =>
            setFault(scope, (response) => response.send(CAPTIVE_PORTAL_PAGE)),

        clear: () => {
            activeFault = null;
        },
    };
};

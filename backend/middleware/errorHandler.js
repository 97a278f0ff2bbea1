import { MAX_REQUEST_BYTES } from '../../common/rules/syncSchemas.js';
import { HttpError, createNotFoundError } from '../errors.js';

const BODY_PARSER_MESSAGES = {
    'entity.parse.failed': "The request's body isn't a valid JSON object.",
    'entity.too.large': `The request is too large. The limit is ${MAX_REQUEST_BYTES / 2 ** 20} MB.`,
    'charset.unsupported': "The request's body must be in UTF-8.",
    'encoding.unsupported': "The request's Content-Encoding isn't supported.",
};

const toHttpError = (error) => {
    if (error instanceof HttpError) {
        return error;
    }
    if (error.status >= 400 && error.status < 500) {
        const message = BODY_PARSER_MESSAGES[error.type] ?? "The request couldn't be decoded.";
        return new HttpError(error.status, message);
    }
    return new HttpError(500, 'Something went wrong on our side. Please try again.');
};

export const rejectUnknownRoute = () => {
    throw createNotFoundError();
};

// Express recognises an error handler by its four parameters.
export const createErrorHandler = (logger) => (error, request, response, _next) => {
    const { status, message, fields, headers } = toHttpError(error);
    if (status >= 500) {
        logger.error({ err: error, route: request.route?.path }, message);
    }
    if (response.headersSent) {
        response.destroy();
        return;
    }
    response.status(status).set(headers).json({ error: message, fields });
};

import { toFieldErrors } from '../common/rules/fieldSchemas.js';

/** An error whose `message` and `fields` are safe to show to the caller. */
export class HttpError extends Error {
    constructor(status, message, { fields = {}, headers = {}, cause } = {}) {
        super(message, { cause });
        this.status = status;
        this.fields = fields;
        this.headers = headers;
    }
}

export const createNotFoundError = (message = "We couldn't find that.") =>
    new HttpError(404, message);

export const createForbiddenError = () => new HttpError(403, 'forbidden');

export const createFieldError = (path, message, status = 400) =>
    new HttpError(status, message, { fields: { [path]: message } });

/** Carries the epoch, so a phone whose token a restore lost can queue its records first. */
export const createSignedOutError = (epoch) =>
    new HttpError(401, 'Please sign in again.', {
        headers: { 'Chalkbell-Epoch': epoch, 'WWW-Authenticate': 'Bearer' },
    });

/** Returns `input` parsed by `schema`, or throws a 400 that names each invalid field. */
export const parseInput = (schema, input) => {
    const result = schema.safeParse(input);
    if (!result.success) {
        const fields = toFieldErrors(result.error);
        throw new HttpError(400, result.error.issues[0].message, { fields });
    }
    return result.data;
};

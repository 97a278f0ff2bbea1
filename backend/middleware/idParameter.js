import { idSchema } from '../../common/rules/fieldSchemas.js';
import { createNotFoundError } from '../errors.js';

/** Answers 404 for an `:id` that isn't a UUID, and lower-cases one that is. */
export const parseIdParameter = (request, response, next, value) => {
    const result = idSchema.safeParse(value);
    if (!result.success) {
        throw createNotFoundError();
    }
    request.params.id = result.data;
    next();
};

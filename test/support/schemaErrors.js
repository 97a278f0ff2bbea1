import { toFieldErrors } from '../../common/rules/fieldSchemas.js';

/** The dotted paths at which `schema` refuses `input`: none if it is valid. */
export const getErrorPaths = (schema, input) => {
    const { error } = schema.safeParse(input);
    return error ? Object.keys(toFieldErrors(error)) : [];
};

import pino from 'pino';

/** Omits `message` and `detail`: PostgreSQL and SMTP servers quote values and addresses there. */
const serializeError = (error) => ({
    type: error.constructor.name,
    code: error.code,
    syscall: error.syscall,
    constraint: error.constraint,
    smtpStatus: error.responseCode,
    stack: error.stack?.match(/(?<=^ {4}at ).+$/gm),
    cause: error.cause && serializeError(error.cause),
});

/** Writes JSON lines to `destination`, by default standard output. */
export const createLogger = (destination) =>
    pino({ serializers: { err: serializeError } }, destination);

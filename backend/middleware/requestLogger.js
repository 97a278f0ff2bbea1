import pinoHttp from 'pino-http';

// The route's pattern stands for the URL, which can hold a sign-in code and an email address.
const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: responseTime,
});

/** Logs one line per request, with no header, query, body or IP address. */
export const createRequestLogger = (logger) =>
    pinoHttp({
        logger,
        wrapSerializers: false,
        serializers: { req: () => undefined },
        customSuccessObject: describeRequest,
        customErrorObject: (request, response, error, entry) =>
            describeRequest(request, response, entry),
    });

/** A failed API call. `message` is fit to show; `status` is null when the server was not reached. */
export class ApiError extends Error {
    constructor({ message, status = null, fields = {} }) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.fields = fields;
        this.isOffline = status === null || status === 503;
    }
}

import axios from 'axios';
import { isPlainObject } from 'es-toolkit';
import { ApiError } from './ApiError.js';

export const REQUEST_TIMEOUT_MS = 15_000;

export const OFFLINE_MESSAGE = "Can't reach Chalkbell. Check your connection and try again.";

// A captive portal or a proxy can answer with any status. Only the API sends `{ error }` as JSON.
const toApiError = (response) =>
    typeof response?.data?.error === 'string'
        ? new ApiError({
              message: response.data.error,
              status: response.status,
              fields: response.data.fields,
          })
        : new ApiError({ message: OFFLINE_MESSAGE });

export const setClientToken = (client, token) => {
    client.defaults.headers.common.Authorization = `Bearer ${token}`;
};

export const wasSentWithCurrentToken = (client, response) =>
    response.config.headers.Authorization === client.defaults.headers.common.Authorization;

/**
 * An axios instance whose calls resolve with the response body and reject with an ApiError.
 * `onSuccess()` and `onFailure(error, response)` observe every call that was not cancelled.
 */
export const createApiClient = ({ apiUrl, token, onSuccess, onFailure }) => {
    const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
    if (token) {
        setClientToken(client, token);
    }

    const rejectResponse = (response) => {
        const error = toApiError(response);
        onFailure?.(error, response);
        return Promise.reject(error);
    };

    client.interceptors.response.use(
        (response) => {
            if (response.status !== 204 && !isPlainObject(response.data)) {
                return rejectResponse(response);
            }
            onSuccess?.();
            return response.data;
        },
        (error) => (axios.isCancel(error) ? Promise.reject(error) : rejectResponse(error.response)),
    );
    return client;
};

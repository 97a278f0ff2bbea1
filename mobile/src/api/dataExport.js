import { debounce } from 'es-toolkit';
import { ApiError } from './ApiError.js';
import { OFFLINE_MESSAGE, REQUEST_TIMEOUT_MS } from './client.js';

export const fetchExportSummary = (client, signal) => client.get('/me/export/summary', { signal });

/** A large download can outlast the usual timeout, so here it restarts whenever data arrives. */
export const fetchExport = async (client, { signal, onBytesReceived }) => {
    const request = new AbortController();
    const abortRequest = () => request.abort();
    const restartTimeout = debounce(abortRequest, REQUEST_TIMEOUT_MS, { signal: request.signal });

    // axios throttles progress events, so the last one can follow the response.
    const handleProgress = ({ loaded }) => {
        if (!request.signal.aborted) {
            restartTimeout();
            onBytesReceived(loaded);
        }
    };

    signal.addEventListener('abort', abortRequest);
    restartTimeout();
    try {
        return await client.get('/me/export', {
            timeout: 0,
            signal: request.signal,
            onDownloadProgress: handleProgress,
        });
    } catch (error) {
        const hasTimedOut = request.signal.aborted && !signal.aborted;
        throw hasTimedOut ? new ApiError({ message: OFFLINE_MESSAGE }) : error;
    } finally {
        abortRequest();
    }
};

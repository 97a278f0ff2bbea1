import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { fetchExportSummary } from '../api/dataExport.js';
import { useApiClient, useMemberRuntime } from '../context/RuntimeContext.js';
import { useServices } from '../context/ServicesContext.js';
import { exportFile } from '../dataExport/exportFile.js';

const IDLE_STATE = { stage: 'idle' };

/** The counts and the newest rows of the member's club and lesson records. Refetches on focus. */
export const useExportSummaryQuery = () => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: ['exportSummary'],
        enabled: useIsFocused(),
        queryFn: async ({ signal }) => ({
            ...(await fetchExportSummary(apiClient, signal)),
            fetchedAt: Date.now(),
        }),
    });
};

/**
 * Runs one `exportFile` at a time, and cancels it on unmount. `state.stage` is 'idle', 'download',
 * 'write', 'done' (with the result's fields) or 'failed' (with `message`).
 */
export const useFileExport = (summary) => {
    const member = useMemberRuntime();
    const { fileSharer } = useServices();
    const [state, setState] = useState(IDLE_STATE);
    const activeRunRef = useRef(null);

    useEffect(() => () => activeRunRef.current?.abort(), []);

    const startExport = async (tableName) => {
        if (activeRunRef.current) {
            return;
        }
        activeRunRef.current = new AbortController();
        const { signal } = activeRunRef.current;
        try {
            const result = await exportFile({
                member,
                fileSharer,
                summary,
                tableName,
                signal,
                onProgress: setState,
            });
            setState({ stage: result.isShared ? 'done' : 'idle', ...result });
        } catch (error) {
            setState(signal.aborted ? IDLE_STATE : { stage: 'failed', message: error.message });
        } finally {
            activeRunRef.current = null;
        }
    };

    return {
        state,
        isRunning: state.stage === 'download' || state.stage === 'write',
        startExport,
        cancelExport: () => activeRunRef.current?.abort(),
    };
};

import { useQuery } from '@tanstack/react-query';
import { createReport, fetchReportQueue, resolveReports } from '../api/reports.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { useFeedCache, useFeedMutation, useFeedQueryKey } from './feedCache.js';
import { usePollingOptions } from './usePollingOptions.js';

/** Returns `sendReport(report)`. */
export const useSendReport = () => {
    const apiClient = useApiClient();
    const { storeItem } = useFeedCache();
    return async (report) => {
        await createReport(apiClient, report);
        storeItem({ id: report.targetId, myReportState: 'open' });
    };
};

export const useReportQueueQuery = () => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useFeedQueryKey('reports'),
        queryFn: async ({ signal }) => (await fetchReportQueue(apiClient, signal)).items,
        // Hidden text and reporters' notes must not stay on the phone of a demoted admin.
        persister: undefined,
        ...usePollingOptions(),
    });
};

/** The number of queued items that this admin may resolve. */
export const useResolvableItemCount = () =>
    useReportQueueQuery().data?.filter(({ canResolve }) => canResolve).length ?? 0;

export const useReportResolution = () => useFeedMutation(resolveReports, 'Decision saved');

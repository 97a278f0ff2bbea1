import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/**
 * `permission` is 'granted', 'denied' or 'undetermined', and undefined until it has been read.
 * It is read again whenever the app returns, as it does from Settings.
 */
export const useNotificationPermission = () => {
    const { notifier } = useServices();
    const queryClient = useQueryClient();
    const { data: permission } = useQuery({
        queryKey: PERMISSION_QUERY_KEY,
        queryFn: () => notifier.getPermission(),
        persister: undefined,
    });
    const requestPermission = async () => {
        const answer = await notifier.requestPermission();
        queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
        return answer;
    };
    return { permission, requestPermission };
};

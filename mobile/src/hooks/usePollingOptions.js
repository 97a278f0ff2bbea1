import { useIsFocused } from '@react-navigation/native';

const DEFAULT_INTERVAL_MS = 15_000;

/** Query options that refetch when the screen comes into view, then every `intervalMs` while it is. */
export const usePollingOptions = (intervalMs = DEFAULT_INTERVAL_MS) => ({
    enabled: useIsFocused(),
    refetchInterval: intervalMs,
});

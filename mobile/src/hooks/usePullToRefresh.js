import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../theme/index.js';

/**
 * Returns the `refreshControl` of a Screen or an ItemList. A pull calls `refresh()` and spins until
 * its promise settles. A background refetch shows no spinner.
 */
export const usePullToRefresh = (refresh) => {
    const palette = usePalette();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const startRefresh = () => {
        setIsRefreshing(true);
        return refresh().finally(() => setIsRefreshing(false));
    };
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={palette.brand}
            colors={[palette.brand]}
            progressBackgroundColor={palette.card}
        />
    );
};

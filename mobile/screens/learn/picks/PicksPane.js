import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import { useFocusRefetchOptions, usePublishedPicks } from '../../../src/hooks/learning.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import PickCard from './PickCard.js';

const renderPick = ({ item }) => <PickCard pick={item} />;

const PicksPane = ({ emptyAction }) => {
    const query = usePublishedPicks(useFocusRefetchOptions());
    const refreshControl = usePullToRefresh(query.refetch);
    return (
        <QueryBoundary query={query} loadingLabel="Loading club picks…">
            {(picks) => (
                <ItemList
                    data={picks}
                    renderItem={renderPick}
                    refreshControl={refreshControl}
                    ListEmptyComponent={
                        <EmptyState
                            icon="flask-outline"
                            title="No club picks yet"
                            message="Short summaries of real research appear here when a club admin publishes them."
                            action={emptyAction}
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
};

export default PicksPane;

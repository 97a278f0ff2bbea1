import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';

/** Renders `children(data)` once `query` has data, cached or fresh; before that, its state. */
const QueryBoundary = ({ query, loadingLabel, children }) => {
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (query.error) {
        return (
            <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
        );
    }
    return <LoadingState label={loadingLabel} />;
};

export default QueryBoundary;

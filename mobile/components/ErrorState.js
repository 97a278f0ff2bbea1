import EmptyState from './EmptyState.js';

/** A failed read, with a retry. `error` is an ApiError. */
const ErrorState = ({ error, onRetry, isRetrying }) => (
    <EmptyState
        icon={error.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={error.isOffline ? 'warning' : 'danger'}
        title={error.isOffline ? 'No connection' : "That didn't load"}
        message={error.message}
        action={{ label: 'Try again', onPress: () => onRetry(), isLoading: isRetrying }}
    />
);

export default ErrorState;

import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import QueryBoundary from '../shared/QueryBoundary.js';

/** Replaces a reader whose item isn't in `query`: still loading, or withdrawn while it was open. */
const MissingContentScreen = ({ title, query }) => {
    const navigation = useNavigation();
    return (
        <Screen title={title}>
            <QueryBoundary query={query}>
                {() => (
                    <EmptyState
                        icon="eye-off-outline"
                        title="No longer available"
                        message="A club admin may have taken it down."
                        action={{ label: 'Back to Learn', onPress: () => navigation.popToTop() }}
                    />
                )}
            </QueryBoundary>
        </Screen>
    );
};

export default MissingContentScreen;

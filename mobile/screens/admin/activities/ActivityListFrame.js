import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Screen from '../../../components/Screen.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import QueryBoundary from '../../shared/QueryBoundary.js';

/** An admin's list of events or challenges. `children(items)` must scroll itself. */
const ActivityListFrame = ({
    title,
    query,
    emptyState,
    createLabel,
    editorRouteName,
    children,
}) => {
    const navigation = useNavigation();
    return (
        <Screen
            title={title}
            isScrollable={false}
            banner={<OfflineBanner />}
            footer={
                <Button
                    label={createLabel}
                    icon="add"
                    onPress={() => navigation.navigate(editorRouteName)}
                />
            }
        >
            <QueryBoundary query={query}>
                {(items) => (items.length > 0 ? children(items) : <EmptyState {...emptyState} />)}
            </QueryBoundary>
        </Screen>
    );
};

export default ActivityListFrame;

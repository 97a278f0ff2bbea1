import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { useReportQueueQuery } from '../../../src/hooks/reports.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import QueueItemCard from './QueueItemCard.js';

const getTargetId = (item) => item.targetId;

const renderQueueItem = ({ item }) => <QueueItemCard item={item} />;

const ReportQueueScreen = () => {
    const queueQuery = useReportQueueQuery();
    const refreshControl = usePullToRefresh(queueQuery.refetch);
    return (
        <Screen
            title="Report queue"
            isScrollable={false}
            banner={<OfflineBanner message="Deciding on reports needs a connection." />}
        >
            <QueryBoundary query={queueQuery}>
                {(items) => (
                    <ItemList
                        data={items}
                        keyExtractor={getTargetId}
                        renderItem={renderQueueItem}
                        refreshControl={refreshControl}
                        ListHeaderComponentStyle={styles.header}
                        ListHeaderComponent={
                            items.length > 0 && (
                                <Notice
                                    icon="heart"
                                    title="You don't have to handle this alone"
                                    message="If it looks like bullying, or someone could get hurt, take a screenshot and show a teacher."
                                />
                            )
                        }
                        ListEmptyComponent={
                            <EmptyState
                                icon="shield-checkmark-outline"
                                tone="success"
                                title="Nothing to review"
                                message="Anything that members report will wait here for you to decide."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </Screen>
    );
};

const styles = StyleSheet.create({ header: { marginBottom: ROW_GAP } });

export default ReportQueueScreen;

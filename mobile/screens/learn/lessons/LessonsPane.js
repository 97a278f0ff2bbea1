import { groupLessonsByTopic } from '../../../../common/rules/lessons.js';
import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import { useFocusRefetchOptions, usePublishedLessons } from '../../../src/hooks/learning.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import OverallProgressCard from './OverallProgressCard.js';
import TopicCard from './TopicCard.js';

const getTopic = ({ topic }) => topic;

const renderTopic = ({ item }) => <TopicCard {...item} />;

const LessonsPane = ({ emptyAction }) => {
    const query = usePublishedLessons(useFocusRefetchOptions());
    const refreshControl = usePullToRefresh(query.refetch);
    return (
        <QueryBoundary query={query} loadingLabel="Loading lessons…">
            {(lessons) => (
                <ItemList
                    data={groupLessonsByTopic(lessons)}
                    keyExtractor={getTopic}
                    renderItem={renderTopic}
                    refreshControl={refreshControl}
                    ListHeaderComponent={
                        lessons.length > 0 ? <OverallProgressCard lessons={lessons} /> : null
                    }
                    ListEmptyComponent={
                        <EmptyState
                            icon="school-outline"
                            title="No lessons yet"
                            message="They appear here when a club admin publishes them."
                            action={emptyAction}
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
};

export default LessonsPane;

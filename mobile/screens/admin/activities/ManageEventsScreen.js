import ItemList from '../../../components/ItemList.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useAllUpcomingEventsQuery } from '../../../src/hooks/events.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { useToday } from '../../../src/hooks/useToday.js';
import EventRow from '../../club/calendar/EventRow.js';
import ActivityListFrame from './ActivityListFrame.js';

const EMPTY_STATE = {
    icon: 'calendar-outline',
    title: 'No events coming up',
    message: 'Add a club session or event. It can repeat every week.',
};

const ManageEventsScreen = ({ navigation }) => {
    const today = useToday();
    const query = useAllUpcomingEventsQuery();
    const refreshControl = usePullToRefresh(query.refetch);
    const renderEvent = ({ item }) => (
        <EventRow
            event={item}
            today={today}
            onPress={() => navigation.navigate(ROUTES.eventEditor, { eventId: item.id })}
        />
    );
    return (
        <ActivityListFrame
            title="Events"
            query={query}
            emptyState={EMPTY_STATE}
            createLabel="New event"
            editorRouteName={ROUTES.eventEditor}
        >
            {(events) => (
                <ItemList data={events} renderItem={renderEvent} refreshControl={refreshControl} />
            )}
        </ActivityListFrame>
    );
};

export default ManageEventsScreen;

import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useAllUpcomingEventsQuery } from '../../../src/hooks/events.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { useToday } from '../../../src/hooks/useToday.js';
import EventRow from '../../club/calendar/EventRow.js';
import AdminListFrame from '../AdminListFrame.js';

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
        <AdminListFrame
            title="Events"
            noun="event"
            query={query}
            onCreate={() => navigation.navigate(ROUTES.eventEditor)}
        >
            {(events) => (
                <ItemList
                    data={events}
                    renderItem={renderEvent}
                    refreshControl={refreshControl}
                    ListEmptyComponent={
                        <EmptyState
                            icon="calendar-outline"
                            title="No events coming up"
                            message="Add a club session or event. It can repeat every week."
                        />
                    }
                />
            )}
        </AdminListFrame>
    );
};

export default ManageEventsScreen;

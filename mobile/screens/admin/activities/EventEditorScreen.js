import Screen from '../../../components/Screen.js';
import { useEditableEventQuery } from '../../../src/hooks/events.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import EventEditor from './EventEditor.js';

/** Edits the route's `eventId` param or, without one, creates an event on its `day` param. */
const EventEditorScreen = ({ route }) => {
    const { eventId, day } = route.params ?? {};
    const query = useEditableEventQuery(eventId);
    if (eventId && !query.data) {
        return (
            <Screen title="Edit event">
                <QueryBoundary query={query} />
            </Screen>
        );
    }
    return <EventEditor event={query.data} initialDay={day} />;
};

export default EventEditorScreen;

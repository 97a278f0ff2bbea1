import { StyleSheet, View } from 'react-native';
import { toDay } from '../../../../common/rules/days.js';
import { listUpcomingEvents } from '../../../../common/rules/events.js';
import { useUpcomingEventsQuery } from '../../../src/hooks/events.js';
import { useNow } from '../../../src/hooks/useNow.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import EventCard from './EventCard.js';

const REDRAW_INTERVAL_MS = 60_000;

/** The club's next event, if it has one. */
const NextEventCard = () => {
    const { data: events = [] } = useUpcomingEventsQuery();
    const now = useNow(REDRAW_INTERVAL_MS);
    const [event] = listUpcomingEvents(events, now);
    return event ? (
        <View style={styles.card}>
            <EventCard key={event.id} event={event} today={toDay(now)} prefix="Next up" />
        </View>
    ) : null;
};

const styles = StyleSheet.create({ card: { marginBottom: ROW_GAP } });

export default NextEventCard;

import { toDay } from '../../../../common/rules/days.js';
import { listUpcomingEvents } from '../../../../common/rules/events.js';
import Section from '../../../components/Section.js';
import { useNow } from '../../../src/hooks/useNow.js';
import EventCard from './EventCard.js';

const MAX_EVENT_COUNT = 6;
const REDRAW_INTERVAL_MS = 60_000;

/** The next few of `events`, apart from those on `excludedDay`, which are already in view. */
const UpcomingEvents = ({ events, excludedDay, today }) => {
    const nextEvents = listUpcomingEvents(events, useNow(REDRAW_INTERVAL_MS))
        .filter(({ startsAt }) => toDay(startsAt) !== excludedDay)
        .slice(0, MAX_EVENT_COUNT);
    return (
        nextEvents.length > 0 && (
            <Section title="Coming up">
                {nextEvents.map((event) => (
                    <EventCard key={event.id} event={event} today={today} />
                ))}
            </Section>
        )
    );
};

export default UpcomingEvents;

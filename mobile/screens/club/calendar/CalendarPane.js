import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getMonthStart, toDay } from '../../../../common/rules/days.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import MonthCalendar from '../../../components/MonthCalendar.js';
import Section from '../../../components/Section.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useMonthEventsQuery, useUpcomingEventsQuery } from '../../../src/hooks/events.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectIsAdmin } from '../../../src/store/account.js';
import { formatLongDay, getRelativeDayName } from '../../../src/utils/dateFormat.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import ScrollingPane from '../ScrollingPane.js';
import EventCard from './EventCard.js';
import EventReminderToggle from './EventReminderToggle.js';
import UpcomingEvents from './UpcomingEvents.js';

const CalendarPane = () => {
    const navigation = useNavigation();
    const isAdmin = useSelector(selectIsAdmin);
    const today = useToday();
    // null follows today, across midnight too.
    const [chosenDay, setChosenDay] = useState(null);
    const selectedDay = chosenDay ?? today;
    const monthStart = getMonthStart(selectedDay);
    const monthQuery = useMonthEventsQuery(monthStart);
    const upcomingQuery = useUpcomingEventsQuery();

    // The upcoming events cover for a month that is loading, or was never stored on this phone.
    const knownEvents = monthQuery.data ?? upcomingQuery.data ?? [];
    const eventsByDay = groupBy(knownEvents, ({ startsAt }) => toDay(startsAt));
    const dayEvents = eventsByDay[selectedDay];
    const createAction = {
        label: 'New event',
        onPress: () => navigation.navigate(ROUTES.eventEditor, { day: selectedDay }),
    };

    const renderCalendar = (upcomingEvents) => (
        <>
            <Card style={styles.calendar}>
                <MonthCalendar
                    monthStart={monthStart}
                    onMonthChange={(day) => setChosenDay(day === getMonthStart(today) ? null : day)}
                    today={today}
                    selectedDay={selectedDay}
                    onSelectDay={setChosenDay}
                    getMarkLabel={(day) =>
                        eventsByDay[day] && formatCount(eventsByDay[day].length, 'event')
                    }
                    markTone="brand"
                />
            </Card>
            <Section
                title={getRelativeDayName(selectedDay, today) ?? formatLongDay(selectedDay, today)}
                action={isAdmin && createAction}
            >
                {dayEvents ? (
                    dayEvents.map((event) => (
                        <EventCard key={event.id} event={event} today={today} />
                    ))
                ) : (
                    <QueryBoundary query={monthQuery}>
                        {() => <AppText tone="soft">Nothing is planned for this day.</AppText>}
                    </QueryBoundary>
                )}
            </Section>
            <UpcomingEvents events={upcomingEvents} excludedDay={selectedDay} today={today} />
            <EventReminderToggle />
        </>
    );

    return (
        <ScrollingPane
            onRefresh={() => Promise.all([monthQuery.refetch(), upcomingQuery.refetch()])}
        >
            <QueryBoundary query={upcomingQuery}>{renderCalendar}</QueryBoundary>
        </ScrollingPane>
    );
};

const styles = StyleSheet.create({ calendar: { padding: 8 } });

export default CalendarPane;

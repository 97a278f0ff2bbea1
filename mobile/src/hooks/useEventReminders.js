import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { listEventReminders } from '../../../common/rules/events.js';
import { useServices } from '../context/ServicesContext.js';
import { selectClub } from '../store/account.js';
import { selectIsChannelOn } from '../store/notificationSettings.js';
import { formatTimeAndPlace } from '../utils/eventFormat.js';
import { useUpcomingEventsQuery } from './events.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useToday } from './useToday.js';

const CHANNEL = 'event';
const ID_PREFIX = 'event-';
const REFRESH_INTERVAL_MS = 5 * 60_000;
const NO_EVENTS = [];

const toNotification = ({ event, fireAt }) => ({
    id: ID_PREFIX + event.id,
    channel: CHANNEL,
    title: event.title,
    body: `Starts at ${formatTimeAndPlace(event)}`,
    fireAt,
});

/** Keeps the scheduled reminders equal to the club's next events, or to none when turned off. */
export const useEventReminders = () => {
    const { notifier } = useServices();
    const { permission } = useNotificationPermission();
    const today = useToday();
    const isOn = useSelector(
        (state) => selectIsChannelOn(state, CHANNEL) && Boolean(selectClub(state)),
    );
    const query = useUpcomingEventsQuery({ enabled: isOn, refetchInterval: REFRESH_INTERVAL_MS });
    const events = isOn ? query.data : NO_EVENTS;

    // `today` is a dependency so that reminders that have fired are replaced, offline too.
    useEffect(() => {
        if (events && permission) {
            notifier.cancel(ID_PREFIX).catch(noop);
            const reminders =
                permission === 'granted' ? listEventReminders(events, Date.now()) : [];
            reminders.forEach((reminder) =>
                notifier.schedule(toNotification(reminder)).catch(noop),
            );
        }
    }, [notifier, events, permission, today]);
};

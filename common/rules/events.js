import { range } from 'es-toolkit';
import { DAYS_PER_WEEK, addDays, combineDayAndTime, countDaysBetween, toDay } from './days.js';
import { countWeeklyRepeats } from './eventSchemas.js';

const REMINDER_LEAD_MS = 60 * 60 * 1000;
// iOS keeps 64 pending notifications per app, shared with the rest timer and water reminders.
const MAX_REMINDER_COUNT = 15;

const toStartTime = (day, time) => combineDayAndTime(day, time).toISOString();

/** The body of POST /events. Repeats keep the local time of day across a clock change. */
export const buildNewEvent = ({ title, location, notes, day, time, isRepeating, repeatUntil }) => {
    const repeatCount = isRepeating ? countWeeklyRepeats(day, repeatUntil) : 0;
    const [startsAt, ...repeatsAt] = range(repeatCount + 1).map((weekIndex) =>
        toStartTime(addDays(day, weekIndex * DAYS_PER_WEEK), time),
    );
    return { title, location, notes, startsAt, repeatsAt };
};

/** The body of PUT /events/:id. Later events move by as many days as `event`, to the same time. */
export const buildEventEdit = (
    event,
    { title, location, notes, day, time, includesLaterEvents },
) => {
    const dayOffset = countDaysBetween(toDay(event.startsAt), day);
    const laterEvents = (includesLaterEvents ? event.laterEvents : []).map(({ id, startsAt }) => ({
        id,
        startsAt: toStartTime(addDays(toDay(startsAt), dayOffset), time),
    }));
    return { title, location, notes, startsAt: toStartTime(day, time), laterEvents };
};

export const listUpcomingEvents = (events, now) =>
    events.filter(({ startsAt }) => Date.parse(startsAt) > now);

/** `{ event, fireAt }` for the next reminders of `events`, which are sorted by start. */
export const listEventReminders = (events, now) =>
    listUpcomingEvents(events, now + REMINDER_LEAD_MS)
        .slice(0, MAX_REMINDER_COUNT)
        .map((event) => ({ event, fireAt: Date.parse(event.startsAt) - REMINDER_LEAD_MS }));

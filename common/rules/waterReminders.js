import { uniq } from 'es-toolkit';
import moment from 'moment';
import { DAYS_PER_WEEK, listDays, toDay } from './days.js';

// A reminder time is a local 'HH:mm'. The defaults fall before school, after it and at dinner.
export const DEFAULT_REMINDER_TIMES = ['08:00', '16:00', '18:30'];

// iOS keeps 64 pending notifications per app. 6 times on 7 days leave 22 for rest and events.
export const MAX_REMINDER_TIME_COUNT = 6;

export const normalizeReminderTimes = (times) => uniq(times).sort();

export const toReminderDate = (day, time) => moment(`${day}T${time}`).toDate();

/** The `{ day, time, fireAt }` of each reminder that is due from `now` until six days after today. */
export const planWaterReminders = ({ times, now, isTargetMetToday }) =>
    listDays(toDay(now), DAYS_PER_WEEK)
        .slice(isTargetMetToday ? 1 : 0)
        .flatMap((day) =>
            times.map((time) => ({ day, time, fireAt: toReminderDate(day, time).getTime() })),
        )
        .filter(({ fireAt }) => fireAt > now);

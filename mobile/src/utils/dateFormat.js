import moment from 'moment';
import { DAYS_PER_WEEK, countDaysBetween, toDay } from '../../../common/rules/days.js';

const NAMES_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatWithYearIfNeeded = (day, today, pattern) =>
    moment(day).format(moment(day).isSame(today, 'year') ? pattern : `${pattern} YYYY`);

/** "Yesterday", "Today" or "Tomorrow"; undefined for any other day. */
export const getRelativeDayName = (day, today) => NAMES_BY_DAY_OFFSET[countDaysBetween(today, day)];

/** "Yesterday", "Mon 4 Jan" or "Thu 31 Dec 2026". */
export const formatShortDay = (day, today) =>
    getRelativeDayName(day, today) ?? formatWithYearIfNeeded(day, today, 'ddd D MMM');

/** "Thursday 7 January". */
export const formatLongDay = (day, today) => formatWithYearIfNeeded(day, today, 'dddd D MMMM');

/** "January 2027". */
export const formatMonth = (day) => moment(day).format('MMMM YYYY');

/** "15:45", in local time. */
export const formatClockTime = (instant) => moment(instant).format('HH:mm');

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "Monday" or "Mon 4 Jan". */
export const formatRelativeTime = (instant, now) => {
    const minuteCount = moment(now).diff(instant, 'minutes');
    const dayCount = countDaysBetween(toDay(instant), toDay(now));
    if (minuteCount < 1) {
        return 'Just now';
    }
    if (minuteCount < 60) {
        return `${minuteCount} min ago`;
    }
    if (dayCount === 0) {
        return `${Math.floor(minuteCount / 60)} h ago`;
    }
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
        ? moment(instant).format('dddd')
        : formatShortDay(toDay(instant), toDay(now));
};

import moment from 'moment';
import { combineDayAndTime, countDaysBetween, toDay } from '../days.js';

// Each function returns a session's `{ date, startedAt, endedAt }`. Only a change of day moves
// `date`, so editing a session from another time zone leaves it on the day that it was logged.

const DEFAULT_START_HOUR = 16;
const DEFAULT_DURATION_MINUTES = 45;

/** After school on `date`, or ending at `nowMs` if that is earlier. */
export const createPastSessionTimes = (date, nowMs) => {
    const latestStart = moment(nowMs).subtract(DEFAULT_DURATION_MINUTES, 'minutes');
    const start = moment.max(
        moment(date),
        moment.min(moment(date).hour(DEFAULT_START_HOUR), latestStart),
    );
    const end = moment.min(moment(start).add(DEFAULT_DURATION_MINUTES, 'minutes'), moment(nowMs));
    return { date, startedAt: start.toISOString(), endedAt: end.toISOString() };
};

const moveStart = ({ startedAt, endedAt }, date, start) => ({
    date,
    startedAt: start.toISOString(),
    endedAt: moment(start).add(moment(endedAt).diff(startedAt)).toISOString(),
});

export const changeSessionDay = (times, date) =>
    moveStart(times, date, moment(times.startedAt).add(countDaysBetween(times.date, date), 'days'));

/** Keeps the duration. */
export const changeStartTime = (times, time) =>
    moveStart(times, times.date, combineDayAndTime(toDay(times.startedAt), time));

/** A time of day before the start means that the session ran past midnight. */
export const changeEndTime = ({ date, startedAt }, time) => {
    const end = moment(combineDayAndTime(toDay(startedAt), time));
    if (end.isBefore(startedAt, 'minute')) {
        end.add(1, 'day');
    }
    return { date, startedAt, endedAt: end.toISOString() };
};

import moment from 'moment';

// A day is a 'YYYY-MM-DD' string. Arithmetic runs in UTC, where no day has 23 or 25 hours.
const DAY_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;
export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** The local calendar day of a Date, an ISO timestamp or epoch milliseconds. */
export const toDay = (instant) => moment(instant).format(DAY_FORMAT);

/** Local noon of `day`, as a Date. Noon exists on every day; midnight does not. */
export const toLocalNoon = (day) => moment(day).hour(12).toDate();

// Without moment, whose parsing would dominate a streak of several years.
export const addDays = (day, dayCount) =>
    new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, DAY_FORMAT.length);

export const countDaysBetween = (startDay, endDay) =>
    moment.utc(endDay).diff(moment.utc(startDay), 'days');

export const listDays = (startDay, dayCount) =>
    Array.from({ length: dayCount }, (_, offset) => addDays(startDay, offset));

/** The Monday of the week that contains `day`, in every locale. */
export const getWeekStart = (day) => moment.utc(day).startOf('isoWeek').format(DAY_FORMAT);

/** `today` and the six days before it, oldest first. */
export const listTrendDays = (today) => listDays(addDays(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);

export const getMonthStart = (day) => moment.utc(day).startOf('month').format(DAY_FORMAT);

export const addMonths = (day, monthCount) =>
    moment.utc(day).add(monthCount, 'months').format(DAY_FORMAT);

export const listMonthDays = (day) => listDays(getMonthStart(day), moment.utc(day).daysInMonth());

/** The Date on `day` with the same local time of day as `instant`. */
export const combineDayAndTime = (day, instant) =>
    moment(`${day}T${moment(instant).format('HH:mm:ss.SSS')}`).toDate();

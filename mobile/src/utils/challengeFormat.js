import moment from 'moment';
import { countRemainingDays, getChallengeStatus } from '../../../common/rules/challenges.js';
import { countDaysBetween } from '../../../common/rules/days.js';
import { formatWithYearIfNeeded } from './dateFormat.js';
import { formatCount } from './numberFormat.js';

/** How each challenge metric appears on every screen. */
export const METRIC_DISPLAYS = {
    sessions: {
        label: 'Sessions',
        unit: 'session',
        icon: 'flag',
        tone: 'success',
        hint: 'Every finished session counts.',
        describeGoal: (goal) => `Finish ${formatCount(goal, 'session')}`,
    },
    sets: {
        label: 'Sets',
        unit: 'set',
        icon: 'barbell',
        tone: 'brand',
        hint: 'Every ticked set in a finished session counts.',
        describeGoal: (goal) => `Tick ${formatCount(goal, 'set')}`,
    },
    waterDays: {
        label: 'Water days',
        unit: 'day',
        icon: 'water',
        tone: 'accent',
        hint: 'A day counts when a member reaches their own water target.',
        describeGoal: (goal) => `Reach your water target on ${formatCount(goal, 'day')}`,
    },
};

/** "4 to 10 Jan" or "27 Dec 2026 to 25 Jan". No-break spaces keep each date on one line. */
export const formatDayRange = ({ startDate, endDate }, today) => {
    const formatDay = (day) =>
        formatWithYearIfNeeded(day, today, 'D MMM').replaceAll(' ', '\u00a0');
    if (startDate === endDate) {
        return formatDay(endDate);
    }
    const start = moment(startDate);
    const startText = start.isSame(endDate, 'month') ? start.date() : formatDay(startDate);
    return `${startText} to ${formatDay(endDate)}`;
};

/** "Starts in 3 days", "24 days left", "Last day" or "Ended". */
export const describeChallengeTiming = (challenge, today) => {
    const status = getChallengeStatus(challenge, today);
    if (status === 'past') {
        return 'Ended';
    }
    if (status === 'upcoming') {
        const dayCount = countDaysBetween(today, challenge.startDate);
        return dayCount === 1 ? 'Starts tomorrow' : `Starts in ${formatCount(dayCount, 'day')}`;
    }
    const dayCount = countRemainingDays(challenge, today);
    return dayCount === 1 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
};

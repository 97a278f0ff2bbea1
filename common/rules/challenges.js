import { countDaysBetween } from './days.js';

/** 'upcoming', 'current' or 'past'. Both of a challenge's dates are inclusive. */
export const getChallengeStatus = ({ startDate, endDate }, today) => {
    if (today < startDate) {
        return 'upcoming';
    }
    return today <= endDate ? 'current' : 'past';
};

/** The count includes `today`. */
export const countRemainingDays = ({ endDate }, today) => countDaysBetween(today, endDate) + 1;

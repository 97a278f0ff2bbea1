import { formatClockTime } from './dateFormat.js';

/** "15:45 · Weights room", or only the time for an event without a location. */
export const formatTimeAndPlace = ({ startsAt, location }) =>
    [formatClockTime(startsAt), location].filter(Boolean).join(' · ');

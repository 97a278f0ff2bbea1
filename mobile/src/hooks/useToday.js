import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../../../common/rules/days.js';

// Also catches a change of the clock or the time zone while the app is open.
const MAX_CHECK_INTERVAL_MS = 30_000;

/** The local day, updated at midnight. A handler that logs should read `toDay(Date.now())`. */
export const useToday = () => {
    const [today, setToday] = useState(() => toDay(Date.now()));
    useEffect(() => {
        let timer;
        const refreshToday = () => {
            setToday(toDay(Date.now()));
            const msUntilMidnight = moment().endOf('day').diff(moment()) + 1;
            clearTimeout(timer);
            timer = setTimeout(refreshToday, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
        };
        refreshToday();
        const subscription = AppState.addEventListener('change', refreshToday);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, []);
    return today;
};

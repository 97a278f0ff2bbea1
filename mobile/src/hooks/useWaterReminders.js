import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { toDay } from '../../../common/rules/days.js';
import { planWaterReminders } from '../../../common/rules/waterReminders.js';
import { useServices } from '../context/ServicesContext.js';
import { selectIsChannelOn, selectWaterTimes } from '../store/notificationSettings.js';
import { selectWaterDayLookup } from '../store/water/selectors.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useToday } from './useToday.js';

const ID_PREFIX = 'water-';

// The text has no figures, because anyone can read a lock screen.
const toNotification = ({ day, time, fireAt }) => ({
    id: `${ID_PREFIX}${day}-${time}`,
    channel: 'water',
    title: 'Water break',
    body: 'Had a drink lately? Now is a good time for one.',
    fireAt,
});

/** Keeps the scheduled water reminders in step with the settings and with today's total. */
export const useWaterReminders = () => {
    const { notifier } = useServices();
    const { permission } = useNotificationPermission();
    const today = useToday();
    const isOn = useSelector((state) => selectIsChannelOn(state, 'water'));
    const times = useSelector(selectWaterTimes);
    const isTargetMet = useSelector(
        (state) => isOn && selectWaterDayLookup(state)(today, today).isTargetMet,
    );

    useEffect(() => {
        if (permission === undefined) {
            return undefined;
        }
        const replaceReminders = () => {
            const now = Date.now();
            const reminders = planWaterReminders({
                times: isOn && permission === 'granted' ? times : [],
                now,
                isTargetMetToday: isTargetMet && today === toDay(now),
            });
            // A call that fails is repeated when the app next becomes active.
            Promise.allSettled([
                notifier.cancel(ID_PREFIX),
                ...reminders.map((reminder) => notifier.schedule(toNotification(reminder))),
            ]);
        };
        replaceReminders();
        // The time zone may have changed while the app was in the background.
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                replaceReminders();
            }
        });
        return () => subscription.remove();
    }, [notifier, permission, isOn, times, today, isTargetMet]);
};

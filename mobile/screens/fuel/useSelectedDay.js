import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../../../common/rules/days.js';
import { useToday } from '../../src/hooks/useToday.js';

/**
 * The day that a screen shows: its route's `pastDay`, or else today, rolling over at midnight.
 * `pastDay` is undefined for today, so a handler that logs uses `pastDay ?? toDay(Date.now())`.
 */
export const useSelectedDay = () => {
    const navigation = useNavigation();
    const { params } = useRoute();
    const today = useToday();
    const pastDay = params?.pastDay < today ? params.pastDay : undefined;

    // A past day that was left open overnight must not receive the next morning's logs.
    useEffect(() => {
        if (!pastDay) {
            return undefined;
        }
        const selectionDay = toDay(Date.now());
        const subscription = AppState.addEventListener('change', () => {
            if (toDay(Date.now()) !== selectionDay) {
                navigation.setParams({ pastDay: undefined });
            }
        });
        return () => subscription.remove();
    }, [navigation, pastDay]);

    const selectDay = (day) => navigation.setParams(toDayParams(day, today));
    return { day: pastDay ?? today, today, pastDay, selectDay };
};

/** The route params that select `day`. */
export const toDayParams = (day, today) => ({ pastDay: day < today ? day : undefined });

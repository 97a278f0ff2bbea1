import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { ROUTES } from '../../navigation/routes.js';

/**
 * Returns `showPicker({ maxCount, replacedKey })`. However the picker closes, it hands its choices
 * back through this route's params, and `onPick({ exerciseIds, replacedKey })` runs.
 */
export const useExercisePicker = (onPick) => {
    const navigation = useNavigation();
    const { key: returnRouteKey, params } = useRoute();
    const pickerResult = params?.pickerResult;
    const handlePick = useEffectEvent(onPick);

    useEffect(() => {
        if (pickerResult) {
            navigation.setParams({ pickerResult: undefined });
            handlePick(pickerResult);
        }
    }, [navigation, pickerResult]);

    return useCallback(
        (options) => navigation.navigate(ROUTES.exercisePicker, { returnRouteKey, ...options }),
        [navigation, returnRouteKey],
    );
};

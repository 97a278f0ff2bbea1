import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

/** The picker's choices. They go to the screen that opened it, however the picker is left. */
export const usePickedExercises = () => {
    const navigation = useNavigation();
    const { returnRouteKey, maxCount, replacedKey } = useRoute().params;
    const [exerciseIds, setExerciseIds] = useState([]);

    useEffect(() => {
        if (exerciseIds.length === 0) {
            return undefined;
        }
        const unsubscribe = navigation.addListener('beforeRemove', () => {
            const pickerResult = { exerciseIds, replacedKey };
            // Deferred, because the action that is removing this screen would overwrite the params.
            Promise.resolve().then(() =>
                navigation.dispatch({
                    ...CommonActions.setParams({ pickerResult }),
                    source: returnRouteKey,
                }),
            );
        });
        if (replacedKey) {
            navigation.goBack();
        }
        return unsubscribe;
    }, [navigation, exerciseIds, returnRouteKey, replacedKey]);

    const toggleExercise = useCallback(
        (exerciseId) => setExerciseIds((ids) => xor(ids, [exerciseId]).slice(0, maxCount)),
        [maxCount],
    );

    return {
        exerciseIds,
        toggleExercise,
        isReplacing: Boolean(replacedKey),
        isFull: exerciseIds.length === maxCount,
    };
};

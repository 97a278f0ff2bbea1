import { useRef, useState } from 'react';
import { Animated } from 'react-native';

const CLOSE_DISTANCE = 60;
const RESET_ANIMATION = { toValue: 0, duration: 150, useNativeDriver: true };

/** `offsetY` follows a downward drag on the view with `responderProps`. A long one calls `onClose`. */
export const useSwipeToClose = (onClose) => {
    const [offsetY] = useState(() => new Animated.Value(0));
    const startYRef = useRef(0);
    const getDistance = (event) => Math.max(0, event.nativeEvent.pageY - startYRef.current);
    const resetOffset = () => Animated.timing(offsetY, RESET_ANIMATION).start();

    const responderProps = {
        onStartShouldSetResponder: () => true,
        onResponderGrant: (event) => {
            startYRef.current = event.nativeEvent.pageY;
        },
        onResponderMove: (event) => offsetY.setValue(getDistance(event)),
        onResponderRelease: (event) => {
            // Unconditional, because `onClose` may ask for confirmation and leave the sheet open.
            resetOffset();
            if (getDistance(event) >= CLOSE_DISTANCE) {
                onClose();
            }
        },
        onResponderTerminate: resetOffset,
    };
    return { offsetY, responderProps };
};

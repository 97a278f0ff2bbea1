import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
// The circle without the library's animation, which passes react-native-web an invalid attribute.
import { ProgressCircle } from 'react-native-progress/Circle.js';
import { usePalette } from '../src/theme/index.js';

const TRANSITION = { duration: 300, easing: Easing.out(Easing.cubic), useNativeDriver: false };

const useAnimatedNumber = (targetValue) => {
    const [value, setValue] = useState(targetValue);
    const [animatedValue] = useState(() => new Animated.Value(targetValue));
    useEffect(() => {
        const listenerId = animatedValue.addListener((frame) => setValue(frame.value));
        const animation = Animated.timing(animatedValue, { ...TRANSITION, toValue: targetValue });
        animation.start();
        return () => {
            animation.stop();
            animatedValue.removeListener(listenerId);
        };
    }, [animatedValue, targetValue]);
    return value;
};

/** A ring filled to `fraction`, with `children` at its centre. Text nearby must give the figure. */
const Ring = ({ fraction, tone = 'accent', size = 76, thickness = 8, children }) => {
    const palette = usePalette();
    const progress = useAnimatedNumber(clamp(fraction, 0, 1));
    return (
        <ProgressCircle
            progress={progress}
            size={size}
            thickness={thickness}
            borderWidth={0}
            // A round cap would draw a dot on an empty ring.
            strokeCap={progress > 0 ? 'round' : 'butt'}
            color={palette[tone]}
            unfilledColor={palette.inset}
        >
            <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
        </ProgressCircle>
    );
};

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });

export default Ring;

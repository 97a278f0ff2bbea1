import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled states. Its role defaults to button. */
const Touchable = ({ style, disabled = false, ...pressableProps }) => (
    <Pressable
        role="button"
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});

export default Touchable;

import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, TOUCH_TARGET, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `variant` is 'filled', 'tinted' or 'plain'. A compact button is a pill as wide as its label. */
const Button = ({
    label,
    icon,
    variant = 'filled',
    tone = variant === 'plain' ? 'accent' : 'brand',
    isCompact = false,
    isLoading = false,
    disabled = false,
    style,
    ...touchableProps
}) => {
    const palette = usePalette();
    const backgroundColor = { filled: palette[tone], tinted: palette.tints[tone] }[variant];
    const contentTone = variant === 'filled' ? 'onFill' : tone;
    const hasSmallLabel = isCompact || variant === 'plain';
    return (
        <Touchable
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.button, hasSmallLabel && styles.compact, { backgroundColor }, style]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator color={palette[contentTone]} aria-hidden />}
            {icon && !isLoading && <Icon name={icon} tone={contentTone} size={18} />}
            <AppText
                variant={hasSmallLabel ? 'strong' : 'button'}
                tone={contentTone}
                isCentered
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: CONTROL_HEIGHT,
        borderRadius: 14,
        paddingHorizontal: 16,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
    label: { flexShrink: 1 },
});

export default Button;

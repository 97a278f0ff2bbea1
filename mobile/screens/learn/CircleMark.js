import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { MAX_COMPACT_FONT_SCALE, usePalette } from '../../src/theme/index.js';

/** A decorative circle around `icon`, or else `label`. It is grey unless it has a `fillTone`. */
const CircleMark = ({ label, icon, fillTone, style }) => {
    const backgroundColor = usePalette()[fillTone ?? 'inset'];
    const tone = fillTone ? 'onFill' : 'soft';
    return (
        <View aria-hidden style={[styles.circle, { backgroundColor }, style]}>
            {icon ? (
                <Icon name={icon} tone={tone} size={18} />
            ) : (
                <AppText
                    variant="strong"
                    tone={tone}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {label}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    circle: {
        width: 32,
        height: 32,
        borderRadius: 16,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default CircleMark;

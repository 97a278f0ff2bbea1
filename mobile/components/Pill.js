import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

const Pill = ({ label, icon, tone = 'brand', style }) => {
    const palette = usePalette();
    return (
        <Row gap={4} style={[styles.pill, { backgroundColor: palette.tints[tone] }, style]}>
            {icon && <Icon name={icon} size={12} tone={tone} />}
            <AppText
                variant="caption"
                tone={tone}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    pill: { maxWidth: '100%', borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4 },
    label: { flexShrink: 1 },
});

export default Pill;

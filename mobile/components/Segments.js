import { chunk } from 'es-toolkit';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, TOUCH_TARGET, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** Tabs over `{ value, label }` options, each as wide as its label needs. */
const Segments = ({ label, options, value, onChange }) => {
    const styles = useStyles();

    const renderSegment = (option) => {
        const isSelected = option.value === value;
        return (
            <Touchable
                key={option.label}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.target}
            >
                <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                    <AppText
                        variant="metaStrong"
                        tone={isSelected ? 'onFill' : 'soft'}
                        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                    >
                        {option.label}
                    </AppText>
                </View>
            </Touchable>
        );
    };

    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {/* Grouped in pairs, so that four large labels wrap as two rows of two. */}
            {chunk(options, 2).map((group, index) => (
                <View key={index} style={[styles.group, { flexGrow: group.length }]}>
                    {group.map(renderSegment)}
                </View>
            ))}
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        paddingHorizontal: 3,
        borderRadius: 12,
        backgroundColor: palette.inset,
    },
    group: { flexDirection: 'row' },
    target: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: 3 },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: 10,
    },
    selectedSegment: { backgroundColor: palette.accent },
}));

export default Segments;

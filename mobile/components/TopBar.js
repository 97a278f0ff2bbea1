import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COMPACT_FONT_SCALE, TOUCH_TARGET, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';

/** `subtitle` is an element. `sideWidth` reserves room for wide controls at both edges. */
const TopBar = ({ title, subtitle, leading, trailing, sideWidth = TOUCH_TARGET }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingTop: insets.top }]}>
            <View style={[styles.side, styles.leadingSide, { width: sideWidth }]}>{leading}</View>
            <View style={styles.titles}>
                <AppText
                    variant="barTitle"
                    role="heading"
                    isCentered
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {title}
                </AppText>
                {subtitle}
            </View>
            <View style={[styles.side, styles.trailingSide, { minWidth: sideWidth }]}>
                {trailing}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 6,
        borderBottomWidth: 1,
        borderBottomColor: palette.border,
        backgroundColor: palette.card,
    },
    side: { flexDirection: 'row', alignItems: 'center' },
    // Gives way first, so that a long title moves off centre before it is cut short.
    leadingSide: { minWidth: TOUCH_TARGET, flexShrink: 1000 },
    trailingSide: { justifyContent: 'flex-end' },
    titles: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: 2,
        paddingVertical: 4,
        minHeight: 56,
        justifyContent: 'center',
    },
}));

export default TopBar;

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `tabs` are `{ name, icon }`, where `icon` names a glyph that has an outline version. */
const TabBar = ({ tabs, activeName, onSelect }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }]}>
            {tabs.map(({ name, icon }) => {
                const isActive = name === activeName;
                const tone = isActive ? 'accent' : 'faint';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={isActive}
                        onPress={() => onSelect(name)}
                        style={styles.tab}
                    >
                        <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
                        <AppText
                            variant="caption"
                            tone={tone}
                            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                        >
                            {name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: palette.border,
        backgroundColor: palette.card,
    },
    tab: { flex: 1, height: 57, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

export default TabBar;

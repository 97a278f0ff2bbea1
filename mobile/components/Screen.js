import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, createThemedStyles } from '../src/theme/index.js';
import ScrollContent from './ScrollContent.js';
import IconButton from './IconButton.js';
import TopBar from './TopBar.js';

/**
 * The frame of every screen: top bar (with a `title`), `banner`, scrolling content and a pinned
 * `footer`, all clear of the safe areas and the keyboard. `isTab` drops the back button and the
 * bottom inset. With `isScrollable={false}` the children fill the screen and scroll themselves.
 */
const Screen = ({
    banner,
    footer,
    isTab = false,
    isScrollable = true,
    refreshControl,
    scrollRef,
    contentStyle,
    children,
    ...topBarProps
}) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const bottomInset = isTab ? 0 : insets.bottom;
    const backButton = !isTab && (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
    );
    return (
        <View style={[styles.screen, { paddingBottom: bottomInset }]}>
            {/* Edge-to-edge Android no longer resizes the window, so both platforms need padding. */}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {topBarProps.title && <TopBar leading={backButton} {...topBarProps} />}
                {banner}
                {isScrollable ? (
                    <ScrollContent
                        ref={scrollRef}
                        refreshControl={refreshControl}
                        contentStyle={contentStyle}
                    >
                        {children}
                    </ScrollContent>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    screen: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    footer: {
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        gap: 4,
        borderTopWidth: 1,
        borderTopColor: palette.border,
    },
}));

export default Screen;

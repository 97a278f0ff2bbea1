import { useEffect, useState } from 'react';
import {
    Animated,
    Easing,
    KeyboardAvoidingView,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import { useSwipeToClose } from './useSwipeToClose.js';

const ENTRANCE = {
    toValue: 1,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
};

/** The scrim and panel of a BottomSheet. */
const SheetPanel = ({ title, message, onClose, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [progress] = useState(() => new Animated.Value(0));
    useEffect(() => {
        Animated.timing(progress, ENTRANCE).start();
    }, [progress]);
    const { offsetY, responderProps } = useSwipeToClose(onClose);
    const entranceY = progress.interpolate({ inputRange: [0, 1], outputRange: [240, 0] });
    const translateY = Animated.add(entranceY, offsetY);

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <Pressable
                    aria-hidden
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    style={[styles.fill, { minHeight: insets.top + GUTTER }]}
                />
                <Animated.View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={onClose}
                    style={[styles.panel, { transform: [{ translateY }] }]}
                >
                    <View collapsable={false} {...responderProps}>
                        <View style={styles.handle} />
                        <Row style={styles.header}>
                            <AppText variant="barTitle" role="heading" style={styles.fill}>
                                {title}
                            </AppText>
                            <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
                        </Row>
                    </View>
                    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                        <Column
                            gap={GUTTER}
                            style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
                        >
                            {message && <AppText tone="soft">{message}</AppText>}
                            {children}
                        </Column>
                    </ScrollView>
                </Animated.View>
            </KeyboardAvoidingView>
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    overlay: { overflow: 'hidden' },
    fill: { flex: 1 },
    scrim: { backgroundColor: palette.scrim },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        backgroundColor: palette.card,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginTop: 8,
        borderRadius: 2,
        backgroundColor: palette.border,
    },
    header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 4 },
    content: { paddingHorizontal: 20 },
}));

export default SheetPanel;

import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, createThemedStyles, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Row from './Row.js';

const Toast = ({ message, icon, tone, onUndo, onDismiss }) => {
    const styles = useStyles();
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    return (
        <Row
            gap={0}
            role="status"
            style={[styles.toast, { top: insets.top + 4, borderColor: palette[tone] }]}
        >
            <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.content}>
                <Icon name={icon} tone={tone} />
                <AppText variant="metaStrong" style={styles.message}>
                    {message}
                </AppText>
            </Pressable>
            {onUndo && <Button label="Undo" variant="plain" onPress={onUndo} />}
        </Row>
    );
};

const useStyles = createThemedStyles((palette) => ({
    toast: {
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        borderRadius: 16,
        borderWidth: 1,
        backgroundColor: palette.card,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 46,
        paddingVertical: 8,
        paddingHorizontal: 14,
    },
    message: { flex: 1 },
}));

export default Toast;

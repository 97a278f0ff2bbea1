import { View } from 'react-native';
import { createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';

const MAX_COUNT = 99;

/** A count of things that need attention. The control around it carries the label. */
const CountBadge = ({ count, style }) => {
    const styles = useStyles();
    return (
        count > 0 && (
            <View aria-hidden style={[styles.badge, style]}>
                <AppText variant="caption" tone="onFill" allowFontScaling={false}>
                    {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
                </AppText>
            </View>
        )
    );
};

const useStyles = createThemedStyles((palette) => ({
    badge: {
        minWidth: 20,
        height: 20,
        paddingHorizontal: 5,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.danger,
        pointerEvents: 'none',
    },
}));

export default CountBadge;

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDuration } from '../../../../common/rules/training/setInput.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import MeterBar from '../../../components/MeterBar.js';
import Row from '../../../components/Row.js';
import { useRestCountdown } from '../../../src/hooks/useRestCountdown.js';
import { GUTTER, TABULAR_FIGURES, createThemedStyles } from '../../../src/theme/index.js';
import RestControls from './RestControls.js';

const RestBar = () => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const countdown = useRestCountdown();
    if (!countdown) {
        return null;
    }
    const { remainingSeconds, totalSeconds } = countdown;
    // Screen already pads for the home indicator; the bar's colour continues under that padding.
    const insetStyle = { paddingBottom: insets.bottom, marginBottom: -insets.bottom };
    return (
        <View style={[styles.bar, insetStyle]}>
            <MeterBar fraction={remainingSeconds / totalSeconds} style={styles.meter} />
            <Row style={styles.content}>
                <Column isFlexible accessible role="timer">
                    <AppText variant="label" tone="faint">
                        Rest
                    </AppText>
                    <AppText variant="title" maxFontSizeMultiplier={1.2} style={TABULAR_FIGURES}>
                        {formatDuration(remainingSeconds)}
                    </AppText>
                </Column>
                <RestControls />
            </Row>
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    bar: { backgroundColor: palette.card },
    meter: { height: 4, borderRadius: 0, backgroundColor: palette.border },
    content: { paddingHorizontal: GUTTER, paddingVertical: 10 },
}));

export default RestBar;

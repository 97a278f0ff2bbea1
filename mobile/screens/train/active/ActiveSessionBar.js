import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatDuration } from '../../../../common/rules/training/setInput.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useRestCountdown } from '../../../src/hooks/useRestCountdown.js';
import { GUTTER, TABULAR_FIGURES, createThemedStyles } from '../../../src/theme/index.js';
import SessionProgressText from './SessionProgressText.js';

const ResumeLabel = () => {
    const countdown = useRestCountdown();
    return (
        <AppText variant="rowTitle" tone="onFill" style={TABULAR_FIGURES}>
            {countdown ? `Rest ${formatDuration(countdown.remainingSeconds)}` : 'Resume'}
        </AppText>
    );
};

/** Sits above the tab bar while a session is active, and leads back to it. */
const ActiveSessionBar = () => {
    const styles = useStyles();
    const navigation = useNavigation();
    const name = useSelector((state) => state.activeSession?.name);
    // Under another screen, the bar's clocks would redraw for nobody.
    const isVisible = useIsFocused();
    if (name === undefined) {
        return null;
    }
    return (
        <Touchable
            accessibilityHint="Goes back to your session"
            testID="active-session-bar"
            onPress={() => navigation.navigate(ROUTES.activeSession)}
            style={styles.bar}
        >
            <Icon name="barbell" size={22} tone="onFill" />
            <Column isFlexible>
                <AppText variant="rowTitle" tone="onFill" numberOfLines={1}>
                    {name.trim() || 'Session in progress'}
                </AppText>
                {isVisible && <SessionProgressText tone="onFill" />}
            </Column>
            {isVisible && <ResumeLabel />}
            <Icon name="chevron-up" tone="onFill" />
        </Touchable>
    );
};

const useStyles = createThemedStyles((palette) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 54,
        paddingHorizontal: GUTTER,
        paddingVertical: 6,
        backgroundColor: palette.brand,
    },
}));

export default ActiveSessionBar;

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { toDisplayVolume } from '../../../../common/rules/waterUnits.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import Pill from '../../../components/Pill.js';
import Ring from '../../../components/Ring.js';
import Row from '../../../components/Row.js';
import { selectIsOffline, selectSyncErrorMessage } from '../../../src/store/status.js';
import { selectPastStreakDayCount, selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { MAX_COMPACT_FONT_SCALE } from '../../../src/theme/index.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatNumber, formatQuantity } from '../../../src/utils/numberFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';

const MIN_STREAK_DAY_COUNT = 2;

// While sync is working, a badge would only flicker after each tap.
const selectIsSyncDelayed = (state) =>
    selectIsOffline(state) || selectSyncErrorMessage(state) !== null;

/** The props of the Pill under the total, if any. Nothing comments on a missed target. */
const getPraise = ({ isTargetMet, pastStreakDayCount }) => {
    const dayCount = pastStreakDayCount + (isTargetMet ? 1 : 0);
    const streak = dayCount >= MIN_STREAK_DAY_COUNT && `${formatNumber(dayCount)} days running`;
    if (isTargetMet) {
        return { tone: 'success', label: `Nicely done! ${streak || 'Target met'}` };
    }
    return streak && { tone: WATER.tone, label: `Target met ${streak}` };
};

const WaterSummary = ({ waterDay, day, today }) => {
    const { drinks, ml, targetMl, isTargetMet } = waterDay;
    const unit = useSelector(selectVolumeUnit);
    const isSyncDelayed = useSelector(selectIsSyncDelayed);
    const pastStreakDayCount = useSelector((state) =>
        day === today ? selectPastStreakDayCount(state, today) : 0,
    );
    const praise = getPraise({ isTargetMet, pastStreakDayCount });

    return (
        <Row gap={16}>
            <Ring fraction={ml / targetMl} tone={WATER.tone} size={96} thickness={11}>
                <Icon name={isTargetMet ? 'checkmark' : WATER.icon} size={32} tone={WATER.tone} />
            </Ring>
            <Column isFlexible accessible style={styles.figures}>
                <Row gap={6} isWrapping>
                    <AppText variant="label" tone="faint">
                        {WATER.label}
                    </AppText>
                    {isSyncDelayed && drinks.length > 0 && (
                        <PendingBadge type="drink" id={drinks[0].id} style={styles.badge} />
                    )}
                </Row>
                <Row isWrapping gap={0} style={styles.total}>
                    <AppText variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                        {formatNumber(toDisplayVolume(ml, unit))}
                    </AppText>
                    <AppText tone="soft">of {formatQuantity(targetMl, unit, 0)}</AppText>
                </Row>
                {praise && <Pill {...praise} />}
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({
    figures: { alignItems: 'flex-start' },
    // The badge adds no height, so the buttons below stay still when it appears.
    badge: { marginVertical: -4 },
    total: { alignItems: 'baseline', gap: 6, rowGap: 0, marginBottom: 2 },
});

export default WaterSummary;

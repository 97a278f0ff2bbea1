import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import { selectSyncState } from '../../../src/store/logs/selectors.js';
import { selectIsOffline, selectSyncErrorMessage } from '../../../src/store/status.js';
import { selectPastStreakDayCount } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';

const MIN_STREAK_DAY_COUNT = 2;

/** A rejected drink, or else a pending one. While sync is working, that badge would only flicker. */
const selectUnsyncedDrink = (state, drinks) => {
    const findDrink = (syncState) =>
        drinks.find(({ id }) => selectSyncState(state, 'drink', id) === syncState);
    const isSyncDelayed = selectIsOffline(state) || selectSyncErrorMessage(state) !== null;
    return findDrink('rejected') ?? (isSyncDelayed ? findDrink('pending') : undefined);
};

/** The props of the praise Pill, if any. Nothing comments on a missed target. */
const getPraise = ({ isTargetMet, pastStreakDayCount }) => {
    const dayCount = pastStreakDayCount + (isTargetMet ? 1 : 0);
    const streak = dayCount >= MIN_STREAK_DAY_COUNT && `${formatNumber(dayCount)} days running`;
    if (isTargetMet) {
        return {
            tone: 'success',
            icon: 'checkmark-circle',
            label: `Nicely done! ${streak || 'Target met'}`,
        };
    }
    return streak && { tone: WATER.tone, icon: WATER.icon, label: `Target met ${streak}` };
};

/** Praise and the sync badge. A tap can change its height, so it belongs below the buttons. */
const WaterStatus = ({ waterDay, day, today }) => {
    const { drinks, isTargetMet } = waterDay;
    const unsyncedDrinkId = useSelector((state) => selectUnsyncedDrink(state, drinks)?.id);
    const pastStreakDayCount = useSelector((state) =>
        day === today ? selectPastStreakDayCount(state, today) : 0,
    );
    const praise = getPraise({ isTargetMet, pastStreakDayCount });
    if (!praise && !unsyncedDrinkId) {
        return null;
    }
    return (
        <Row isWrapping style={styles.row}>
            {praise && <Pill {...praise} style={styles.praise} />}
            {unsyncedDrinkId && <PendingBadge type="drink" id={unsyncedDrinkId} />}
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { justifyContent: 'center' },
    praise: { flexGrow: 1, justifyContent: 'center' },
});

export default WaterStatus;

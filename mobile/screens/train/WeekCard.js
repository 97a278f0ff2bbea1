import moment from 'moment';
import { useMemo } from 'react';
import { View } from 'react-native';
import { summarizeWeek } from '../../../common/rules/training/sessionStats.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import { WEEKDAY_INITIALS } from '../../components/MonthCalendar.js';
import Row from '../../components/Row.js';
import { createThemedStyles } from '../../src/theme/index.js';
import { formatCount } from '../../src/utils/numberFormat.js';

const describeStreak = ({ sessionCount, streakWeekCount }) => {
    if (streakWeekCount > 1) {
        return `${streakWeekCount} weeks in a row`;
    }
    return sessionCount > 0 ? 'Rest days count as training too' : 'Even a short session counts';
};

const describeTrainedDays = (days) => {
    const dayNames = days
        .filter(({ hasSession }) => hasSession)
        .map(({ day }) => moment(day).format('dddd'));
    return `Days trained this week: ${dayNames.join(', ') || 'none yet'}`;
};

const WeekCard = ({ sessions, today, onStart }) => {
    const styles = useStyles();
    const week = useMemo(() => summarizeWeek(sessions, today), [sessions, today]);
    return (
        <View style={styles.card}>
            <View>
                <AppText variant="title" tone="onFill" role="heading">
                    {week.sessionCount > 0
                        ? `${formatCount(week.sessionCount, 'session')} this week`
                        : 'Ready when you are'}
                </AppText>
                <AppText tone="onFill">{describeStreak(week)}</AppText>
            </View>
            <Row
                gap={2}
                accessible
                role="img"
                aria-label={describeTrainedDays(week.days)}
                style={styles.days}
            >
                {week.days.map(({ day, hasSession }, index) => (
                    <View
                        key={day}
                        style={[
                            styles.day,
                            day === today && styles.today,
                            hasSession && styles.trainedDay,
                        ]}
                    >
                        {hasSession ? (
                            <Icon name="checkmark" size={18} tone="brand" />
                        ) : (
                            <AppText variant="metaStrong" tone="onFill" maxFontSizeMultiplier={1.2}>
                                {WEEKDAY_INITIALS[index]}
                            </AppText>
                        )}
                    </View>
                ))}
            </Row>
            <Button
                label="Start empty session"
                icon="play"
                variant="tinted"
                onPress={onStart}
                style={styles.startButton}
            />
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    card: { padding: 20, gap: 14, borderRadius: 16, backgroundColor: palette.brand },
    days: { justifyContent: 'space-between' },
    day: {
        width: '12%',
        maxWidth: 40,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 20,
        backgroundColor: palette.onFillTint,
    },
    today: { borderWidth: 2, borderColor: palette.onFill },
    trainedDay: { backgroundColor: palette.onFill },
    startButton: { backgroundColor: palette.onFill },
}));

export default WeekCard;

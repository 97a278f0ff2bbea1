import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import {
    DAYS_PER_WEEK,
    addMonths,
    countDaysBetween,
    getWeekStart,
    listDays,
    listMonthDays,
} from '../../common/rules/days.js';
import { TOUCH_TARGET } from '../src/theme/index.js';
import { formatMonth } from '../src/utils/dateFormat.js';
import AppText from './AppText.js';
import CalendarDay from './CalendarDay.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAX_WEEK_COUNT = 6;

/** Rows of seven cells, Monday first. A cell outside the month is null. */
const listWeekRows = (monthStart) => {
    const monthDays = listMonthDays(monthStart);
    const gridStart = getWeekStart(monthStart);
    const weekCount = Math.ceil(
        (countDaysBetween(gridStart, monthDays.at(-1)) + 1) / DAYS_PER_WEEK,
    );
    const gridDays = listDays(gridStart, weekCount * DAYS_PER_WEEK);
    const cells = gridDays.map((day) => (monthDays.includes(day) ? day : null));
    return chunk(cells, DAYS_PER_WEEK);
};

/**
 * `getMarkLabel(day)` returns what a day's dot means, such as "2 events", or nothing.
 * `hasFixedHeight` keeps the arrows still in a bottom sheet, whatever the number of weeks.
 */
const MonthCalendar = ({
    monthStart,
    onMonthChange,
    today,
    selectedDay,
    onSelectDay,
    maxDay,
    getMarkLabel,
    markTone = 'accent',
    hasFixedHeight = false,
}) => {
    const isAfterMaxDay = (day) => maxDay !== undefined && day > maxDay;
    const renderCell = (day, index) =>
        day ? (
            <CalendarDay
                key={index}
                day={day}
                today={today}
                isSelected={day === selectedDay}
                markLabel={getMarkLabel(day)}
                markTone={markTone}
                disabled={isAfterMaxDay(day)}
                onPress={() => onSelectDay(day)}
            />
        ) : (
            <View key={index} style={styles.cell} />
        );

    return (
        <View>
            <Row>
                <IconButton
                    icon="chevron-back"
                    label="Previous month"
                    tone="accent"
                    onPress={() => onMonthChange(addMonths(monthStart, -1))}
                />
                <AppText variant="section" role="heading" isCentered style={styles.cell}>
                    {formatMonth(monthStart)}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    label="Next month"
                    tone="accent"
                    disabled={isAfterMaxDay(addMonths(monthStart, 1))}
                    onPress={() => onMonthChange(addMonths(monthStart, 1))}
                />
            </Row>
            <Row gap={0} aria-hidden style={styles.weekdays}>
                {WEEKDAY_INITIALS.map((initial, index) => (
                    <AppText
                        key={index}
                        variant="label"
                        tone="faint"
                        isCentered
                        style={styles.cell}
                    >
                        {initial}
                    </AppText>
                ))}
            </Row>
            <View style={hasFixedHeight && styles.fixedGrid}>
                {listWeekRows(monthStart).map((cells, weekIndex) => (
                    <Row key={weekIndex} gap={0}>
                        {cells.map(renderCell)}
                    </Row>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    cell: { flex: 1 },
    fixedGrid: { height: MAX_WEEK_COUNT * TOUCH_TARGET },
    weekdays: { marginTop: 4, marginBottom: 8 },
});

export default MonthCalendar;

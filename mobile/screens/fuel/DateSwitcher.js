import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { addDays } from '../../../common/rules/days.js';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import { MAX_COMPACT_FONT_SCALE, TOUCH_TARGET } from '../../src/theme/index.js';
import { formatShortDay } from '../../src/utils/dateFormat.js';
import DayPickerSheet from './DayPickerSheet.js';

const DateSwitcher = ({ day, today, onSelectDay }) => {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const isToday = day === today;
    const title = isToday ? `Today, ${moment(day).format('D MMMM')}` : formatShortDay(day, today);
    const selectAndClose = (selectedDay) => {
        setIsPickerOpen(false);
        onSelectDay(selectedDay);
    };

    return (
        <Row gap={0} style={styles.switcher}>
            <IconButton
                icon="chevron-back"
                label="Previous day"
                tone="accent"
                onPress={() => onSelectDay(addDays(day, -1))}
            />
            <Row gap={12} style={styles.middle}>
                <Touchable
                    aria-label={`${title}. Choose a day`}
                    onPress={() => setIsPickerOpen(true)}
                    style={styles.titleButton}
                >
                    <AppText
                        variant="section"
                        isCentered
                        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    <Icon name="chevron-down" size={14} tone="faint" />
                </Touchable>
                {!isToday && (
                    <Chip
                        label="Today"
                        aria-label="Back to today"
                        onPress={() => onSelectDay(today)}
                    />
                )}
            </Row>
            <IconButton
                icon="chevron-forward"
                label="Next day"
                tone={isToday ? 'faint' : 'accent'}
                disabled={isToday}
                onPress={() => onSelectDay(addDays(day, 1))}
            />
            {isPickerOpen && (
                <DayPickerSheet
                    selectedDay={day}
                    today={today}
                    onSelectDay={selectAndClose}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    switcher: { paddingHorizontal: 12, paddingVertical: 4 },
    middle: { flex: 1, justifyContent: 'center' },
    titleButton: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: TOUCH_TARGET,
    },
    title: { flexShrink: 1 },
});

export default DateSwitcher;

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getMonthStart } from '../../../common/rules/days.js';
import AppText from '../../components/AppText.js';
import BottomSheet from '../../components/BottomSheet.js';
import Icon from '../../components/Icon.js';
import MonthCalendar from '../../components/MonthCalendar.js';
import Row from '../../components/Row.js';
import { selectWaterDayLookup } from '../../src/store/water/selectors.js';
import { WATER } from '../../src/theme/nutrients.js';

const MARK_LABEL = 'Water target met';

const DayPickerSheet = ({ selectedDay, today, onSelectDay, onClose }) => {
    const [monthStart, setMonthStart] = useState(getMonthStart(selectedDay));
    const getWaterDay = useSelector(selectWaterDayLookup);
    return (
        <BottomSheet title="Choose a day" onClose={onClose}>
            <MonthCalendar
                monthStart={monthStart}
                onMonthChange={setMonthStart}
                today={today}
                selectedDay={selectedDay}
                onSelectDay={onSelectDay}
                maxDay={today}
                getMarkLabel={(day) => (getWaterDay(day, today).isTargetMet ? MARK_LABEL : null)}
                markTone={WATER.tone}
                hasFixedHeight
            />
            <Row gap={6} aria-hidden style={styles.legend}>
                <Icon name="ellipse" size={8} tone={WATER.tone} />
                <AppText variant="meta" tone="soft">
                    {MARK_LABEL}
                </AppText>
            </Row>
        </BottomSheet>
    );
};

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });

export default DayPickerSheet;

import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { addMonths, getMonthStart } from '../../../../common/rules/days.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import IconButton from '../../../components/IconButton.js';
import ItemList from '../../../components/ItemList.js';
import MonthCalendar from '../../../components/MonthCalendar.js';
import Screen from '../../../components/Screen.js';
import SectionHeader from '../../../components/SectionHeader.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectSortedSessions } from '../../../src/store/training/selectors.js';
import { ROW_GAP, SECTION_GAP } from '../../../src/theme/index.js';
import { formatLongDay, formatMonth } from '../../../src/utils/dateFormat.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import SessionRow from './SessionRow.js';

const HistoryScreen = ({ navigation }) => {
    const today = useToday();
    const sessions = useSelector(selectSortedSessions);
    const [monthStart, setMonthStart] = useState(() => getMonthStart(today));
    const [selectedDay, setSelectedDay] = useState(null);

    const sessionCountsByDay = useMemo(() => countBy(sessions, ({ date }) => date), [sessions]);
    const listedSessions = useMemo(() => {
        const nextMonthStart = addMonths(monthStart, 1);
        const isListed = ({ date }) => (selectedDay ? date === selectedDay : date < nextMonthStart);
        return sessions.filter(isListed).reverse();
    }, [sessions, monthStart, selectedDay]);

    const changeMonth = (nextMonthStart) => {
        setMonthStart(nextMonthStart);
        setSelectedDay(null);
    };
    const logPastSession = () =>
        navigation.push(ROUTES.sessionEditor, { date: selectedDay ?? today });

    const header = (
        <Column gap={SECTION_GAP} style={styles.header}>
            <Card style={styles.calendar}>
                <MonthCalendar
                    monthStart={monthStart}
                    onMonthChange={changeMonth}
                    today={today}
                    maxDay={today}
                    selectedDay={selectedDay}
                    onSelectDay={(day) => setSelectedDay(day === selectedDay ? null : day)}
                    getMarkLabel={(day) =>
                        sessionCountsByDay[day] && formatCount(sessionCountsByDay[day], 'session')
                    }
                    markTone="success"
                />
            </Card>
            <SectionHeader
                title={
                    selectedDay
                        ? formatLongDay(selectedDay, today)
                        : `${formatMonth(monthStart)} and before`
                }
                action={selectedDay && { label: 'Show all', onPress: () => setSelectedDay(null) }}
            />
        </Column>
    );

    return (
        <Screen
            title="History"
            trailing={<IconButton icon="add" label="Log a past session" onPress={logPastSession} />}
            isScrollable={false}
        >
            <ItemList
                data={listedSessions}
                renderItem={({ item }) => <SessionRow session={item} today={today} />}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyState
                        icon="calendar-outline"
                        title={selectedDay ? 'No session on this day' : 'No sessions here'}
                        message="Trained but forgot to log it? You can add it now."
                        action={{ label: 'Log a session', onPress: logPastSession }}
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { marginBottom: ROW_GAP },
    calendar: { padding: 6 },
});

export default HistoryScreen;

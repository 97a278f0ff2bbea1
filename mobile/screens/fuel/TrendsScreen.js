import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Screen from '../../components/Screen.js';
import { ROUTES, TABS } from '../../navigation/routes.js';
import { useToday } from '../../src/hooks/useToday.js';
import { ROW_GAP } from '../../src/theme/index.js';
import { MACROS } from '../../src/theme/nutrients.js';
import MacroTrendCard from './food/MacroTrendCard.js';
import { toDayParams } from './useSelectedDay.js';
import WaterTrendCard from './water/WaterTrendCard.js';

const TrendsScreen = ({ navigation }) => {
    const today = useToday();
    const openDay = (day) =>
        navigation.popTo(ROUTES.tabs, { screen: TABS.fuel, params: toDayParams(day, today) });
    return (
        <Screen title="Last 7 days" contentStyle={styles.content}>
            <WaterTrendCard today={today} onSelectDay={openDay} />
            {MACROS.map((macro) => (
                <MacroTrendCard key={macro.key} macro={macro} today={today} onSelectDay={openDay} />
            ))}
            <AppText variant="meta" tone="faint" isCentered>
                Dashes mark your target. Tap a bar to open its day.
            </AppText>
        </Screen>
    );
};

const styles = StyleSheet.create({ content: { gap: ROW_GAP } });

export default TrendsScreen;

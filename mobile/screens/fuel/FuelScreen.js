import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { ROW_GAP } from '../../src/theme/index.js';
import FirstSyncBanner from '../shared/sync/FirstSyncBanner.js';
import SyncButton from '../shared/sync/SyncButton.js';
import DateSwitcher from './DateSwitcher.js';
import FoodDiary from './food/FoodDiary.js';
import { useSelectedDay } from './useSelectedDay.js';
import WaterCard from './water/WaterCard.js';

const FuelScreen = ({ navigation }) => {
    const { day, today, pastDay, selectDay } = useSelectedDay();
    const trendsButton = (
        <IconButton
            icon="stats-chart-outline"
            label="Trends"
            onPress={() => navigation.navigate(ROUTES.trends)}
        />
    );
    const banner = (
        <>
            <FirstSyncBanner />
            <DateSwitcher day={day} today={today} onSelectDay={selectDay} />
        </>
    );
    return (
        <Screen
            title="Fuel"
            isTab
            leading={<SyncButton />}
            trailing={trendsButton}
            banner={banner}
            contentStyle={styles.content}
        >
            <WaterCard day={day} today={today} pastDay={pastDay} />
            <FoodDiary day={day} pastDay={pastDay} />
        </Screen>
    );
};

const styles = StyleSheet.create({ content: { paddingTop: 0, gap: ROW_GAP } });

export default FuelScreen;

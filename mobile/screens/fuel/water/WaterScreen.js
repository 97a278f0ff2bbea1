import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import Screen from '../../../components/Screen.js';
import Section from '../../../components/Section.js';
import { useWaterDay } from '../../../src/hooks/water.js';
import { selectPreferences } from '../../../src/store/preferences.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatShortDay } from '../../../src/utils/dateFormat.js';
import { useSelectedDay } from '../useSelectedDay.js';
import BottleSizeSheet from './BottleSizeSheet.js';
import DrinkList from './DrinkList.js';
import ExcessNotice from './ExcessNotice.js';
import { formatVolume } from './formatVolume.js';
import WaterReminderSettings from './WaterReminderSettings.js';
import WaterStatus from './WaterStatus.js';
import WaterSummary from './WaterSummary.js';

const WaterScreen = () => {
    const { day, today, pastDay } = useSelectedDay();
    const waterDay = useWaterDay(day, today);
    const unit = useSelector(selectVolumeUnit);
    const { bottleMl } = useSelector(selectPreferences);
    const [isBottleSheetOpen, setIsBottleSheetOpen] = useState(false);
    const subtitle = (
        <AppText variant="meta" tone="soft" isCentered>
            {formatShortDay(day, today)}
        </AppText>
    );

    return (
        <Screen title="Water" subtitle={subtitle}>
            <Card>
                <WaterSummary waterDay={waterDay} />
                <WaterStatus waterDay={waterDay} day={day} today={today} />
                <ExcessNotice waterDay={waterDay} />
            </Card>
            <DrinkList drinks={waterDay.drinks} pastDay={pastDay} />
            <Section title="Settings">
                <RowGroup>
                    <GroupedRow
                        icon="resize-outline"
                        tone={WATER.tone}
                        title="Bottle size"
                        subtitle={formatVolume(bottleMl, unit)}
                        onPress={() => setIsBottleSheetOpen(true)}
                    />
                </RowGroup>
                <WaterReminderSettings />
            </Section>
            {isBottleSheetOpen && <BottleSizeSheet onClose={() => setIsBottleSheetOpen(false)} />}
        </Screen>
    );
};

export default WaterScreen;

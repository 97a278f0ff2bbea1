import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createDrinkDraft } from '../../../../common/rules/waterForms.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Row from '../../../components/Row.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useWaterDay } from '../../../src/hooks/water.js';
import DrinkSheet from './DrinkSheet.js';
import ExcessNotice from './ExcessNotice.js';
import QuickAddButtons from './QuickAddButtons.js';
import WaterStatus from './WaterStatus.js';
import WaterSummary from './WaterSummary.js';

const WaterCard = ({ day, today, pastDay }) => {
    const navigation = useNavigation();
    const waterDay = useWaterDay(day, today);
    const [draft, setDraft] = useState(null);
    const drinkCount = waterDay.drinks.length;
    return (
        <Card>
            <WaterSummary waterDay={waterDay} />
            <QuickAddButtons pastDay={pastDay} canSubtract={drinkCount > 0} />
            <WaterStatus waterDay={waterDay} day={day} today={today} />
            <ExcessNotice waterDay={waterDay} />
            <Row isWrapping gap={0} style={styles.links}>
                <Button
                    label="Other amount"
                    variant="plain"
                    onPress={() => setDraft(createDrinkDraft(Date.now(), pastDay))}
                    style={styles.link}
                />
                <Button
                    label={drinkCount > 0 ? `Drinks (${drinkCount})` : 'Settings'}
                    variant="plain"
                    onPress={() => navigation.navigate(ROUTES.water, { pastDay })}
                    style={styles.link}
                />
            </Row>
            {draft && <DrinkSheet drink={draft} onClose={() => setDraft(null)} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    // The links keep their 44 pt targets without adding that much to the card's height.
    links: { justifyContent: 'space-between', marginTop: -8, marginBottom: -12 },
    link: { paddingHorizontal: 2 },
});

export default WaterCard;

import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { summarizeWaterDay } from '../../../../common/rules/water.js';
import { getStepMl } from '../../../../common/rules/waterUnits.js';
import Button from '../../../components/Button.js';
import Row from '../../../components/Row.js';
import { useDrinkUndo } from '../../../src/hooks/water.js';
import { selectPreferences } from '../../../src/store/preferences.js';
import { addDrink, subtractWater } from '../../../src/store/water/actions.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatVolume } from './formatVolume.js';

const QuickAddButtons = ({ pastDay, canSubtract }) => {
    const dispatch = useDispatch();
    const offerUndo = useDrinkUndo();
    const unit = useSelector(selectVolumeUnit);
    const { bottleMl } = useSelector(selectPreferences);
    const stepMl = getStepMl(unit);

    const addAndAnnounce = (ml) => {
        const hasJustMetTarget = dispatch(addDrink(ml, pastDay));
        const praise = hasJustMetTarget ? ' Target met. Nicely done!' : '';
        AccessibilityInfo.announceForAccessibility(`Added ${formatVolume(ml, unit)}.${praise}`);
    };

    const subtractStep = () => {
        const previousDrinks = dispatch(subtractWater(stepMl, pastDay));
        const subtractedMl = Math.min(stepMl, summarizeWaterDay(previousDrinks).ml);
        if (subtractedMl > 0) {
            offerUndo(`Took off ${formatVolume(subtractedMl, unit)}`, previousDrinks);
        }
    };

    return (
        <Row isWrapping>
            <Button
                label={`−${formatVolume(stepMl, unit)}`}
                variant="tinted"
                tone="text"
                disabled={!canSubtract}
                onPress={subtractStep}
                style={styles.button}
            />
            <Button
                label={`+${formatVolume(stepMl, unit)}`}
                tone={WATER.tone}
                onPress={() => addAndAnnounce(stepMl)}
                style={[styles.button, styles.mainButton]}
            />
            <Button
                label="+ Bottle"
                aria-label={`+ Bottle, ${formatVolume(bottleMl, unit)}`}
                variant="tinted"
                tone="text"
                onPress={() => addAndAnnounce(bottleMl)}
                style={styles.button}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: 4 },
    mainButton: { flexGrow: 3 },
});

export default QuickAddButtons;

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { sumNutrients } from '../../../../common/rules/nutrition.js';
import { GRAM } from '../../../../common/rules/units.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Ring from '../../../components/Ring.js';
import Row from '../../../components/Row.js';
import { selectTargets } from '../../../src/store/account.js';
import { MAX_COMPACT_FONT_SCALE } from '../../../src/theme/index.js';
import { MACROS } from '../../../src/theme/nutrients.js';
import { formatQuantity } from '../../../src/utils/numberFormat.js';
import CalorieText from './CalorieText.js';

const MAX_RING_FONT_SCALE = 1.15;

const MacroRing = ({ macro, grams, targetGrams }) => {
    const total = formatQuantity(grams, GRAM, 0);
    const target = `of ${formatQuantity(targetGrams, GRAM, 0)}`;
    return (
        <Column
            isFlexible
            accessible
            role="img"
            aria-label={`${macro.label}: ${total} ${target}`}
            style={styles.macro}
        >
            <Ring fraction={grams / Math.max(targetGrams, 1)} tone={macro.tone}>
                <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
                    {total}
                </AppText>
            </Ring>
            <AppText
                variant="strong"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
            >
                {macro.label}
            </AppText>
            <AppText variant="meta" tone="soft" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {target}
            </AppText>
        </Column>
    );
};

const MacroCard = ({ entries, isToday }) => {
    const targets = useSelector(selectTargets);
    const totals = sumNutrients(entries);
    return (
        <Card>
            <Row gap={4}>
                {MACROS.map((macro) => (
                    <MacroRing
                        key={macro.key}
                        macro={macro}
                        grams={totals[macro.key]}
                        targetGrams={targets[macro.key]}
                    />
                ))}
            </Row>
            {entries.length > 0 ? (
                <CalorieText kcal={totals.kcal} targetKcal={targets.kcal} isCentered />
            ) : (
                <AppText variant="meta" tone="faint" isCentered>
                    {isToday ? 'No food logged today' : 'No food logged on this day'}
                </AppText>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    macro: { alignItems: 'center' },
    label: { marginTop: 6 },
});

export default MacroCard;

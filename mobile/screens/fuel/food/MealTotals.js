import { StyleSheet, View } from 'react-native';
import { sumNutrients } from '../../../../common/rules/nutrition.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import { MACROS } from '../../../src/theme/nutrients.js';
import { describeMacro } from '../../../src/utils/foodFormat.js';
import CalorieText from './CalorieText.js';

const MealTotals = ({ entries }) => {
    const totals = sumNutrients(entries);
    return (
        <Column accessible gap={2} style={styles.totals}>
            <Row style={styles.header}>
                <AppText variant="label" tone="faint">
                    Total
                </AppText>
                <CalorieText kcal={totals.kcal} />
            </Row>
            <View style={styles.macros}>
                {MACROS.map((macro) => (
                    <AppText key={macro.key} variant="metaStrong" tone={macro.tone}>
                        {describeMacro(totals, macro)}
                    </AppText>
                ))}
            </View>
        </Column>
    );
};

const styles = StyleSheet.create({
    totals: { paddingHorizontal: 14, paddingVertical: 10 },
    header: { justifyContent: 'space-between' },
    macros: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
});

export default MealTotals;

import { memo } from 'react';
import { View } from 'react-native';
import { getDefaultAmount } from '../../../../common/rules/foodAmounts.js';
import { computeNutrients } from '../../../../common/rules/nutrition.js';
import GroupedRow from '../../../components/GroupedRow.js';
import IconButton from '../../../components/IconButton.js';
import Pill from '../../../components/Pill.js';
import { createThemedStyles } from '../../../src/theme/index.js';
import { PROTEIN } from '../../../src/theme/nutrients.js';
import { describeAmount, describeMacro } from '../../../src/utils/foodFormat.js';

/** A search result at its usual amount. `onOpen` and `onAdd` both receive `(food, amount)`. */
const FoodRow = ({ food, lastEntry, addedCount = 0, onOpen, onAdd }) => {
    const styles = useStyles();
    const { grams, portion } = lastEntry ?? getDefaultAmount(food);
    const amount = { grams, portion };
    const amountText = describeAmount(amount);
    const proteinText = describeMacro(computeNutrients(food.per100g, grams), PROTEIN);
    const addedLabel = addedCount === 1 ? 'Added' : `Added × ${addedCount}`;
    return (
        <View style={styles.row}>
            <GroupedRow
                title={food.name}
                titleBadge={
                    addedCount > 0 && <Pill label={addedLabel} icon="checkmark" tone="success" />
                }
                subtitle={`${amountText} · ${proteinText}`}
                accessibilityHint="Chooses the amount"
                onPress={() => onOpen(food, amount)}
                action={
                    <IconButton
                        icon="add-circle"
                        label={`Add ${food.name}, ${amountText}`}
                        tone="accent"
                        size={28}
                        onPress={() => onAdd(food, amount)}
                        style={styles.addButton}
                    />
                }
            />
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    row: {
        paddingLeft: 2,
        borderBottomWidth: 1,
        borderBottomColor: palette.border,
        backgroundColor: palette.card,
    },
    addButton: { marginRight: -6 },
}));

export default memo(FoodRow);

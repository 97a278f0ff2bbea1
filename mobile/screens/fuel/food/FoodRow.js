import { memo } from 'react';
import { getDefaultAmount } from '../../../../common/rules/foodAmounts.js';
import { computeNutrients } from '../../../../common/rules/nutrition.js';
import IconButton from '../../../components/IconButton.js';
import Pill from '../../../components/Pill.js';
import SearchResultRow from '../../../components/SearchResultRow.js';
import { PROTEIN } from '../../../src/theme/nutrients.js';
import { describeAmount, describeMacro } from '../../../src/utils/foodFormat.js';

/** A search result at its usual amount. `onOpen` and `onAdd` both receive `(food, amount)`. */
const FoodRow = ({ food, lastEntry, addedCount = 0, onOpen, onAdd }) => {
    const { grams, portion } = lastEntry ?? getDefaultAmount(food);
    const amount = { grams, portion };
    const amountText = describeAmount(amount);
    const proteinText = describeMacro(computeNutrients(food.per100g, grams), PROTEIN);
    const addedLabel = addedCount === 1 ? 'Added' : `Added × ${addedCount}`;
    return (
        <SearchResultRow
            title={food.name}
            trailing={addedCount > 0 && <Pill label={addedLabel} icon="checkmark" tone="success" />}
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
                />
            }
        />
    );
};

export default memo(FoodRow);

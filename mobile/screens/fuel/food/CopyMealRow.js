import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { listCopyableEntries } from '../../../../common/rules/foodHistory.js';
import { getEntryFood } from '../../../../common/rules/nutrition.js';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { useFoodActions } from '../../../src/hooks/food.js';
import { selectFoodDayLookup } from '../../../src/store/food/selectors.js';

/** Offers `meal` from the day before `day`. Renders `fallback` if there is nothing to copy. */
const CopyMealRow = ({ meal, day, pastDay, fallback = null, style }) => {
    const { copyMeal } = useFoodActions();
    const entries = listCopyableEntries(useSelector(selectFoodDayLookup), day, meal);
    if (entries.length === 0) {
        return fallback;
    }
    return (
        <View style={style}>
            <RowGroup>
                <GroupedRow
                    icon="copy-outline"
                    tone="accent"
                    title={pastDay ? 'Copy from the day before' : 'Copy from yesterday'}
                    titleTone="accent"
                    trailing={null}
                    onPress={() => copyMeal(meal, pastDay)}
                >
                    <AppText variant="meta" tone="soft" numberOfLines={2}>
                        {entries.map((entry) => getEntryFood(entry).name).join(' · ')}
                    </AppText>
                </GroupedRow>
            </RowGroup>
        </View>
    );
};

export default CopyMealRow;

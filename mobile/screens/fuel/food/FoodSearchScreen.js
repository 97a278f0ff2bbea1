import { countBy, differenceBy } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { prepareFoodSearch } from '../../../../common/catalog/search.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { useFoodActions, useFoodEntries } from '../../../src/hooks/food.js';
import { selectLastEntriesByFoodId } from '../../../src/store/food/selectors.js';
import { GUTTER } from '../../../src/theme/index.js';
import { formatLongDay } from '../../../src/utils/dateFormat.js';
import { MEAL_NAMES } from '../../../src/utils/foodFormat.js';
import { useSelectedDay } from '../useSelectedDay.js';
import CopyMealRow from './CopyMealRow.js';
import FoodForm from './FoodForm.js';
import FoodRow from './FoodRow.js';
import FoodSearch from './FoodSearch.js';

/** The entries that `day` has gained since the screen opened. */
const useAddedEntries = (day) => {
    const entries = useFoodEntries(day);
    const [initialEntries] = useState(entries);
    return differenceBy(entries, initialEntries, ({ id }) => id);
};

const FoodSearchScreen = ({ navigation, route }) => {
    const { meal } = route.params;
    const { day, today, pastDay } = useSelectedDay();
    const { addFood } = useFoodActions();
    const [selection, setSelection] = useState(null);
    const lastEntriesByFoodId = useSelector((state) => selectLastEntriesByFoodId(state, today));
    const addedEntries = useAddedEntries(day);
    const addedCountsByFoodId = countBy(addedEntries, ({ foodId }) => foodId);

    useEffect(() => navigation.addListener('transitionEnd', prepareFoodSearch), [navigation]);

    const openSheet = useCallback((food, amount) => setSelection({ food, amount }), []);
    const closeSheet = () => setSelection(null);
    const addUsualAmount = useCallback(
        (food, amount) => addFood(food, { ...amount, meal }, pastDay),
        [addFood, meal, pastDay],
    );
    const addSelection = (fields) => {
        addFood(selection.food, fields, pastDay);
        closeSheet();
    };

    const renderFood = (food) => (
        <FoodRow
            food={food}
            lastEntry={lastEntriesByFoodId.get(food.id)}
            addedCount={addedCountsByFoodId[food.id]}
            onOpen={openSheet}
            onAdd={addUsualAmount}
        />
    );

    const banner = pastDay && (
        <Notice
            isBanner
            icon="calendar-outline"
            message={`Adding to ${formatLongDay(pastDay, today)}`}
        />
    );
    const footer = addedEntries.length > 0 && (
        <Button label={`Done · ${addedEntries.length} added`} onPress={() => navigation.goBack()} />
    );
    const copyRow = <CopyMealRow meal={meal} day={day} pastDay={pastDay} style={styles.copyRow} />;

    return (
        <Screen
            title={`Add to ${MEAL_NAMES[meal]}`}
            banner={banner}
            footer={footer}
            isScrollable={false}
        >
            <FoodSearch
                meal={meal}
                today={today}
                suggestionsHeader={copyRow}
                renderFood={renderFood}
            />
            {selection && (
                <BottomSheet title={selection.food.name} onClose={closeSheet}>
                    <FoodForm
                        food={selection.food}
                        initialAmount={selection.amount}
                        initialMeal={meal}
                        submitLabel="Add food"
                        onSubmit={addSelection}
                    />
                </BottomSheet>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    copyRow: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});

export default FoodSearchScreen;

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import RowGroup from '../../../components/RowGroup.js';
import Section from '../../../components/Section.js';
import { ROUTES } from '../../../navigation/routes.js';
import { MEAL_NAMES, getMealTitle } from '../../../src/utils/foodFormat.js';
import CopyMealRow from './CopyMealRow.js';
import EmptyMealRow from './EmptyMealRow.js';
import EntryRow from './EntryRow.js';
import MealTotals from './MealTotals.js';

const MealSection = ({ meal, day, pastDay, entries, onEditEntry }) => {
    const navigation = useNavigation();
    const title = getMealTitle(meal);
    const openSearch = () => navigation.navigate(ROUTES.foodSearch, { meal, pastDay });
    const addAction = {
        label: 'Add food',
        'aria-label': `Add food to ${MEAL_NAMES[meal]}`,
        onPress: openSearch,
    };
    return (
        <View role="group" aria-label={title}>
            <Section title={title} action={addAction}>
                {entries.length > 0 ? (
                    <RowGroup>
                        {entries.map((entry) => (
                            <EntryRow key={entry.id} entry={entry} onEdit={onEditEntry} />
                        ))}
                        <MealTotals entries={entries} />
                    </RowGroup>
                ) : (
                    <CopyMealRow
                        meal={meal}
                        day={day}
                        pastDay={pastDay}
                        fallback={<EmptyMealRow meal={meal} onPress={openSearch} />}
                    />
                )}
            </Section>
        </View>
    );
};

export default MealSection;

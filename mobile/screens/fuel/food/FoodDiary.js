import { useState } from 'react';
import { MEALS } from '../../../../common/rules/recordSchemas.js';
import { listMealEntries } from '../../../../common/rules/nutrition.js';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import { useFoodEntries } from '../../../src/hooks/food.js';
import { SECTION_GAP } from '../../../src/theme/index.js';
import EntrySheet from './EntrySheet.js';
import MacroCard from './MacroCard.js';
import MealSection from './MealSection.js';

const FoodDiary = ({ day, pastDay }) => {
    const entries = useFoodEntries(day);
    const [editedEntry, setEditedEntry] = useState(null);
    return (
        <Column gap={SECTION_GAP}>
            <MacroCard entries={entries} isToday={!pastDay} />
            {MEALS.map((meal) => (
                <MealSection
                    key={meal}
                    meal={meal}
                    day={day}
                    pastDay={pastDay}
                    entries={listMealEntries(entries, meal)}
                    onEditEntry={setEditedEntry}
                />
            ))}
            <AppText variant="meta" tone="faint" isCentered>
                Food figures are estimates, from USDA FoodData Central.
            </AppText>
            {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
        </Column>
    );
};

export default FoodDiary;

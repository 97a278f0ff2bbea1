import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { MEAL_NAMES } from '../../../src/utils/foodFormat.js';

const MEAL_ICONS = {
    breakfast: 'sunny-outline',
    lunch: 'restaurant-outline',
    dinner: 'moon-outline',
    snack: 'nutrition-outline',
};

const EmptyMealRow = ({ meal, onPress }) => (
    <RowGroup>
        <GroupedRow
            icon={MEAL_ICONS[meal]}
            title={`Log your ${MEAL_NAMES[meal]}`}
            titleVariant="body"
            titleTone="soft"
            onPress={onPress}
        />
    </RowGroup>
);

export default EmptyMealRow;

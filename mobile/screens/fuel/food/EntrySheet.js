import { getEntryFood } from '../../../../common/rules/nutrition.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import { useFoodActions } from '../../../src/hooks/food.js';
import FoodForm from './FoodForm.js';

const UNLISTED_FOOD_MESSAGE =
    "This version of Chalkbell doesn't know this food's name. Its figures still count.";

const EntrySheet = ({ entry, onClose }) => {
    const { changeEntry, removeEntry } = useFoodActions();
    const food = getEntryFood(entry);
    const saveAndClose = (fields) => {
        changeEntry(entry, fields);
        onClose();
    };
    const removeAndClose = () => {
        removeEntry(entry);
        onClose();
    };
    return (
        <BottomSheet
            title={food.name}
            message={food.isUnlisted && UNLISTED_FOOD_MESSAGE}
            onClose={onClose}
        >
            <FoodForm
                food={food}
                initialAmount={entry}
                initialMeal={entry.meal}
                submitLabel="Save"
                secondaryButton={
                    <Button label="Remove" variant="tinted" tone="text" onPress={removeAndClose} />
                }
                onSubmit={saveAndClose}
            />
        </BottomSheet>
    );
};

export default EntrySheet;

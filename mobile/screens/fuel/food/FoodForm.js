import { useWatch } from 'react-hook-form';
import {
    createFoodFormSchema,
    parseAmountInput,
    toAmountInput,
} from '../../../../common/rules/foodAmounts.js';
import { computeNutrients } from '../../../../common/rules/nutrition.js';
import { MEALS } from '../../../../common/rules/recordSchemas.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import FieldFrame from '../../../components/FieldFrame.js';
import FormField from '../../../components/FormField.js';
import Segments from '../../../components/Segments.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { getMealTitle } from '../../../src/utils/foodFormat.js';
import AmountField from './AmountField.js';
import NutrientPreview from './NutrientPreview.js';

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: getMealTitle(meal) }));

/** Passes `{ meal, grams, portion? }` to `onSubmit`. */
const FoodForm = ({ food, initialAmount, initialMeal, submitLabel, secondaryButton, onSubmit }) => {
    const { control, submit } = useSchemaForm({
        schema: createFoodFormSchema(food),
        defaultValues: { amount: toAmountInput(food, initialAmount), meal: initialMeal },
        onSubmit,
    });
    const { amount } = parseAmountInput(food, useWatch({ control, name: 'amount' }));
    return (
        <>
            <NutrientPreview nutrients={amount && computeNutrients(food.per100g, amount.grams)} />
            <FormField
                control={control}
                name="amount"
                as={AmountField}
                food={food}
                onSubmitEditing={submit}
            />
            <FieldFrame label="Meal">
                <FormField
                    control={control}
                    name="meal"
                    as={Segments}
                    label="Meal"
                    options={MEAL_OPTIONS}
                />
            </FieldFrame>
            <ButtonRow>
                {secondaryButton}
                <Button label={submitLabel} onPress={submit} />
            </ButtonRow>
        </>
    );
};

export default FoodForm;

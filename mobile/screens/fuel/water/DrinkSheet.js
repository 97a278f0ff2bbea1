import { useDispatch, useSelector } from 'react-redux';
import { createDrinkFormSchema, toVolumeInput } from '../../../../common/rules/waterForms.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useDrinkUndo } from '../../../src/hooks/water.js';
import { saveDrink } from '../../../src/store/water/actions.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import DateTimeField from '../../shared/DateTimeField.js';
import VolumeField from './VolumeField.js';

const DrinkForm = ({ drink, onSaved }) => {
    const dispatch = useDispatch();
    const offerUndo = useDrinkUndo();
    const unit = useSelector(selectVolumeUnit);
    const isNew = !drink.id;
    const { control, submit } = useSchemaForm({
        schema: createDrinkFormSchema({ drink, unit, getNow: Date.now }),
        defaultValues: {
            ml: isNew ? '' : toVolumeInput(drink.ml, unit),
            loggedAt: new Date(drink.loggedAt),
        },
        onSubmit: (values) => {
            dispatch(saveDrink({ ...drink, ...values }));
            if (!isNew) {
                offerUndo('Drink changed', [drink]);
            }
            onSaved();
        },
    });
    return (
        <>
            <FormField
                control={control}
                name="ml"
                as={VolumeField}
                label="Amount"
                unit={unit}
                onSubmitEditing={submit}
            />
            <FormField
                control={control}
                name="loggedAt"
                as={DateTimeField}
                label="Time"
                mode="time"
            />
            <Button label={isNew ? 'Add drink' : 'Save'} tone={WATER.tone} onPress={submit} />
        </>
    );
};

/** Edits a saved `drink`, or a new one from `createDrinkDraft`. */
const DrinkSheet = ({ drink, onClose }) => (
    <BottomSheet title={drink.id ? 'Change drink' : 'Add a drink'} onClose={onClose}>
        <DrinkForm drink={drink} onSaved={onClose} />
    </BottomSheet>
);

export default DrinkSheet;

import { useDispatch, useSelector } from 'react-redux';
import { createBottleFormSchema, toVolumeInput } from '../../../../common/rules/waterForms.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { savePreferences, selectPreferences } from '../../../src/store/preferences.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import VolumeField from './VolumeField.js';

const BottleSizeForm = ({ onSaved }) => {
    const dispatch = useDispatch();
    const unit = useSelector(selectVolumeUnit);
    const { bottleMl } = useSelector(selectPreferences);
    const { control, submit } = useSchemaForm({
        schema: createBottleFormSchema({ unit, currentMl: bottleMl }),
        defaultValues: { bottleMl: toVolumeInput(bottleMl, unit) },
        onSubmit: (values) => {
            dispatch(savePreferences(values));
            onSaved();
        },
    });
    return (
        <>
            <FormField
                control={control}
                name="bottleMl"
                as={VolumeField}
                label="Bottle size"
                unit={unit}
                onSubmitEditing={submit}
            />
            <Button label="Save" tone={WATER.tone} onPress={submit} />
        </>
    );
};

const BottleSizeSheet = ({ onClose }) => (
    <BottomSheet
        title="Your bottle"
        message="The Bottle button adds this much. The size is often printed on the bottom."
        onClose={onClose}
    >
        <BottleSizeForm onSaved={onClose} />
    </BottomSheet>
);

export default BottleSizeSheet;

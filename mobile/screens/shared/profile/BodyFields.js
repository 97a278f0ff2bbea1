import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { parseBodyFields, toBodyFields } from '../../../../common/rules/profileForm.js';
import { UNITS_BY_SYSTEM } from '../../../../common/rules/units.js';
import FieldFrame from '../../../components/FieldFrame.js';
import FormField from '../../../components/FormField.js';
import Row from '../../../components/Row.js';
import Segments from '../../../components/Segments.js';
import { UNIT_OPTIONS } from './profileOptions.js';

/** Units, height and weight. Changing the units converts what has been typed. */
const BodyFields = ({ form }) => {
    const { control } = form;
    const units = useWatch({ control, name: 'units' });
    const { isSubmitted } = useFormState({ control });
    const isMetric = units === 'metric';

    const changeUnits = (nextUnits) => {
        const { height, weight } = parseBodyFields(form.getValues());
        const converted = toBodyFields(
            { heightCm: height.value, weightKg: weight.value },
            nextUnits,
        );
        for (const [name, value] of Object.entries({ units: nextUnits, ...converted })) {
            form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
        }
    };

    return (
        <>
            <FieldFrame label="Units">
                <Segments
                    label="Units"
                    options={UNIT_OPTIONS}
                    value={units}
                    onChange={changeUnits}
                />
            </FieldFrame>
            <Row gap={12} style={styles.heightRow}>
                <FormField
                    control={control}
                    name="height"
                    label="Height"
                    icon="resize-outline"
                    unitLabel={isMetric ? 'cm' : 'ft'}
                    inputMode={isMetric ? 'decimal' : 'numeric'}
                    style={styles.heightField}
                />
                {!isMetric && (
                    <FormField
                        control={control}
                        name="inches"
                        label="Inches"
                        unitLabel="in"
                        inputMode="decimal"
                        style={styles.heightField}
                    />
                )}
            </Row>
            <FormField
                control={control}
                name="weight"
                label="Weight"
                hint="A rough guess is fine."
                icon="body-outline"
                unitLabel={UNITS_BY_SYSTEM[units].weight.label}
                inputMode="decimal"
            />
        </>
    );
};

const styles = StyleSheet.create({
    heightRow: { alignItems: 'flex-start' },
    heightField: { flex: 1 },
});

export default BodyFields;

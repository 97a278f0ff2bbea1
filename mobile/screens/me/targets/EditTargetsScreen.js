import { useState } from 'react';
import { useSelector } from 'react-redux';
import { computeTargets, getTargetRanges } from '../../../../common/rules/targets.js';
import { createTargetsFormSchema, toTargetFields } from '../../../../common/rules/targetsForm.js';
import { GRAM } from '../../../../common/rules/units.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import Screen from '../../../components/Screen.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useTargetsChange } from '../../../src/hooks/account.js';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm.js';
import { useUnsavedChangesGuard } from '../../../src/hooks/useUnsavedChangesGuard.js';
import { selectTargets, selectUser } from '../../../src/store/account.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { MACROS, WATER } from '../../../src/theme/nutrients.js';
import OfflineBanner from '../../shared/OfflineBanner.js';

// The bounds round inwards, so that both are accepted.
const describeAllowedRange = ({ min, max }, unit) =>
    `From ${Math.ceil(min / unit.factor)} to ${Math.floor(max / unit.factor)} ${unit.label}`;

const EditTargetsScreen = () => {
    const profile = useSelector(selectUser);
    const savedTargets = useSelector(selectTargets);
    const volumeUnit = useSelector(selectUnits).volume;
    const toaster = useToaster();
    const targetsChange = useTargetsChange();
    const [initialTargets, setInitialTargets] = useState(savedTargets);
    const currentYear = new Date().getFullYear();
    const ranges = getTargetRanges(profile, currentYear);

    const form = useSchemaForm({
        schema: createTargetsFormSchema({ profile, initialTargets, volumeUnit, currentYear }),
        defaultValues: toTargetFields(savedTargets, volumeUnit),
        onSubmit: async (targets) => {
            await targetsChange.mutateAsync(targets);
            toaster.showSuccess('Targets saved');
            goBackUnguarded();
        },
    });
    const goBackUnguarded = useUnsavedChangesGuard(form.formState.isDirty);

    const fillFromFormula = () => {
        const formulaTargets = computeTargets(profile, currentYear);
        setInitialTargets(formulaTargets);
        form.reset(toTargetFields(formulaTargets, volumeUnit), { keepDefaultValues: true });
    };

    const renderField = ({ key, label, icon }, unit) => (
        <FormField
            key={key}
            control={form.control}
            name={key}
            label={label}
            hint={describeAllowedRange(ranges[key], unit)}
            icon={`${icon}-outline`}
            unitLabel={unit.label}
            inputMode={unit === GRAM ? 'numeric' : 'decimal'}
            selectTextOnFocus
        />
    );

    return (
        <Screen
            title="Edit targets"
            banner={<OfflineBanner message="Saving your targets needs a connection." />}
            footer={
                <Button label="Save targets" onPress={form.submit} isLoading={form.isSubmitting} />
            }
        >
            <AppText tone="soft">
                Set what suits you each day. If you lower one food target, you may need to raise
                another, so that you still get enough fuel.
            </AppText>
            {renderField(WATER, volumeUnit)}
            {MACROS.map((macro) => renderField(macro, GRAM))}
            <Button label="Use the suggested targets" variant="plain" onPress={fillFromFormula} />
        </Screen>
    );
};

export default EditTargetsScreen;

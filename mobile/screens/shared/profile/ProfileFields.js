import { useWatch } from 'react-hook-form';
import { isAdult, needsBirthdayAnswer } from '../../../../common/rules/age.js';
import { parseBirthYear } from '../../../../common/rules/profileForm.js';
import ChipSelect from '../../../components/ChipSelect.js';
import Column from '../../../components/Column.js';
import FormField from '../../../components/FormField.js';
import PickerField from '../../../components/PickerField.js';
import BodyFields from './BodyFields.js';
import { ACTIVITY_OPTIONS, BIRTHDAY_OPTIONS, GOAL_OPTIONS, SEX_OPTIONS } from './profileOptions.js';

/** The fields of a form made by `useProfileForm`. */
const ProfileFields = ({ form }) => {
    const { control } = form;
    const [birthYearText, hadBirthday] = useWatch({ control, name: ['birthYear', 'hadBirthday'] });
    const birthYear = parseBirthYear(birthYearText);
    const currentYear = new Date().getFullYear();
    const canLose = isAdult({ birthYear, hadBirthday }, currentYear);
    const goalOptions = GOAL_OPTIONS.map((option) => ({
        ...option,
        isDisabled: option.value === 'lose' && !canLose,
    }));

    return (
        <Column gap={16}>
            <FormField
                control={control}
                name="birthYear"
                label="Birth year"
                icon="calendar-outline"
                inputMode="numeric"
            />
            {needsBirthdayAnswer(birthYear, currentYear) && (
                <FormField
                    as={ChipSelect}
                    control={control}
                    name="hadBirthday"
                    label="Have you had your birthday this year?"
                    options={BIRTHDAY_OPTIONS}
                />
            )}
            <BodyFields form={form} />
            <FormField
                as={ChipSelect}
                control={control}
                name="sex"
                label="Sex"
                hint="Only used in the targets formula."
                options={SEX_OPTIONS}
            />
            <FormField
                as={PickerField}
                control={control}
                name="activity"
                label="Activity level"
                hint="Count PE, sport and training."
                icon="walk-outline"
                options={ACTIVITY_OPTIONS}
            />
            <FormField
                as={PickerField}
                control={control}
                name="goal"
                label="Goal"
                hint={
                    canLose
                        ? undefined
                        : "Lose isn't offered under 18, because you're still growing."
                }
                icon="flag-outline"
                options={goalOptions}
            />
        </Column>
    );
};

export default ProfileFields;

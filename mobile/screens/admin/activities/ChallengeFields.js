import { useWatch } from 'react-hook-form';
import {
    CHALLENGE_METRICS,
    MAX_CHALLENGE_TITLE_LENGTH,
} from '../../../../common/rules/challengeSchemas.js';
import { addDays, countDaysBetween } from '../../../../common/rules/days.js';
import ChipSelect from '../../../components/ChipSelect.js';
import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import { METRIC_DISPLAYS } from '../../../src/utils/challengeFormat.js';
import DayField from '../../shared/DayField.js';
import TitleField from '../TitleField.js';
import FieldPair from './FieldPair.js';

const METRIC_OPTIONS = CHALLENGE_METRICS.map((value) => ({
    value,
    label: METRIC_DISPLAYS[value].label,
}));

const ChallengeFields = ({ form: { control, setValue } }) => {
    const [metric, startDate, endDate] = useWatch({
        control,
        name: ['metric', 'startDate', 'endDate'],
    });
    const { hint, icon, unit } = METRIC_DISPLAYS[metric];

    // A first day after the last one moves the last day too, keeping the challenge's length.
    const changeStartDate = (day) => {
        if (day > endDate) {
            setValue('endDate', addDays(day, countDaysBetween(startDate, endDate)));
        }
        setValue('startDate', day, { shouldDirty: true });
    };

    return (
        <>
            <TitleField control={control} lengthLimit={MAX_CHALLENGE_TITLE_LENGTH} />
            <FormField
                control={control}
                name="metric"
                as={ChipSelect}
                label="What counts"
                options={METRIC_OPTIONS}
                hint={hint}
            />
            <FormField
                control={control}
                name="goal"
                label="Goal for each member"
                icon={`${icon}-outline`}
                inputMode="numeric"
                unitLabel={`${unit}s`}
            />
            <FieldPair>
                <FormField
                    control={control}
                    name="startDate"
                    as={DayField}
                    label="First day"
                    onChange={changeStartDate}
                />
                <FormField
                    control={control}
                    name="endDate"
                    as={DayField}
                    label="Last day"
                    minDay={startDate}
                />
            </FieldPair>
            <Notice message="Members can join until the last day is over. Their progress counts from the first day, whenever they join." />
        </>
    );
};

export default ChallengeFields;

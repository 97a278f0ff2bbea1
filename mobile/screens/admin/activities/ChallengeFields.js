import { useWatch } from 'react-hook-form';
import {
    CHALLENGE_METRICS,
    MAX_CHALLENGE_TITLE_LENGTH,
} from '../../../../common/rules/challengeSchemas.js';
import ChipSelect from '../../../components/ChipSelect.js';
import FormField from '../../../components/FormField.js';
import Notice from '../../../components/Notice.js';
import { METRIC_DISPLAYS } from '../../../src/utils/challengeFormat.js';
import DayField from '../../shared/DayField.js';
import FieldPair from './FieldPair.js';

const METRIC_OPTIONS = CHALLENGE_METRICS.map((value) => ({
    value,
    label: METRIC_DISPLAYS[value].label,
}));

const ChallengeFields = ({ control }) => {
    const [metric, startDate] = useWatch({ control, name: ['metric', 'startDate'] });
    const { hint, icon, unit } = METRIC_DISPLAYS[metric];
    return (
        <>
            <FormField
                control={control}
                name="title"
                label="Title"
                icon="create-outline"
                lengthLimit={MAX_CHALLENGE_TITLE_LENGTH}
            />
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
                <FormField control={control} name="startDate" as={DayField} label="First day" />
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

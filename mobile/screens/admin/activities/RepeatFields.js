import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { DAYS_PER_WEEK, addDays } from '../../../../common/rules/days.js';
import { countWeeklyRepeats } from '../../../../common/rules/eventSchemas.js';
import FormField from '../../../components/FormField.js';
import RowGroup from '../../../components/RowGroup.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import DayField from '../../shared/DayField.js';

const DEFAULT_REPEAT_COUNT = 5;

const RepeatFields = ({ form: { control, setValue } }) => {
    const [day, isRepeating, repeatUntil] = useWatch({
        control,
        name: ['day', 'isRepeating', 'repeatUntil'],
    });
    const repeatCount = countWeeklyRepeats(day, repeatUntil);
    const toggleRepeat = (shouldRepeat) => {
        setValue('isRepeating', shouldRepeat, { shouldDirty: true });
        if (repeatCount < 1) {
            setValue('repeatUntil', addDays(day, DEFAULT_REPEAT_COUNT * DAYS_PER_WEEK));
        }
    };
    return (
        <>
            <RowGroup>
                <SwitchRow
                    icon="repeat"
                    tone="accent"
                    title="Repeat weekly"
                    subtitle={`Every ${moment(day).format('dddd')}`}
                    isOn={isRepeating}
                    onChange={toggleRepeat}
                />
            </RowGroup>
            {isRepeating && (
                <FormField
                    control={control}
                    name="repeatUntil"
                    as={DayField}
                    label="Repeat until"
                    minDay={addDays(day, DAYS_PER_WEEK)}
                    hint={repeatCount > 0 && `${formatCount(repeatCount + 1, 'event')} in all`}
                />
            )}
        </>
    );
};

export default RepeatFields;

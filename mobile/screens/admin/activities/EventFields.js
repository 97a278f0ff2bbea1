import { useWatch } from 'react-hook-form';
import { combineDayAndTime } from '../../../../common/rules/days.js';
import { EVENT_LIMITS } from '../../../../common/rules/eventSchemas.js';
import ChipSelect from '../../../components/ChipSelect.js';
import FormField from '../../../components/FormField.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import DateTimeField from '../../shared/DateTimeField.js';
import DayField from '../../shared/DayField.js';
import TitleField from '../TitleField.js';
import FieldPair from './FieldPair.js';
import RepeatFields from './RepeatFields.js';

const listScopeOptions = ({ laterEvents }) => [
    { value: false, label: 'Only this one' },
    { value: true, label: `This and ${formatCount(laterEvents.length, 'later event')}` },
];

/** `event` is absent for a new event. */
const EventFields = ({ form, event }) => {
    const { control } = form;
    const [day, time] = useWatch({ control, name: ['day', 'time'] });
    const isInPast = combineDayAndTime(day, time) < new Date();
    return (
        <>
            {event?.laterEvents.length > 0 && (
                <FormField
                    control={control}
                    name="includesLaterEvents"
                    as={ChipSelect}
                    label="Which events to change"
                    options={listScopeOptions(event)}
                />
            )}
            <TitleField control={control} lengthLimit={EVENT_LIMITS.titleLength} />
            <FieldPair>
                <FormField control={control} name="day" as={DayField} label="Date" />
                <FormField
                    control={control}
                    name="time"
                    as={DateTimeField}
                    mode="time"
                    label="Time"
                    hint={isInPast && 'This time has passed.'}
                />
            </FieldPair>
            {!event && <RepeatFields form={form} />}
            <FormField
                control={control}
                name="location"
                label="Place (optional)"
                icon="location-outline"
                lengthLimit={EVENT_LIMITS.locationLength}
            />
            <FormField
                control={control}
                name="notes"
                label="Notes (optional)"
                multiline
                lengthLimit={EVENT_LIMITS.notesLength}
            />
        </>
    );
};

export default EventFields;

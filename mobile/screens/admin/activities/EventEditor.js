import moment from 'moment';
import { toDay } from '../../../../common/rules/days.js';
import { eventFormSchema } from '../../../../common/rules/eventSchemas.js';
import { useEventDeletion, useEventSave } from '../../../src/hooks/events.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import ActivityEditorFrame from './ActivityEditorFrame.js';
import EventFields from './EventFields.js';

const DEFAULT_HOUR = 16;

/** DEFAULT_HOUR on `day` or, without one, the next time that it comes round. */
const getDefaultStart = (day) => {
    const start = moment(day).hour(DEFAULT_HOUR).startOf('hour');
    return (!day && start.isBefore() ? start.add(1, 'day') : start).toDate();
};

const getDefaultValues = (event, initialDay) => {
    const start = event ? new Date(event.startsAt) : getDefaultStart(initialDay);
    return {
        title: event?.title ?? '',
        location: event?.location ?? '',
        notes: event?.notes ?? '',
        day: toDay(start),
        time: start,
        isRepeating: false,
        repeatUntil: toDay(start),
        includesLaterEvents: false,
    };
};

const listSeriesDeletionOptions = ({ laterEvents }) => [
    { label: 'Delete only this one', scope: 'single' },
    {
        label: `Delete this and ${formatCount(laterEvents.length, 'later event')}`,
        variant: 'tinted',
        scope: 'following',
    },
];

const EventEditor = ({ event, initialDay }) => {
    const saveMutation = useEventSave(event);
    const deletion = {
        mutation: useEventDeletion(event?.id),
        message: "It comes off everyone's calendar the next time their app connects.",
        options: event?.laterEvents.length > 0 ? listSeriesDeletionOptions(event) : undefined,
    };
    return (
        <ActivityEditorFrame
            noun="event"
            schema={eventFormSchema}
            defaultValues={getDefaultValues(event, initialDay)}
            saveMutation={saveMutation}
            deletion={event && deletion}
        >
            {(form) => <EventFields form={form} event={event} />}
        </ActivityEditorFrame>
    );
};

export default EventEditor;

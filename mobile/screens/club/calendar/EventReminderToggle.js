import RowGroup from '../../../components/RowGroup.js';
import NotificationToggleRow from '../../shared/NotificationToggleRow.js';

const EventReminderToggle = () => (
    <RowGroup>
        <NotificationToggleRow
            channel="event"
            icon="notifications"
            tone="warning"
            title="Event reminders"
            subtitle="An hour before each club event"
        />
    </RowGroup>
);

export default EventReminderToggle;

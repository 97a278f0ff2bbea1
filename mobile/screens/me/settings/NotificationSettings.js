import RowGroup from '../../../components/RowGroup.js';
import NotificationToggleRow from '../../shared/NotificationToggleRow.js';

const NotificationSettings = () => (
    <RowGroup label="Notifications">
        <NotificationToggleRow
            channel="rest"
            icon="notifications-outline"
            title="Rest alerts"
            subtitle="When it's time for your next set"
        />
        <NotificationToggleRow
            channel="event"
            icon="calendar-outline"
            tone="success"
            title="Event reminders"
            subtitle="Before club sessions and events"
        />
        <NotificationToggleRow
            channel="water"
            icon="water-outline"
            tone="accent"
            title="Water reminders"
        />
    </RowGroup>
);

export default NotificationSettings;

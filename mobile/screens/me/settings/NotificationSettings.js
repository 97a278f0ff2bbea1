import Column from '../../../components/Column.js';
import RowGroup from '../../../components/RowGroup.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import WaterReminderSettings from '../../fuel/water/WaterReminderSettings.js';
import NotificationToggleRow from '../../shared/NotificationToggleRow.js';

const NotificationSettings = () => (
    <Column gap={ROW_GAP}>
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
        </RowGroup>
        <WaterReminderSettings />
    </Column>
);

export default NotificationSettings;

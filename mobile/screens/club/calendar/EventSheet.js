import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { toDay } from '../../../../common/rules/days.js';
import AppText from '../../../components/AppText.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectIsAdmin } from '../../../src/store/account.js';
import { formatClockTime, formatLongDay } from '../../../src/utils/dateFormat.js';
import EventReminderToggle from './EventReminderToggle.js';

const EventSheet = ({ event, onClose }) => {
    const navigation = useNavigation();
    const isAdmin = useSelector(selectIsAdmin);
    const today = useToday();
    const time = formatClockTime(event.startsAt);
    const openEditor = () => {
        onClose();
        navigation.navigate(ROUTES.eventEditor, { eventId: event.id });
    };
    return (
        <BottomSheet title={event.title} onClose={onClose}>
            <RowGroup>
                <GroupedRow
                    icon="calendar"
                    title={formatLongDay(toDay(event.startsAt), today)}
                    subtitle={event.isRepeating ? `${time} · Repeats weekly` : time}
                />
                {event.location !== '' && <GroupedRow icon="location" title={event.location} />}
            </RowGroup>
            {event.notes !== '' && <AppText selectable>{event.notes}</AppText>}
            <EventReminderToggle />
            {isAdmin && (
                <Button
                    label="Edit event"
                    icon="create-outline"
                    variant="tinted"
                    onPress={openEditor}
                />
            )}
        </BottomSheet>
    );
};

export default EventSheet;

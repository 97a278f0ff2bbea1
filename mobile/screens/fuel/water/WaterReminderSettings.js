import { without } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { toDay } from '../../../../common/rules/days.js';
import {
    MAX_REMINDER_TIME_COUNT,
    toReminderDate,
} from '../../../../common/rules/waterReminders.js';
import GroupedRow from '../../../components/GroupedRow.js';
import IconButton from '../../../components/IconButton.js';
import RowGroup from '../../../components/RowGroup.js';
import { useServices } from '../../../src/context/ServicesContext.js';
import { useNotificationPermission } from '../../../src/hooks/useNotificationPermission.js';
import {
    selectIsChannelOn,
    selectWaterTimes,
    waterTimesChanged,
} from '../../../src/store/notificationSettings.js';
import { usePalette } from '../../../src/theme/index.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatClockTime } from '../../../src/utils/dateFormat.js';
import NotificationToggleRow from '../../shared/NotificationToggleRow.js';

const SUGGESTED_NEW_TIME = '12:30';

const createPickerState = ({ isVisible, editedTime }) => ({
    isVisible,
    editedTime,
    value: toReminderDate(toDay(Date.now()), editedTime ?? SUGGESTED_NEW_TIME),
});

/** A card with the switch for water reminders and, while they are on, their times. */
const WaterReminderSettings = ({ label }) => {
    const dispatch = useDispatch();
    const palette = usePalette();
    const { DateTimePicker } = useServices();
    const { permission } = useNotificationPermission();
    const isOn = useSelector((state) => selectIsChannelOn(state, 'water'));
    const times = useSelector(selectWaterTimes);
    const [picker, setPicker] = useState(() => createPickerState({ isVisible: false }));
    const areTimesShown = isOn && permission === 'granted';

    const showPicker = (editedTime) =>
        setPicker(createPickerState({ isVisible: true, editedTime }));
    const hidePicker = () => setPicker({ ...picker, isVisible: false });
    const saveTime = (date) => {
        hidePicker();
        dispatch(waterTimesChanged([...without(times, picker.editedTime), formatClockTime(date)]));
    };

    const renderTimeRow = (time) => (
        <GroupedRow
            key={time}
            icon="time-outline"
            tone="soft"
            title={time}
            aria-label={`Change the ${time} reminder`}
            onPress={() => showPicker(time)}
            action={
                times.length > 1 && (
                    <IconButton
                        icon="trash-outline"
                        label={`Remove the ${time} reminder`}
                        tone="faint"
                        size={20}
                        onPress={() => dispatch(waterTimesChanged(without(times, time)))}
                        style={styles.removeButton}
                    />
                )
            }
        />
    );

    return (
        <View>
            <RowGroup label={label}>
                <NotificationToggleRow
                    channel="water"
                    icon="water-outline"
                    tone={WATER.tone}
                    title="Water reminders"
                    subtitle="They stop for the day once you meet your target."
                />
                {areTimesShown && times.map(renderTimeRow)}
                {areTimesShown && times.length < MAX_REMINDER_TIME_COUNT && (
                    <GroupedRow
                        icon="add"
                        tone="accent"
                        title="Add a time"
                        titleTone="accent"
                        trailing={null}
                        onPress={() => showPicker()}
                    />
                )}
            </RowGroup>
            <DateTimePicker
                isVisible={picker.isVisible}
                mode="time"
                value={picker.value}
                colorScheme={palette.scheme}
                onConfirm={saveTime}
                onCancel={hidePicker}
            />
        </View>
    );
};

const styles = StyleSheet.create({ removeButton: { marginRight: -8 } });

export default WaterReminderSettings;

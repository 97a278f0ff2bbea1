import { createSlice } from '@reduxjs/toolkit';
import {
    DEFAULT_REMINDER_TIMES,
    normalizeReminderTimes,
} from '../../../common/rules/waterReminders.js';

/** Reminder settings stay on this phone. `channels` is keyed by the notifier's channel names. */
const notificationSettingsSlice = createSlice({
    name: 'notificationSettings',
    initialState: {
        channels: { rest: true, water: false, event: false },
        waterTimes: DEFAULT_REMINDER_TIMES,
    },
    reducers: {
        channelToggled: (settings, { payload: { channel, isOn } }) => {
            settings.channels[channel] = isOn;
        },
        waterTimesChanged: (settings, { payload: times }) => {
            settings.waterTimes = normalizeReminderTimes(times);
        },
    },
});

export const { channelToggled, waterTimesChanged } = notificationSettingsSlice.actions;
export const notificationSettingsReducer = notificationSettingsSlice.reducer;

export const selectIsChannelOn = (state, channel) => state.notificationSettings.channels[channel];
export const selectWaterTimes = (state) => state.notificationSettings.waterTimes;

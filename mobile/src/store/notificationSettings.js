import { createSlice } from '@reduxjs/toolkit';

/** Reminder settings stay on this phone. `channels` is keyed by the notifier's channel names. */
const notificationSettingsSlice = createSlice({
    name: 'notificationSettings',
    initialState: { channels: { rest: true, water: false, event: false } },
    reducers: {
        channelToggled: (settings, { payload: { channel, isOn } }) => {
            settings.channels[channel] = isOn;
        },
    },
});

export const { channelToggled } = notificationSettingsSlice.actions;
export const notificationSettingsReducer = notificationSettingsSlice.reducer;

export const selectIsChannelOn = (state, channel) => state.notificationSettings.channels[channel];

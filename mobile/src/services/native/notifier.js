import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AuthorizationStatus,
    TriggerType,
} from '@notifee/react-native';
import { asyncNoop, limitAsync } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

const ANDROID_CHANNELS = {
    rest: { name: 'Rest timer', importance: AndroidImportance.HIGH },
    water: { name: 'Water reminders', importance: AndroidImportance.DEFAULT },
    event: { name: 'Club events', importance: AndroidImportance.DEFAULT },
};
const SOUND_ONLY = { alert: false, banner: false, list: false, badge: false, sound: true };
const PERMISSION_REQUESTED_KEY = 'permissionRequested';
// Android 13 introduced the runtime permission. Earlier versions have only the Settings switch.
const ANDROID_PROMPT_API_LEVEL = 33;

const isGranted = (status) => status >= AuthorizationStatus.AUTHORIZED;

const selectAlarmType = async (channel) => {
    // Notifee silently drops an exact alarm that the system has not permitted.
    const { android } = await notifee.getNotificationSettings();
    return channel === 'rest' && android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
};

const scheduleNotification = async ({ id, channel, title, body, fireAt }) => {
    await notifee.createChannel({ id: channel, sound: 'default', ...ANDROID_CHANNELS[channel] });
    const alarmType = await selectAlarmType(channel);
    // Checked after the awaits, because Notifee throws for a timestamp that has passed.
    if (fireAt <= Date.now()) {
        return;
    }
    await notifee.createTriggerNotification(
        {
            id,
            title,
            body,
            android: {
                channelId: channel,
                smallIcon: 'ic_notification',
                sound: 'default',
                // Without a press action, tapping the notification does not open the app.
                pressAction: { id: 'default' },
            },
            ios: {
                sound: 'default',
                foregroundPresentationOptions: channel === 'rest' ? SOUND_ONLY : {},
            },
        },
        { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type: alarmType } },
    );
};

const cancelNotifications = async (idPrefix) => {
    // Pending ids are read first, so a notification that fires in between is still listed.
    const pendingIds = await notifee.getTriggerNotificationIds();
    const displayedIds = (await notifee.getDisplayedNotifications()).map(({ id }) => id);
    await notifee.cancelAllNotifications(
        [...pendingIds, ...displayedIds].filter((id) => id.startsWith(idPrefix)),
    );
};

/**
 * @param {import('../interfaces.js').Storage} storage Records that permission was requested.
 * @returns {import('../interfaces.js').Notifier}
 */
export const createNotifier = (storage) => {
    // Notifee warns about each background event that has no handler.
    notifee.onBackgroundEvent(asyncNoop);
    const runSerially = limitAsync((operation) => operation(), 1);

    const canPrompt = async (status) => {
        if (Platform.OS === 'ios') {
            return status === AuthorizationStatus.NOT_DETERMINED;
        }
        // Android reports DENIED both before the first prompt and after a refusal.
        const wasRequested = await storage.getItem(PERMISSION_REQUESTED_KEY);
        return Platform.Version >= ANDROID_PROMPT_API_LEVEL && !wasRequested;
    };

    return {
        getPermission: async () => {
            const { authorizationStatus } = await notifee.getNotificationSettings();
            if (isGranted(authorizationStatus)) {
                return 'granted';
            }
            return (await canPrompt(authorizationStatus)) ? 'undetermined' : 'denied';
        },
        requestPermission: async () => {
            const { authorizationStatus } = await notifee.requestPermission({
                badge: false,
                carPlay: false,
            });
            await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
            return isGranted(authorizationStatus) ? 'granted' : 'denied';
        },
        schedule: (notification) => runSerially(() => scheduleNotification(notification)),
        cancel: (idPrefix) => runSerially(() => cancelNotifications(idPrefix)),
        // Notifee's openNotificationSettings does nothing on iOS.
        openSettings: () =>
            Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    };
};

import { notifeeModule } from './support/nativeModules.js';
import { AlarmType, AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifier } from '../../mobile/src/services/native/notifier.js';
import { describeOnPlatform } from './support/describeOnPlatform.js';

let settings, pendingById, displayedIds, notifier;

const createNotification = (overrides) => ({
    id: 'rest',
    channel: 'rest',
    title: 'Rest is over',
    body: 'Time for your next set.',
    fireAt: Date.now() + 90_000,
    ...overrides,
});
const scheduleAll = (ids) =>
    Promise.all(ids.map((id) => notifier.schedule(createNotification({ id }))));
const getPendingIds = () => [...pendingById.keys()];

beforeEach(() => {
    settings = {
        authorizationStatus: AuthorizationStatus.DENIED,
        android: { alarm: AndroidNotificationSetting.ENABLED },
    };
    pendingById = new Map();
    displayedIds = [];
    notifeeModule.createChannel.mockResolvedValue();
    notifeeModule.getNotificationSettings.mockResolvedValue(settings);
    notifeeModule.requestPermission.mockResolvedValue(settings);
    notifeeModule.createTriggerNotification.mockImplementation(async (notification, trigger) => {
        pendingById.set(notification.id, { ...notification, trigger });
    });
    notifeeModule.getTriggerNotificationIds.mockImplementation(async () => getPendingIds());
    notifeeModule.getDisplayedNotifications.mockImplementation(async () =>
        displayedIds.map((id) => ({ id })),
    );
    notifeeModule.cancelAllNotificationsWithIds.mockImplementation(async (ids) => {
        ids.forEach((id) => pendingById.delete(id));
        displayedIds = displayedIds.filter((id) => !ids.includes(id));
    });

    const storedValues = new Map();
    notifier = createNotifier({
        getItem: async (key) => storedValues.get(key) ?? null,
        setItem: async (key, value) => storedValues.set(key, value),
    });
});

describe('schedule', () => {
    test('creates a trigger for fireAt with the given text', async () => {
        const notification = createNotification();
        await notifier.schedule(notification);
        expect(pendingById.get('rest')).toMatchObject({
            title: notification.title,
            body: notification.body,
            trigger: { timestamp: notification.fireAt },
        });
    });

    test('ignores a time that has passed', async () => {
        await notifier.schedule(createNotification({ fireAt: Date.now() }));
        expect(getPendingIds()).toEqual([]);
    });

    test('still works after a failed call', async () => {
        notifeeModule.createTriggerNotification.mockRejectedValueOnce(new Error('disk full'));
        await expect(scheduleAll(['first'])).rejects.toThrow('disk full');
        await scheduleAll(['second']);
        expect(getPendingIds()).toEqual(['second']);
    });
});

describe('cancel', () => {
    test('removes only the pending notifications with the prefix', async () => {
        await scheduleAll(['water:1', 'water:2', 'rest']);
        await notifier.cancel('water:');
        expect(getPendingIds()).toEqual(['rest']);
    });

    test('removes only the displayed notifications with the prefix', async () => {
        displayedIds = ['water:1', 'event:1'];
        await notifier.cancel('water:');
        expect(displayedIds).toEqual(['event:1']);
    });

    test('removes everything for an empty prefix', async () => {
        await scheduleAll(['water:1', 'rest']);
        await notifier.cancel('');
        expect(getPendingIds()).toEqual([]);
    });

    test('takes effect in call order when nothing is awaited', async () => {
        await Promise.all([
            scheduleAll(['water:old']),
            notifier.cancel('water:'),
            scheduleAll(['water:new']),
        ]);
        expect(getPendingIds()).toEqual(['water:new']);
    });
});

test.each([
    ['granted', AuthorizationStatus.AUTHORIZED],
    ['denied', AuthorizationStatus.DENIED],
])('reports %s once the prompt is answered', async (expected, authorizationStatus) => {
    settings.authorizationStatus = authorizationStatus;
    expect(await notifier.requestPermission()).toBe(expected);
    expect(await notifier.getPermission()).toBe(expected);
});

describeOnPlatform('ios', () => {
    test('permission is undetermined before the prompt', async () => {
        settings.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
        expect(await notifier.getPermission()).toBe('undetermined');
    });

    test.each([
        ['rest', false],
        ['water', true],
    ])('channel %s shows a foreground banner: %s', async (channel, expected) => {
        await notifier.schedule(createNotification({ id: channel, channel }));
        expect(pendingById.get(channel).ios.foregroundPresentationOptions).toMatchObject({
            alert: expected,
            banner: expected,
            sound: true,
        });
    });

    test("openSettings opens the app's page in Settings", async () => {
        await notifier.openSettings();
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describeOnPlatform('android', () => {
    const setApiLevel = (apiLevel) =>
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    test('permission is undetermined only until the first prompt', async () => {
        setApiLevel(33);
        expect(await notifier.getPermission()).toBe('undetermined');
        await notifier.requestPermission();
        expect(await notifier.getPermission()).toBe('denied');
    });

    test('permission is never undetermined on a version without a prompt', async () => {
        setApiLevel(32);
        expect(await notifier.getPermission()).toBe('denied');
    });

    test.each([
        ['rest', 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
        ['rest', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
        ['water', 'ENABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ])('channel %s with exact alarms %s uses %s', async (channel, alarmSetting, expected) => {
        settings.android.alarm = AndroidNotificationSetting[alarmSetting];
        await notifier.schedule(createNotification({ id: channel, channel }));
        expect(pendingById.get(channel).trigger.alarmManager.type).toBe(AlarmType[expected]);
    });

    test.each(['rest', 'water', 'event'])('creates channel %s and posts to it', async (channel) => {
        await notifier.schedule(createNotification({ id: channel, channel }));
        expect(notifeeModule.createChannel).toHaveBeenCalledWith(
            expect.objectContaining({ id: channel }),
        );
        expect(pendingById.get(channel).android.channelId).toBe(channel);
    });

    test("openSettings opens the app's notification settings", async () => {
        await notifier.openSettings();
        expect(notifeeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
    });
});

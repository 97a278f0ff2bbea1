// Import this before any adapter. It stubs only the native half of each library, so the library's
// own JavaScript, including its argument validation, still runs.
import { NativeModules } from 'react-native';

export const CACHES_DIRECTORY = '/caches';

const registerModule = (name, methodNames, constants = {}) => {
    NativeModules[name] = {
        ...constants,
        getConstants: () => constants,
        ...Object.fromEntries(
            [...methodNames, 'addListener', 'removeListeners'].map((method) => [method, jest.fn()]),
        ),
    };
    return NativeModules[name];
};

export const clipboardModule = registerModule('RNCClipboard', ['setString']);
export const datePickerModule = registerModule('RNCDatePicker', ['open', 'dismiss']);
export const fileSystemModule = registerModule(
    'ReactNativeFs',
    ['appendFile', 'exists', 'mkdir', 'unlink'],
    { CachesDirectoryPath: CACHES_DIRECTORY },
);
export const keychainModule = registerModule('RNKeychainManager', [
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
]);
export const netInfoModule = registerModule('RNCNetInfo', ['configure', 'getCurrentState']);
export const notifeeModule = registerModule('NotifeeApiModule', [
    'cancelAllNotificationsWithIds',
    'createChannel',
    'createTriggerNotification',
    'getDisplayedNotifications',
    'getNotificationSettings',
    'getTriggerNotificationIds',
    'openNotificationSettings',
    'requestPermission',
]);
export const shareModule = registerModule('RNShare', ['isBase64File', 'open']);

// Required at import time, but not called by any test.
['RNCMaterialDatePicker', 'RNCMaterialTimePicker', 'RNCTimePicker', 'RNCWebViewModule'].forEach(
    (name) => registerModule(name, []),
);

afterEach(() => jest.clearAllMocks());

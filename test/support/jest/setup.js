// React Native defines `self` at start-up, which its Jest preset skips.
global.self = global;

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Warnings that one library triggers in another. All others are still printed.
const IGNORED_WARNINGS = [
    'InteractionManager has been deprecated', // @react-navigation/stack
    "Deep imports from the 'react-native' package", // react-native-webview
    'DateTimePicker: `onChange` is deprecated', // react-native-modal-datetime-picker
    '[Reanimated] Dependencies should only be used on the web', // react-native-sortables
    '[Reanimated] animatedRef is not initialized', // react-native-sortables in a mocked ScrollView
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
    if (!IGNORED_WARNINGS.some((prefix) => String(message).startsWith(prefix))) {
        printWarning(message, ...details);
    }
};

const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveReanimated = require('react-native-reanimated/jest/resolver.js');

// Jest accepts one resolver, and both libraries need their own.
module.exports = (request, options) =>
    resolveReactNative(request, {
        ...options,
        defaultResolver: (innerRequest, innerOptions) =>
            resolveReanimated(innerRequest, {
                ...innerOptions,
                defaultResolver: options.defaultResolver,
            }),
    });

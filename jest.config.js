import path from 'node:path';

// Name prefixes of the packages that publish ES modules, JSX, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
    '@dr.pogodin',
    '@hookform',
    '@notifee',
    '@react-native',
    '@react-navigation',
    '@reduxjs',
    '@shopify/flash-list',
    '@tanstack',
    'echarts',
    'immer',
    'marked',
    'react-native',
    'react-redux',
    'standard-navigation',
    'uuid',
    'zrender',
];

const BABEL_OPTIONS = {
    configFile: path.join(import.meta.dirname, 'mobile/babel.config.cjs'),
    // Jest runs modules as CommonJS, which has neither `import()` nor `import.meta`.
    plugins: ['@babel/plugin-transform-dynamic-import', 'babel-plugin-transform-import-meta'],
};

const createProject = (platform) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/test/{screens,native}/**/*.test.js'],
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    transform: {
        '\\.(m?js|tsx?)$': ['babel-jest', BABEL_OPTIONS],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/support/jest/setup.js',
    ],
});

export default {
    projects: ['ios', 'android'].map(createProject),
    // A file's first test also pays for transforming the modules that React Native loads lazily.
    testTimeout: 60_000,
};

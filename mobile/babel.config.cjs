const { readApiUrl } = require('./buildSettings.cjs');

module.exports = (babel) => {
    // Metro selects the "production" environment for every bundle built with `--dev false`.
    const apiUrl = readApiUrl(process.env, { isRelease: babel.env('production') });
    return {
        presets: ['module:@react-native/babel-preset'],
        plugins: [
            ['transform-define', { CHALKBELL_API_URL: apiUrl }],
            // zod re-exports namespaces, which React Native's preset does not transform.
            '@babel/plugin-transform-export-namespace-from',
            // The worklets plugin must be last.
            'react-native-worklets/plugin',
        ],
    };
};

import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const IMPORT_ZONES = [
    { target: './common', from: ['./mobile', './backend', './dev', './test'] },
    { target: './mobile', from: ['./backend', './dev', './test'] },
    { target: './backend', from: ['./mobile', './dev', './test'] },
    {
        target: './mobile/components',
        from: [
            './mobile/screens',
            './mobile/src/api',
            './mobile/src/context',
            './mobile/src/hooks',
            './mobile/src/store',
            './mobile/src/sync',
        ],
        message: 'Components take props and the theme only.',
    },
    {
        target: [
            './mobile/App.js',
            './mobile/{components,navigation,screens}/**',
            './mobile/src/!(services)/**',
        ],
        from: './mobile/src/services/native',
        message: 'Only mobile/index.js imports native services.',
    },
    {
        target: ['./backend/routes', './backend/controllers', './backend/middleware'],
        from: ['./backend/models', './backend/database'],
        message: 'Models are injected through backend/app.js.',
    },
];

export default [
    { ignores: ['build/', 'mobile/android/', 'mobile/ios/'] },
    js.configs.recommended,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
        plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
        settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules', '\\.json$'] },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
            'import/default': 'error',
            'import/named': 'error',
            'import/no-duplicates': 'error',
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            // The plugin's resolver does not read package `exports`, so it checks relative paths.
            'import/no-unresolved': ['error', { ignore: ['^[^.]', '\\?'] }],
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['*.js', '**/*.cjs', 'backend/**', 'dev/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['mobile/**/*.js'],
        languageOptions: {
            globals: {
                __DEV__: 'readonly',
                AbortController: 'readonly',
                URLSearchParams: 'readonly',
                cancelAnimationFrame: 'readonly',
                clearInterval: 'readonly',
                clearTimeout: 'readonly',
                requestAnimationFrame: 'readonly',
                setInterval: 'readonly',
                setTimeout: 'readonly',
            },
        },
    },
    {
        files: ['dev/preview/**', 'test/bench/**', 'test/journeys/**', 'test/screenshots/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['test/native/**', 'test/screens/**', 'test/support/**'],
        languageOptions: { globals: globals.jest },
    },
];

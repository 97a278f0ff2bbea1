const buildSettings = require('../../mobile/buildSettings.cjs');

const readApiUrl = (value, isRelease) =>
    buildSettings.readApiUrl({ CHALKBELL_API_URL: value }, { isRelease });

test('a debug build defaults to the development server', () => {
    expect(readApiUrl(undefined, false)).toBe('http://localhost:3000');
});

test('surrounding spaces, host case and a trailing slash are normalised', () => {
    expect(readApiUrl(' https://School.example/chalkbell/ ', true)).toBe(
        'https://school.example/chalkbell',
    );
});

test.each([undefined, '', 'school.example', 'http://school.example'])(
    'a release build rejects %j',
    (value) => {
        expect(() => readApiUrl(value, true)).toThrow('CHALKBELL_API_URL must be an https: URL');
    },
);

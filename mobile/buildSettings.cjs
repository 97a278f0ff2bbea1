// The API that `npm run dev` starts.
const DEVELOPMENT_API_URL = 'http://localhost:3000';

/**
 * Returns the API base URL to compile into the bundle, without a trailing slash.
 *
 * @param {Record<string, string | undefined>} environment
 * @param {{ isRelease: boolean }} build
 */
const readApiUrl = (environment, { isRelease }) => {
    const value = environment.CHALKBELL_API_URL?.trim() || (isRelease ? '' : DEVELOPMENT_API_URL);
    const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
    const url = URL.parse(value);
    if (!protocols.includes(url?.protocol)) {
        throw new Error(
            `CHALKBELL_API_URL must be an ${protocols.join(' or ')} URL ` +
                `in a ${isRelease ? 'release' : 'debug'} build, but is "${value}".`,
        );
    }
    return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
};

module.exports = { readApiUrl };

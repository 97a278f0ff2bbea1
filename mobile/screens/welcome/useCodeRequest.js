import { requestSignInCode } from '../../src/api/auth.js';
import { useAppRuntime, useDevice } from '../../src/context/RuntimeContext.js';

/** Returns `requestCode({ purpose, email, displayName })`, which resolves with the stored request. */
export const useCodeRequest = () => {
    const { publicApiClient } = useAppRuntime();
    const [, updateDevice] = useDevice();
    return async (details) => {
        await requestSignInCode(publicApiClient, details.email);
        const codeRequest = { ...details, requestedAt: Date.now() };
        updateDevice({ codeRequest });
        return codeRequest;
    };
};

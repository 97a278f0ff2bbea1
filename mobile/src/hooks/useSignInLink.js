import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext.js';

const SIGN_IN_LINK = /^chalkbell:\/\/sign-in\/?\?((?:[\w.~*@+=&-]|%[0-7][\dA-F])+)$/i;

// The platform returns the launch link for the life of the process, long after its code is used.
const handledInitialUrls = new Set();

/** Calls `onCode(code)` when a sign-in link for `email` opens the app. Other links are ignored. */
export const useSignInLink = (email, onCode) => {
    const { links } = useServices();
    const handleUrl = useEffectEvent((url) => {
        const parameters = new URLSearchParams(url?.match(SIGN_IN_LINK)?.[1] ?? '');
        if (parameters.get('email') === email) {
            onCode(parameters.get('code'));
        }
    });
    useEffect(() => {
        links.getInitialUrl().then((url) => {
            if (!handledInitialUrls.has(url)) {
                handledInitialUrls.add(url);
                handleUrl(url);
            }
        });
        return links.subscribe((url) => handleUrl(url));
    }, [links]);
};

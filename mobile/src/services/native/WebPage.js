import { useEffect, useEffectEvent, useRef } from 'react';
import { WebView } from 'react-native-webview';

// WebView passes any URL outside `originWhitelist` to Linking.openURL. Listing every origin leaves
// the decision to `allowRequest`, which opens no other app.
const ALL_ORIGINS = ['*'];
const HTTPS_URL = /^https:\/\//i;
const EMPTY_FRAME_URL = /^about:(blank|srcdoc)$/;

/** @param {import('../interfaces.js').WebPageProps} props */
const WebPage = ({ url, onLoadEnd, onError }) => {
    const hasLoadedRef = useRef(false);
    // Android does not call onShouldStartLoadWithRequest for the initial URL.
    const isUrlAllowed = HTTPS_URL.test(url);

    const reportLoadEnd = () => {
        hasLoadedRef.current = true;
        onLoadEnd();
    };
    const reportFailure = () => {
        onError();
        reportLoadEnd();
    };
    const allowRequest = (request) => {
        const isAllowed = HTTPS_URL.test(request.url) || EMPTY_FRAME_URL.test(request.url);
        // A refused redirect of the initial URL leaves a blank page and raises no error event.
        if (!isAllowed && request.isTopFrame !== false && !hasLoadedRef.current) {
            reportFailure();
        }
        return isAllowed;
    };

    const reportRefusedUrl = useEffectEvent(reportFailure);
    useEffect(() => {
        if (!isUrlAllowed) {
            reportRefusedUrl();
        }
    }, [isUrlAllowed]);

    if (!isUrlAllowed) {
        return null;
    }
    return (
        <WebView
            source={{ uri: url }}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={allowRequest}
            incognito
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            dataDetectorTypes={['none']}
            mediaCapturePermissionGrantType="deny"
            onLoadEnd={reportLoadEnd}
            onError={onError}
            onContentProcessDidTerminate={reportFailure}
            onRenderProcessGone={reportFailure}
        />
    );
};

export default WebPage;

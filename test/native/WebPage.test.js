import './support/nativeModules.js';
import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import WebPage from '../../mobile/src/services/native/WebPage.js';

const PAPER_URL = 'https://journal.example/paper';
const onError = jest.fn();
const onLoadEnd = jest.fn();

const renderPage = (url = PAPER_URL) => {
    render(<WebPage url={url} onError={onError} onLoadEnd={onLoadEnd} />);
    return screen.UNSAFE_queryByType(WebView)?.props;
};

test('loads the URL in a single incognito window', () => {
    expect(renderPage()).toMatchObject({
        source: { uri: PAPER_URL },
        incognito: true,
        setSupportMultipleWindows: false,
    });
});

test('lists every origin, so WebView passes no URL to another app', () => {
    expect(renderPage().originWhitelist).toEqual(['*']);
});

test.each([
    ['https://journal.example/figure', true],
    ['about:blank', true],
    ['http://journal.example/figure', false],
    ['mailto:editor@journal.example', false],
    ['intent://open#Intent;end', false],
])('allows navigation to %s: %s', (url, expected) => {
    expect(renderPage().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('reports an error instead of loading an http URL', () => {
    expect(renderPage('http://journal.example/paper')).toBeUndefined();
    expect(onError).toHaveBeenCalledTimes(1);
});

test('ends the load with an error when the URL redirects to http', () => {
    renderPage().onShouldStartLoadWithRequest({ url: 'http://journal.example', isTopFrame: true });
    expect(onError).toHaveBeenCalledTimes(1);
    expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

test('reports no error for a refused link on a loaded page', () => {
    const webView = renderPage();
    webView.onLoadEnd();
    webView.onShouldStartLoadWithRequest({ url: 'tel:123', isTopFrame: true });
    expect(onError).not.toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'reports an error after %s',
    (eventName) => {
        renderPage()[eventName]();
        expect(onError).toHaveBeenCalledTimes(1);
    },
);

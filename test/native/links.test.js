import { Linking } from 'react-native';
import { links } from '../../mobile/src/services/native/links.js';

const LINK_URL = 'chalkbell://sign-in?code=abc';

test('returns the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(LINK_URL);
    expect(await links.getInitialUrl()).toBe(LINK_URL);
});

test('passes the URL of each event to the listener', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;
    handleEvent({ url: LINK_URL });
    expect(eventName).toBe('url');
    expect(listener).toHaveBeenCalledWith(LINK_URL);
});

test('unsubscribing removes the native subscription', () => {
    const remove = jest.fn();
    Linking.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = links.subscribe(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
});

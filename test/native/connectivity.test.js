import { netInfoModule } from './support/nativeModules.js';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from '../../mobile/src/services/native/connectivity.js';

const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('unexpected request'));
const listener = jest.fn();
let unsubscribe;

const emitState = (isConnected) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

beforeEach(async () => {
    netInfoModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    unsubscribe = createConnectivity().subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});

afterEach(() => unsubscribe());

test('reports a lost connection', () => {
    emitState(false);
    expect(listener).toHaveBeenLastCalledWith(false);
});

test('treats an unknown state as connected', () => {
    emitState(false);
    emitState(null);
    expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports nothing after unsubscribing', () => {
    unsubscribe();
    emitState(false);
    expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', () => {
    emitState(true);
    expect(fetchSpy).not.toHaveBeenCalled();
});

import { createContext, useContext, useSyncExternalStore } from 'react';
import { deviceChanged } from '../store/deviceStore.js';

export const AppRuntimeContext = createContext(null);
export const MemberRuntimeContext = createContext(null);

export const useAppRuntime = () => useContext(AppRuntimeContext);

export const useMemberRuntime = () => useContext(MemberRuntimeContext);

/** The signed-in member's API client: the first argument of every function in api/. */
export const useApiClient = () => useMemberRuntime().apiClient;

const subscribeToNothing = () => () => {};

/** `[device, updateDevice]` for the phone's own state. `device` is undefined until it is read. */
export const useDevice = () => {
    const runtime = useAppRuntime();
    const store = useSyncExternalStore(
        runtime.subscribe,
        () => runtime.getSnapshot().device?.store,
    );
    const device = useSyncExternalStore(
        store?.subscribe ?? subscribeToNothing,
        () => store?.getState().device,
    );
    return [device, (changedFields) => store.dispatch(deviceChanged(changedFields))];
};

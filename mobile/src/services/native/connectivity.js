import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../interfaces.js').Connectivity} */
export const createConnectivity = () => {
    // By default NetInfo polls a Google URL on iOS. Failed API calls already reveal a dead network.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        // `isConnected` is null while unknown, which must not stop requests from being attempted.
        subscribe: (listener) =>
            NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
};

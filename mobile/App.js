import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppRoot from './navigation/AppRoot.js';
import { AppRuntimeContext } from './src/context/RuntimeContext.js';
import { ServicesContext } from './src/context/ServicesContext.js';
import { useAppStateEffects } from './src/hooks/useAppStateEffects.js';
import { createAppRuntime } from './src/runtime/appRuntime.js';
import { assertServices } from './src/services/interfaces.js';

const App = ({ services }) => {
    const [runtime] = useState(() => {
        assertServices(services);
        return createAppRuntime(services);
    });
    useEffect(() => {
        runtime.launch();
        return () => {
            runtime.close();
        };
    }, [runtime]);
    useAppStateEffects(runtime);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <AppRuntimeContext value={runtime}>
                        <AppRoot />
                    </AppRuntimeContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;

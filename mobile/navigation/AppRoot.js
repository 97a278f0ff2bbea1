import { useSyncExternalStore } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import StorageErrorScreen from '../screens/welcome/StorageErrorScreen.js';
import { useAppRuntime } from '../src/context/RuntimeContext.js';
import { useThemePalette } from '../src/hooks/useThemePalette.js';
import { PaletteContext } from '../src/theme/index.js';
import MemberRoot from './MemberRoot.js';
import WelcomeStack from './WelcomeStack.js';

/** Applies the theme, and shows the signed-out or the signed-in app. */
const AppRoot = () => {
    const runtime = useAppRuntime();
    const { status, error, member } = useSyncExternalStore(runtime.subscribe, runtime.getSnapshot);
    const palette = useThemePalette();

    return (
        <PaletteContext value={palette}>
            <StatusBar barStyle={palette.scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <View style={[styles.root, { backgroundColor: palette.page }]}>
                {status === 'failed' && (
                    <StorageErrorScreen error={error} onRetry={runtime.launch} />
                )}
                {status === 'ready' && member && (
                    <MemberRoot key={member.memberId} member={member} />
                )}
                {status === 'ready' && !member && <WelcomeStack />}
            </View>
        </PaletteContext>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default AppRoot;

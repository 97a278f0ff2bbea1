import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useDevice } from '../context/RuntimeContext.js';
import { PALETTES } from '../theme/index.js';

/** The palette of the chosen theme, or of the system's until one is chosen. */
export const useThemePalette = () => {
    const [device] = useDevice();
    const theme = device?.theme ?? 'system';
    const systemScheme = useColorScheme();
    useEffect(() => {
        // Android's date dialogs and picker menus take no theme prop.
        if (Platform.OS === 'android') {
            Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
        }
    }, [theme]);
    return PALETTES[theme] ?? PALETTES[systemScheme] ?? PALETTES.light;
};

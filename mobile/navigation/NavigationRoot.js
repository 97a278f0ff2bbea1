import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import DialogHost from '../src/context/DialogHost.js';
import ToastHost from '../src/context/ToastHost.js';
import { usePalette } from '../src/theme/index.js';

const DOCUMENT_TITLE = { enabled: false };

/** The navigation container, with sheets and toasts above its screens. */
const NavigationRoot = ({ initialState, children }) => {
    const palette = usePalette();
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark: palette.scheme === 'dark',
            colors: { ...DefaultTheme.colors, background: palette.page },
        }),
        [palette],
    );
    return (
        <NavigationContainer
            theme={theme}
            initialState={initialState}
            documentTitle={DOCUMENT_TITLE}
        >
            <ToastHost>
                <DialogHost>{children}</DialogHost>
            </ToastHost>
        </NavigationContainer>
    );
};

export default NavigationRoot;

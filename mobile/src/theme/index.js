import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';

export { PALETTES };
export * from './typography.js';

export const GUTTER = 16;
export const SECTION_GAP = 20;
export const ROW_GAP = 10;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** Returns a hook that gives the styles of `buildStyles(palette)`, built once per palette. */
export const createThemedStyles = (buildStyles) => {
    const stylesByScheme = {};
    const useStyles = () => {
        const palette = usePalette();
        stylesByScheme[palette.scheme] ??= StyleSheet.create(buildStyles(palette));
        return stylesByScheme[palette.scheme];
    };
    return useStyles;
};

const TINT_ALPHA_HEX = '21'; // 13%

const createPalette = (colors) => ({
    ...colors,
    scrim: '#00000080',
    onFillTint: `${colors.onFill}${TINT_ALPHA_HEX}`,
    switchThumb: '#ffffff',
    onAvatar: '#ffffff',
    avatars: ['#6265f1', '#eb0d33', '#a56a07', '#0c875e', '#1e6ff5', '#8655f6'],
    tints: {
        brand: `${colors.brand}${TINT_ALPHA_HEX}`,
        accent: `${colors.accent}${TINT_ALPHA_HEX}`,
        success: `${colors.success}${TINT_ALPHA_HEX}`,
        warning: `${colors.warning}${TINT_ALPHA_HEX}`,
        danger: `${colors.danger}${TINT_ALPHA_HEX}`,
        text: colors.inset,
        soft: colors.inset,
    },
});

/** A component's `tone` prop is a key of the palette. */
export const PALETTES = {
    light: createPalette({
        scheme: 'light',
        page: '#f8f8f8',
        card: '#ffffff',
        inset: '#f0f0f0',
        border: '#e0e0e0',
        outline: '#909090',
        text: '#1a1a1a',
        soft: '#555555',
        faint: '#6d6d6d',
        brand: '#6200ee',
        accent: '#0062cb',
        success: '#2b742f',
        warning: '#8e5b06',
        danger: '#bf2727',
        onFill: '#ffffff',
    }),
    dark: createPalette({
        scheme: 'dark',
        page: '#0f0f0f',
        card: '#1c1c1e',
        inset: '#2c2c2e',
        border: '#2c2c2e',
        outline: '#757579',
        text: '#f2f2f7',
        soft: '#aeaeb2',
        faint: '#939396',
        brand: '#bb86fc',
        accent: '#4db6ff',
        success: '#30d158',
        warning: '#f59e0b',
        danger: '#ff594f',
        onFill: '#000000',
    }),
};

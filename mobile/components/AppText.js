import { mapValues } from 'es-toolkit';
import { memo } from 'react';
import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS, createThemedStyles } from '../src/theme/index.js';

const AppText = ({ variant = 'body', tone = 'text', isCentered = false, style, ...textProps }) => {
    const styles = useStyles();
    const toneStyles = useToneStyles();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[variant], toneStyles[tone], isCentered && styles.centered, style]}
            {...textProps}
        />
    );
};

const useStyles = createThemedStyles(() => ({
    ...TEXT_VARIANTS,
    centered: { textAlign: 'center' },
}));

const useToneStyles = createThemedStyles(({ scheme, avatars, tints, ...colorsByTone }) =>
    mapValues(colorsByTone, (color) => ({ color })),
);

export default memo(AppText);

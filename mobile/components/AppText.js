import { Text } from 'react-native';
import {
    MAX_FONT_SCALE,
    TEXT_VARIANTS,
    createThemedStyles,
    usePalette,
} from '../src/theme/index.js';

const AppText = ({ variant = 'body', tone = 'text', isCentered = false, style, ...textProps }) => {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                styles[variant],
                { color: palette[tone] },
                isCentered && styles.centered,
                style,
            ]}
            {...textProps}
        />
    );
};

const useStyles = createThemedStyles(() => ({
    ...TEXT_VARIANTS,
    centered: { textAlign: 'center' },
}));

export default AppText;

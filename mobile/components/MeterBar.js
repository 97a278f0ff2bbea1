import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { createThemedStyles, usePalette } from '../src/theme/index.js';

/** A decorative bar filled to `fraction`. Text beside it must give the figure. */
const MeterBar = ({ fraction, tone = 'accent', style }) => {
    const styles = useStyles();
    const palette = usePalette();
    const width = `${clamp(fraction, 0, 1) * 100}%`;
    return (
        <View aria-hidden style={[styles.track, style]}>
            <View style={[styles.fill, { width, backgroundColor: palette[tone] }]} />
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.inset },
    fill: { height: '100%', borderRadius: 4 },
}));

export default MeterBar;

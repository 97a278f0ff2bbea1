import { View } from 'react-native';
import { GUTTER, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';

/** A tinted band, straddled by `emblem`. It must be the first child of a Screen's content. */
const Hero = ({ emblem, emblemSize = 80, bandHeight = 88, title, subtitle, children }) => {
    const styles = useStyles();
    return (
        <View style={styles.hero}>
            <View style={[styles.band, { height: bandHeight, marginBottom: -emblemSize / 2 }]} />
            {emblem}
            <AppText variant="title" role="heading" isCentered style={styles.title}>
                {title}
            </AppText>
            <AppText tone="soft" isCentered>
                {subtitle}
            </AppText>
            {children}
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    hero: { alignItems: 'center', gap: 2 },
    band: {
        alignSelf: 'stretch',
        marginTop: -GUTTER,
        marginHorizontal: -GUTTER,
        backgroundColor: palette.tints.brand,
    },
    title: { marginTop: 10 },
}));

export default Hero;

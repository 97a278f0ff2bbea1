import { StyleSheet, View } from 'react-native';
import { GUTTER, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

/** A tinted band, straddled by `emblem`. It must be the first child of a Screen's content. */
const Hero = ({
    emblem,
    emblemSize = 80,
    bandHeight = 88,
    tone = 'brand',
    title,
    subtitle,
    children,
}) => {
    const bandStyle = {
        height: bandHeight,
        marginBottom: -emblemSize / 2,
        backgroundColor: usePalette().tints[tone],
    };
    return (
        <View style={styles.hero}>
            <View style={[styles.band, bandStyle]} />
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

const styles = StyleSheet.create({
    hero: { alignItems: 'center', gap: 2 },
    band: {
        alignSelf: 'stretch',
        marginTop: -GUTTER,
        marginHorizontal: -GUTTER,
    },
    title: { marginTop: 10 },
});

export default Hero;

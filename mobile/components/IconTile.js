import { StyleSheet, View } from 'react-native';
import { usePalette } from '../src/theme/index.js';
import Icon from './Icon.js';

const IconTile = ({ icon, tone = 'brand', size = 42, isFilled = false, isRound = false }) => {
    const palette = usePalette();
    const tileStyle = {
        width: size,
        height: size,
        borderRadius: Math.round(size * (isRound ? 0.5 : 0.3)),
        backgroundColor: isFilled ? palette[tone] : palette.tints[tone],
    };
    return (
        <View style={[styles.tile, tileStyle]}>
            <Icon name={icon} size={Math.round(size / 2)} tone={isFilled ? 'onFill' : tone} />
        </View>
    );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

export default IconTile;

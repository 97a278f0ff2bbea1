import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';

const abbreviateName = (name) =>
    name
        .trim()
        .split(/\s+/)
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

const Avatar = ({ name, size = 40 }) => {
    const { avatars } = usePalette();
    const colorIndex = sumBy([...name], (character) => character.codePointAt(0)) % avatars.length;
    const circleStyle = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: avatars[colorIndex],
    };
    return (
        <View aria-hidden style={[styles.circle, circleStyle]}>
            <AppText
                variant="rowTitle"
                tone="onAvatar"
                allowFontScaling={false}
                style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
            >
                {abbreviateName(name)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });

export default Avatar;

import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import { createThemedStyles } from '../../../src/theme/index.js';

const MIN_PLATE_HEIGHT = 36;
const MAX_PLATE_HEIGHT = 104;

/** One end of the bar with its plates. Decorative: the text under it lists them. */
const PlateDiagram = ({ plates, heaviestPlate }) => {
    const styles = useStyles();
    const getHeight = (plate) =>
        MIN_PLATE_HEIGHT + (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * Math.sqrt(plate / heaviestPlate);
    return (
        <Row gap={3} aria-hidden style={styles.diagram}>
            <View style={styles.bar} />
            <View style={styles.collar} />
            {plates.map((plate, index) => (
                <View key={index} style={[styles.plate, { height: getHeight(plate) }]}>
                    <AppText
                        variant="caption"
                        tone="onFill"
                        allowFontScaling={false}
                        numberOfLines={1}
                    >
                        {plate}
                    </AppText>
                </View>
            ))}
        </Row>
    );
};

const useStyles = createThemedStyles((palette) => ({
    diagram: { height: MAX_PLATE_HEIGHT, paddingLeft: 40 },
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: 12,
        borderRadius: 3,
        backgroundColor: palette.outline,
    },
    collar: { width: 10, height: 30, borderRadius: 3, backgroundColor: palette.outline },
    plate: {
        width: 30,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 6,
        backgroundColor: palette.brand,
    },
}));

export default PlateDiagram;

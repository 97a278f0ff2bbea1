import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../src/theme/index.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Row from './Row.js';

/** A row of `{ value, label }` tiles. */
const StatTiles = ({ stats }) => (
    <Row isWrapping style={styles.row}>
        {stats.map(({ value, label }) => (
            <Card
                key={label}
                accessible
                style={[styles.tile, { minWidth: `${90 / stats.length}%` }]}
            >
                <AppText variant="stat" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                    {value}
                </AppText>
                <AppText
                    variant="label"
                    tone="faint"
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                    {label}
                </AppText>
            </Card>
        ))}
    </Row>
);

const styles = StyleSheet.create({
    row: { alignItems: 'stretch' },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        borderRadius: 12,
        paddingVertical: 12,
        paddingHorizontal: 6,
    },
});

export default StatTiles;

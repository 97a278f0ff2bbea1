import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../src/theme/index.js';
import Segments from './Segments.js';

/** Segments above a pane that scrolls itself. */
const PinnedSegments = (segmentsProps) => (
    <View style={styles.bar}>
        <Segments {...segmentsProps} />
    </View>
);

const styles = StyleSheet.create({
    bar: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
});

export default PinnedSegments;

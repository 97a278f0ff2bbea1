import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row.js';
import { SECTION_GAP } from '../../../src/theme/index.js';

/** Two fields side by side, or stacked on a narrow phone. */
const FieldPair = ({ children }) => (
    <Row isWrapping gap={12} style={styles.row}>
        {Children.map(children, (field) => (
            <View style={styles.field}>{field}</View>
        ))}
    </Row>
);

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', rowGap: SECTION_GAP },
    field: { flexGrow: 1, flexBasis: 150 },
});

export default FieldPair;

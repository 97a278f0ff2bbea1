import { StyleSheet, View } from 'react-native';

const Row = ({ gap = 8, isWrapping = false, style, ...viewProps }) => (
    <View style={[styles.row, { gap }, isWrapping && styles.wrapping, style]} {...viewProps} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrapping: { flexWrap: 'wrap' },
});

export default Row;

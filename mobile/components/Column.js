import { StyleSheet, View } from 'react-native';

/** A vertical stack. `isFlexible` makes it take the space that its siblings leave. */
const Column = ({ gap = 0, isFlexible = false, style, ...viewProps }) => (
    <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />
);

const styles = StyleSheet.create({ flexible: { flex: 1 } });

export default Column;

import { ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../src/hooks/usePullToRefresh.js';
import { GUTTER, SECTION_GAP } from '../../src/theme/index.js';

const ScrollingPane = ({ onRefresh, children }) => (
    <ScrollView refreshControl={usePullToRefresh(onRefresh)} contentContainerStyle={styles.content}>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: GUTTER, gap: SECTION_GAP } });

export default ScrollingPane;

import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';

const LoadingState = ({ label = 'Loading…' }) => {
    const palette = usePalette();
    return (
        <Column gap={12} style={styles.container}>
            <ActivityIndicator size="large" color={palette.brand} aria-hidden />
            <AppText tone="soft" isCentered aria-live="polite">
                {label}
            </AppText>
        </Column>
    );
};

const styles = StyleSheet.create({ container: { alignItems: 'center', paddingVertical: 48 } });

export default LoadingState;

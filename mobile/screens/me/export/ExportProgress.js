import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import MeterBar from '../../../components/MeterBar.js';
import { usePalette } from '../../../src/theme/index.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

const BYTES_PER_KILOBYTE = 1000;

const describeDownload = (byteCount) =>
    byteCount > 0
        ? `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} kB so far`
        : 'Asking the server';

/** `progress` is a value that `exportFile` passed to `onProgress`. */
const ExportProgress = ({ progress: { stage, byteCount, fraction }, onCancel }) => {
    const palette = usePalette();
    const isDownloading = stage === 'download';

    return (
        <Card style={styles.card}>
            <ActivityIndicator color={palette.brand} aria-hidden />
            <Column isFlexible gap={4}>
                <AppText variant="strong" aria-live="polite">
                    {isDownloading ? 'Getting your data…' : 'Writing your file…'}
                </AppText>
                {!isDownloading && <MeterBar fraction={fraction} tone="brand" />}
                <AppText variant="meta" tone="soft">
                    {isDownloading ? describeDownload(byteCount) : `${Math.round(fraction * 100)}%`}
                </AppText>
            </Column>
            <Button label="Cancel" variant="plain" onPress={onCancel} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingRight: 0 },
});

export default ExportProgress;

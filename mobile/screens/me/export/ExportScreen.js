import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { listMissingData } from '../../../src/dataExport/missingData.js';
import { useExportSummaryQuery, useFileExport } from '../../../src/hooks/dataExport.js';
import { selectLastSyncedAt } from '../../../src/store/logs/selectors.js';
import { selectIsOffline } from '../../../src/store/status.js';
import ExportContents from './ExportContents.js';
import ExportOutcome from './ExportOutcome.js';
import ExportProgress from './ExportProgress.js';
import SpreadsheetRows from './SpreadsheetRows.js';

const ExportScreen = () => {
    const summary = useExportSummaryQuery().data;
    const isOffline = useSelector(selectIsOffline);
    const lastSyncedAt = useSelector(selectLastSyncedAt);
    const { state, isRunning, startExport, cancelExport } = useFileExport(summary);

    const missing = isOffline ? listMissingData(lastSyncedAt, summary) : (state.missing ?? []);

    const footer = isRunning ? (
        <ExportProgress progress={state} onCancel={cancelExport} />
    ) : (
        <Column gap={8}>
            {state.stage !== 'idle' && <ExportOutcome state={state} />}
            <Button label="Export my data" icon="share-outline" onPress={() => startExport()} />
        </Column>
    );

    return (
        <Screen title="Export my data" footer={footer}>
            <Column gap={4} style={styles.header}>
                <IconTile icon="download-outline" size={72} isRound />
                <AppText variant="title" role="heading" isCentered style={styles.title}>
                    Everything you've logged
                </AppText>
                <AppText tone="soft" isCentered>
                    One file, yours to keep. It includes what hasn't synced yet.
                </AppText>
            </Column>
            {missing.length > 0 && (
                <Notice
                    icon="cloud-offline-outline"
                    tone="warning"
                    title="Offline, your file leaves out"
                    message={missing.map((sentence) => `• ${sentence}`).join('\n')}
                />
            )}
            <ExportContents clubRecordCounts={summary?.counts} />
            <SpreadsheetRows onExport={startExport} />
            <AppText variant="meta" tone="faint" isCentered>
                Your file also holds your email, age, height and weight. Only share it with people
                you trust.
            </AppText>
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { alignItems: 'center', paddingTop: 8 },
    title: { marginTop: 8 },
});

export default ExportScreen;

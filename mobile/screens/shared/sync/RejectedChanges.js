import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import GroupedRow from '../../../components/GroupedRow.js';
import Notice from '../../../components/Notice.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useMemberRuntime } from '../../../src/context/RuntimeContext.js';
import { requeueEntries } from '../../../src/store/logs/actions.js';
import { selectRejectedEntries } from '../../../src/store/syncStatus.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';
import QueueEntryRow from './QueueEntryRow.js';

const MAX_LISTED_COUNT = 5;

const RejectedChange = ({ entry }) => {
    const dispatch = useDispatch();
    const dialogs = useDialogs();
    const { discardChange } = useMemberRuntime();
    const promptDiscard = () =>
        dialogs.showConfirmation({
            title: 'Discard this change?',
            message:
                "It's only on this phone, so you can't get it back. If your account has an earlier version, you'll see that one again.",
            options: [
                { label: 'Discard change', tone: 'danger', onPress: () => discardChange(entry) },
            ],
            cancelLabel: 'Keep it',
        });
    const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button };
    return (
        <View>
            <QueueEntryRow entry={entry} />
            <Column gap={10} style={styles.details}>
                <Notice tone="danger" icon="alert-circle" message={entry.record.rejection} />
                <Row isWrapping>
                    <Button
                        label="Try again"
                        onPress={() => dispatch(requeueEntries([entry]))}
                        {...buttonProps}
                    />
                    <Button
                        label="Discard"
                        tone="danger"
                        onPress={promptDiscard}
                        {...buttonProps}
                    />
                </Row>
            </Column>
        </View>
    );
};

const RejectedChanges = () => {
    const entries = useSelector(selectRejectedEntries);
    const unlistedCount = entries.length - MAX_LISTED_COUNT;
    return (
        entries.length > 0 && (
            <RowGroup label="The server didn't accept">
                {entries.slice(0, MAX_LISTED_COUNT).map((entry) => (
                    <RejectedChange key={entry.record.id} entry={entry} />
                ))}
                {unlistedCount > 0 && (
                    <GroupedRow
                        title={`And ${formatNumber(unlistedCount)} more`}
                        subtitle="Retry now sends them all again."
                    />
                )}
            </RowGroup>
        )
    );
};

const styles = StyleSheet.create({
    details: { paddingHorizontal: 14, paddingBottom: 14 },
    button: { flexGrow: 1 },
});

export default RejectedChanges;

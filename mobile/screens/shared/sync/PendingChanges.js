import { useSelector } from 'react-redux';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import {
    selectPendingCount,
    selectPendingCountsByType,
    selectPendingEntries,
} from '../../../src/store/syncStatus.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';
import QueueEntryRow from './QueueEntryRow.js';
import { RECORD_TYPE_LABELS } from './syncText.js';

const GROUP_LABEL = 'Waiting to sync';
const MAX_LISTED_COUNT = 8;

const PendingEntryList = () => (
    <RowGroup label={GROUP_LABEL}>
        {useSelector(selectPendingEntries).map((entry) => (
            <QueueEntryRow key={entry.record.id} entry={entry} />
        ))}
    </RowGroup>
);

const PendingCountList = () => (
    <RowGroup label={GROUP_LABEL}>
        {Object.entries(useSelector(selectPendingCountsByType))
            .filter(([, count]) => count > 0)
            .map(([type, count]) => (
                <GroupedRow
                    key={type}
                    icon={RECORD_TYPE_LABELS[type].icon}
                    tone={RECORD_TYPE_LABELS[type].tone}
                    title={RECORD_TYPE_LABELS[type].plural}
                    value={formatNumber(count)}
                />
            ))}
    </RowGroup>
);

/** Lists a short queue change by change, and a long one as a count per record type. */
const PendingChanges = () => {
    const pendingCount = useSelector(selectPendingCount);
    if (pendingCount === 0) {
        return null;
    }
    return pendingCount <= MAX_LISTED_COUNT ? <PendingEntryList /> : <PendingCountList />;
};

export default PendingChanges;

import { useState } from 'react';
import { useSelector } from 'react-redux';
import GroupedRow from '../../../components/GroupedRow.js';
import SyncSheet from './SyncSheet.js';
import { selectSyncHeadline } from './syncText.js';

/** A row for a RowGroup that gives the sync status and opens the sync sheet. */
const SyncStatusRow = () => {
    const { icon, tone, title } = useSelector(selectSyncHeadline);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <GroupedRow
                icon={`${icon}-outline`}
                tone={tone}
                title="Sync"
                subtitle={title}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

export default SyncStatusRow;

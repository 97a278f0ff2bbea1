import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { useNow } from '../../../src/hooks/useNow.js';
import { selectLastSyncedAt } from '../../../src/store/logs/selectors.js';
import { formatRelativeTime } from '../../../src/utils/dateFormat.js';
import { selectSyncHeadline } from './syncText.js';

const REFRESH_INTERVAL_MS = 30_000;

const SyncSummary = () => {
    const { icon, tone, title } = useSelector(selectSyncHeadline);
    const lastSyncedAt = useSelector(selectLastSyncedAt);
    const now = useNow(REFRESH_INTERVAL_MS);
    return (
        <Row gap={12}>
            <IconTile icon={icon} tone={tone} size={52} isRound />
            <Column isFlexible gap={2}>
                <AppText variant="section" aria-live="polite">
                    {title}
                </AppText>
                <AppText variant="meta" tone="soft">
                    {lastSyncedAt
                        ? `Last synced: ${formatRelativeTime(lastSyncedAt, now)}`
                        : "This phone hasn't finished its first sync"}
                </AppText>
            </Column>
        </Row>
    );
};

export default SyncSummary;

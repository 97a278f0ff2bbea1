import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import { useDelayedFlag } from '../../../src/hooks/useDelayedFlag.js';
import { selectQueueLength } from '../../../src/store/logs/selectors.js';
import { selectSyncStatus } from '../../../src/store/syncStatus.js';
import { createThemedStyles } from '../../../src/theme/index.js';
import SyncSheet from './SyncSheet.js';
import { selectSyncHeadline } from './syncText.js';

// Longer than a normal sync, so that the button does not appear after every tap.
const PENDING_DELAY_MS = 4000;
const MAX_BADGE_COUNT = 99;

const formatBadgeText = (queueLength) =>
    queueLength > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(queueLength || '!');

/** A top-bar button that opens the sync sheet. It is absent while sync needs no attention. */
const SyncButton = () => {
    const styles = useStyles();
    const status = useSelector(selectSyncStatus);
    const queueLength = useSelector(selectQueueLength);
    const { title } = useSelector(selectSyncHeadline);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isOverdue = useDelayedFlag(queueLength > 0, PENDING_DELAY_MS);
    const hasFailed =
        status === 'rejected' || status === 'failed' || (status === 'offline' && queueLength > 0);
    return (
        <>
            {(isOverdue || hasFailed) && (
                <View>
                    <IconButton
                        icon={
                            status === 'offline' ? 'cloud-offline-outline' : 'cloud-upload-outline'
                        }
                        label={`Sync: ${title}`}
                        onPress={() => setIsSheetOpen(true)}
                    />
                    <View
                        aria-hidden
                        style={[styles.badge, status === 'rejected' && styles.rejectedBadge]}
                    >
                        <AppText variant="caption" tone="onFill" allowFontScaling={false}>
                            {formatBadgeText(queueLength)}
                        </AppText>
                    </View>
                </View>
            )}
            {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

const useStyles = createThemedStyles((palette) => ({
    badge: {
        position: 'absolute',
        top: 2,
        right: 0,
        minWidth: 17,
        paddingHorizontal: 4,
        paddingVertical: 1,
        borderRadius: 9,
        alignItems: 'center',
        backgroundColor: palette.warning,
        pointerEvents: 'none',
    },
    rejectedBadge: { backgroundColor: palette.danger },
}));

export default SyncButton;

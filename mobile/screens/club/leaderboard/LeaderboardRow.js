import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Avatar from '../../../components/Avatar.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import MeterBar from '../../../components/MeterBar.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import { TABULAR_FIGURES, createThemedStyles } from '../../../src/theme/index.js';
import { formatCount, formatNumber } from '../../../src/utils/numberFormat.js';

const LAST_PODIUM_RANK = 3;

const LeaderboardRow = ({ row: { rank, displayName, value }, isOwn, metricDisplay, fraction }) => {
    const styles = useStyles();
    const isOnPodium = rank <= LAST_PODIUM_RANK;
    const spokenName = isOwn ? `${displayName} (you)` : displayName;
    return (
        <Card
            accessible
            role="group"
            aria-label={`Rank ${rank}, ${spokenName}, ${formatCount(value, metricDisplay.unit)}`}
            style={[styles.card, isOwn && styles.ownCard]}
        >
            <View style={[styles.rank, isOnPodium && styles.podiumRank]}>
                <AppText variant="rowTitle" tone={isOnPodium ? 'warning' : 'soft'}>
                    {rank}
                </AppText>
            </View>
            <Avatar name={displayName} size={36} />
            <Column isFlexible gap={6}>
                <Row gap={6}>
                    <AppText variant="strong" style={styles.name}>
                        {displayName}
                    </AppText>
                    {isOwn && <Pill label="You" tone="accent" />}
                    <AppText variant="section" style={styles.value}>
                        {formatNumber(value)}
                    </AppText>
                </Row>
                <MeterBar fraction={fraction} tone={metricDisplay.tone} style={styles.meter} />
            </Column>
        </Card>
    );
};

const useStyles = createThemedStyles((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: 14,
        paddingVertical: 12,
        paddingLeft: 12,
    },
    ownCard: { borderColor: palette.accent },
    rank: {
        minWidth: 30,
        minHeight: 30,
        borderRadius: 9,
        alignItems: 'center',
        justifyContent: 'center',
    },
    podiumRank: { backgroundColor: palette.tints.warning },
    name: { flexShrink: 1 },
    value: { marginLeft: 'auto', flexShrink: 0, ...TABULAR_FIGURES },
    meter: { height: 6 },
}));

export default LeaderboardRow;

import moment from 'moment';
import AppText from '../../../components/AppText.js';
import GroupedRow from '../../../components/GroupedRow.js';
import { formatCount, formatNumber } from '../../../src/utils/numberFormat.js';

/** The member's standing among `rows`. `isEligible` is false for a challenge they haven't joined. */
const OwnRankRow = ({ rows, ownRow, unit, isEligible, onFind }) => {
    if (!ownRow) {
        return (
            <GroupedRow
                icon="person"
                tone="accent"
                title="You're not on this board"
                subtitle={
                    isEligible
                        ? 'What you log for these dates counts as soon as it syncs.'
                        : 'It ranks the members who joined the challenge.'
                }
            />
        );
    }
    const isTied = rows.some((row) => row !== ownRow && row.rank === ownRow.rank);
    const ordinal = moment.localeData().ordinal(ownRow.rank);
    return (
        <GroupedRow
            icon="person"
            tone="accent"
            title={`You're ${isTied ? 'joint ' : ''}${ordinal} of ${formatNumber(rows.length)}`}
            subtitle={formatCount(ownRow.value, unit)}
            trailing={
                <AppText variant="metaStrong" tone="accent">
                    Find me
                </AppText>
            }
            onPress={onFind}
        />
    );
};

export default OwnRankRow;

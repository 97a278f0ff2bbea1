import { useState } from 'react';
import { useSelector } from 'react-redux';
import { filterMembersByName } from '../../../common/rules/membership.js';
import AppText from '../../components/AppText.js';
import Avatar from '../../components/Avatar.js';
import Column from '../../components/Column.js';
import GroupedRow from '../../components/GroupedRow.js';
import RadioMark from '../../components/RadioMark.js';
import RowGroup from '../../components/RowGroup.js';
import SearchField from '../../components/SearchField.js';
import { useMembersQuery } from '../../src/hooks/members.js';
import { selectUser } from '../../src/store/account.js';
import { formatNumber } from '../../src/utils/numberFormat.js';

const MAX_ROW_COUNT = 5;

/**
 * Chooses the member who takes over as admin, longest-standing first. `value` is a member id or
 * undefined. Render it when `useNeedsSuccessor()` is true.
 */
const SuccessorPicker = ({ value, onChange }) => {
    const { data: members = [] } = useMembersQuery();
    const userId = useSelector(selectUser).id;
    const [searchText, setSearchText] = useState('');
    const candidates = members.filter(({ id }) => id !== userId);
    const matches = filterMembersByName(candidates, searchText);
    const firstMatches = matches.slice(0, MAX_ROW_COUNT);
    // The selected member stays in view whatever the search.
    const rows = candidates.filter(
        (member) => member.id === value || firstMatches.includes(member),
    );
    const omittedCount = matches.filter((member) => !rows.includes(member)).length;

    return (
        <Column gap={8}>
            {candidates.length > MAX_ROW_COUNT && (
                <SearchField label="Search members" value={searchText} onChange={setSearchText} />
            )}
            {rows.length > 0 && (
                <Column role="radiogroup" aria-label="New admin">
                    <RowGroup>
                        {rows.map(({ id, displayName }) => (
                            <GroupedRow
                                key={id}
                                role="radio"
                                aria-checked={id === value}
                                leading={<Avatar name={displayName} size={32} />}
                                title={displayName}
                                trailing={<RadioMark isChecked={id === value} />}
                                onPress={() => onChange(id)}
                            />
                        ))}
                    </RowGroup>
                </Column>
            )}
            {matches.length === 0 && (
                <AppText variant="meta" tone="soft">
                    Nobody in the club has that name.
                </AppText>
            )}
            {omittedCount > 0 && (
                <AppText variant="meta" tone="soft">
                    Search to find {formatNumber(omittedCount)} more.
                </AppText>
            )}
        </Column>
    );
};

export default SuccessorPicker;

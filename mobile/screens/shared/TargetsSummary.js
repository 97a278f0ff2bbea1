import { useSelector } from 'react-redux';
import { GRAM } from '../../../common/rules/units.js';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import GroupedRow from '../../components/GroupedRow.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import { selectTargets } from '../../src/store/account.js';
import { selectUnits } from '../../src/store/preferences.js';
import { MACROS, WATER } from '../../src/theme/nutrients.js';
import { formatNumber, formatQuantity } from '../../src/utils/numberFormat.js';

const TargetsSummary = () => {
    const targets = useSelector(selectTargets);
    const units = useSelector(selectUnits);
    return (
        <Column gap={8}>
            <RowGroup label="Each day">
                {[WATER, ...MACROS].map(({ key, label, icon, tone }) => (
                    <GroupedRow
                        key={key}
                        icon={icon}
                        tone={tone}
                        title={label}
                        value={formatQuantity(
                            targets[key],
                            key === WATER.key ? units.volume : GRAM,
                            0,
                        )}
                    />
                ))}
            </RowGroup>
            <AppText variant="meta" tone="faint" isCentered>
                Energy: about {formatNumber(targets.kcal)} kcal
            </AppText>
            <Notice message="These are estimates, not limits. The formula was made for adults, and a growing body often needs more." />
        </Column>
    );
};

export default TargetsSummary;

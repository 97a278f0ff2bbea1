import Column from '../../../components/Column.js';
import FieldFrame from '../../../components/FieldFrame.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RadioMark from '../../../components/RadioMark.js';
import RowGroup from '../../../components/RowGroup.js';

const REASONS = [
    { title: 'Bullying or unkind', icon: 'sad-outline' },
    { title: "About someone's body or weight", icon: 'body-outline' },
    { title: 'Rude, hateful or sexual', icon: 'hand-left-outline' },
    { title: 'Someone could get hurt', icon: 'warning-outline' },
    { title: 'Shares private details', icon: 'lock-open-outline' },
    { title: 'Pretending to be someone else', icon: 'people-outline' },
    { title: 'Spam or something else', icon: 'help-circle-outline' },
];

/** The choice of a report's reason. `value` is the reason's text. */
const ReasonField = ({ label, error, value, onChange }) => (
    <FieldFrame label={label} error={error}>
        <Column role="radiogroup" aria-label={label}>
            <RowGroup>
                {REASONS.map(({ title, icon }) => (
                    <GroupedRow
                        key={title}
                        role="radio"
                        aria-checked={title === value}
                        icon={icon}
                        title={title}
                        trailing={<RadioMark isChecked={title === value} />}
                        onPress={() => onChange(title)}
                    />
                ))}
            </RowGroup>
        </Column>
    </FieldFrame>
);

export default ReasonField;

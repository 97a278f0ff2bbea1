import GroupedRow from '../../components/GroupedRow.js';
import RowGroup from '../../components/RowGroup.js';

/** A card of read-only `{ icon, tone, title, subtitle }` rows. */
const InfoList = ({ label, items }) => (
    <RowGroup label={label}>
        {items.map((item) => (
            <GroupedRow key={item.title} {...item} />
        ))}
    </RowGroup>
);

export default InfoList;

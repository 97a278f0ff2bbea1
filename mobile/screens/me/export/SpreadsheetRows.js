import GroupedRow from '../../../components/GroupedRow.js';
import Icon from '../../../components/Icon.js';
import RowGroup from '../../../components/RowGroup.js';

const ROW_PROPS_BY_TABLE = {
    sets: { icon: 'barbell-outline', title: 'Sets as a spreadsheet' },
    water: { icon: 'water-outline', tone: 'accent', title: 'Water as a spreadsheet' },
    food: { icon: 'restaurant-outline', tone: 'success', title: 'Food as a spreadsheet' },
};

const SpreadsheetRows = ({ onExport }) => (
    <RowGroup label="CSV files">
        {Object.entries(ROW_PROPS_BY_TABLE).map(([tableName, rowProps]) => (
            <GroupedRow
                key={tableName}
                trailing={<Icon name="share-outline" tone="accent" />}
                onPress={() => onExport(tableName)}
                {...rowProps}
            />
        ))}
    </RowGroup>
);

export default SpreadsheetRows;

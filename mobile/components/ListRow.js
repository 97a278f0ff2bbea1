import { StyleSheet } from 'react-native';
import Card from './Card.js';
import IconTile from './IconTile.js';
import RowContent from './RowContent.js';

/** A row that is its own card. See RowContent for the other props. */
const ListRow = ({ icon, tone, ...rowProps }) => (
    <Card style={styles.card}>
        <RowContent
            leading={icon && <IconTile icon={icon} tone={tone} />}
            titleVariant="rowTitle"
            style={styles.content}
            {...rowProps}
        />
    </Card>
);

const styles = StyleSheet.create({
    card: { borderRadius: 14, padding: 0 },
    content: { minHeight: 66, paddingVertical: 12 },
});

export default ListRow;

import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import RowContent from './RowContent.js';

/** A row of a RowGroup. `value` is trailing text. See RowContent for the other props. */
const GroupedRow = ({ icon, tone, value, ...rowProps }) => (
    <RowContent
        leading={icon && <IconTile icon={icon} tone={tone} size={32} />}
        titleVariant="strong"
        titleTone={tone === 'danger' ? 'danger' : 'text'}
        trailing={value === undefined ? undefined : <AppText variant="rowTitle">{value}</AppText>}
        style={styles.content}
        {...rowProps}
    />
);

const styles = StyleSheet.create({ content: { minHeight: 54, paddingVertical: 10 } });

export default GroupedRow;

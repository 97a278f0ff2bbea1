import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GUTTER, ROW_GAP } from '../src/theme/index.js';
import ListCell from './ListCell.js';

const FIXED_SCROLL_POSITION = { disabled: true };

const Separator = () => <View style={styles.separator} />;

const getItemId = (item) => item.id;

/** A FlashList for a Screen that is not scrollable. `isFlush` drops the gutter and row gap. */
const ItemList = ({ isFlush = false, ...listProps }) => (
    <FlashList
        keyExtractor={getItemId}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={isFlush ? undefined : Separator}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={isFlush ? undefined : styles.content}
        {...listProps}
    />
);

const styles = StyleSheet.create({
    content: { padding: GUTTER },
    separator: { height: ROW_GAP },
});

export default ItemList;

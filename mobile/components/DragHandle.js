import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { TOUCH_TARGET } from '../src/theme/index.js';
import Icon from './Icon.js';

/** Hidden from screen readers: the item's menu offers Move up and Move down. */
const DragHandle = () => (
    <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-two-outline" size={22} tone="faint" />
        </View>
    </Sortable.Handle>
);

const styles = StyleSheet.create({
    handle: { width: TOUCH_TARGET, paddingVertical: 11, alignItems: 'center' },
});

export default DragHandle;

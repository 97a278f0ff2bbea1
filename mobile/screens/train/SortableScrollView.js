import Animated from 'react-native-reanimated';
import ScrollContent from '../../components/ScrollContent.js';

/** The scroll view around a SortableColumn, which scrolls it by `ref` during a drag. */
const SortableScrollView = (scrollProps) => (
    <ScrollContent as={Animated.ScrollView} {...scrollProps} />
);

export default SortableScrollView;

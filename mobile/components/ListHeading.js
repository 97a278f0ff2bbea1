import { StyleSheet } from 'react-native';
import { GUTTER } from '../src/theme/index.js';
import AppText from './AppText.js';

/** A heading between the rows of a flush ItemList. */
const ListHeading = ({ title }) => (
    <AppText variant="label" tone="faint" role="heading" style={styles.heading}>
        {title}
    </AppText>
);

const styles = StyleSheet.create({
    heading: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8 },
});

export default ListHeading;

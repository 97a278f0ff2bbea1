import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';

const ContentRow = ({ detail, isPublished, hasBackup, ...rowProps }) => (
    <ListRow {...rowProps}>
        <Row isWrapping gap={6} style={styles.details}>
            {isPublished ? (
                <Pill label="Published" tone="success" />
            ) : (
                <Pill label="Draft" tone="soft" />
            )}
            {hasBackup && <Pill label="Unsaved changes" tone="warning" />}
            <AppText variant="meta" tone="soft" numberOfLines={1}>
                {detail}
            </AppText>
        </Row>
    </ListRow>
);

const styles = StyleSheet.create({ details: { marginTop: 2 } });

export default ContentRow;

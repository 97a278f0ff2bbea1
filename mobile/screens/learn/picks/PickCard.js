import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getSummaryExcerpt } from '../../../../common/rules/pickSummary.js';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import Touchable from '../../../components/Touchable.js';
import { ROUTES } from '../../../navigation/routes.js';
import PaperLinkRow from './PaperLinkRow.js';

const PickCard = ({ pick }) => {
    const navigation = useNavigation();
    return (
        <RowGroup>
            <Touchable
                onPress={() => navigation.navigate(ROUTES.pick, { pickId: pick.id })}
                style={styles.summary}
            >
                <Row gap={12}>
                    <IconTile icon="flask" tone="accent" />
                    <AppText variant="rowTitle" style={styles.title}>
                        {pick.title}
                    </AppText>
                    <Icon name="chevron-forward" size={18} tone="faint" />
                </Row>
                <AppText tone="soft" numberOfLines={3}>
                    {getSummaryExcerpt(pick.summary)}
                </AppText>
            </Touchable>
            <PaperLinkRow title={pick.title} paperUrl={pick.paperUrl} />
        </RowGroup>
    );
};

const styles = StyleSheet.create({ summary: { padding: 16, gap: 12 }, title: { flex: 1 } });

export default PickCard;

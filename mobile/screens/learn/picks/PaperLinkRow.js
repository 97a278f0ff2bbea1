import { StyleSheet } from 'react-native';
import { parseHttpsUrl } from '../../../../common/rules/httpsLinks.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { useOpenLink } from '../useOpenLink.js';

/** The host of `paperUrl` and "Read paper". Renders nothing unless it is an https link. */
const PaperLinkRow = ({ title, paperUrl }) => {
    const openLink = useOpenLink();
    const link = parseHttpsUrl(paperUrl);
    return (
        link && (
            <Row gap={6} style={styles.row}>
                <Icon name="globe-outline" size={16} tone="faint" />
                <AppText variant="meta" tone="soft" style={styles.host}>
                    {link.host}
                </AppText>
                <Button
                    label="Read paper"
                    accessibilityHint={title}
                    variant="tinted"
                    isCompact
                    onPress={() => openLink(link.url)}
                />
            </Row>
        )
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: 16, paddingVertical: 10 },
    host: { flex: 1 },
});

export default PaperLinkRow;

import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useServices } from '../../src/context/ServicesContext.js';
import { useToaster } from '../../src/context/ToastHost.js';

const InviteCodeCard = ({ inviteCode, children }) => {
    const { clipboard } = useServices();
    const toaster = useToaster();
    const copyCode = async () => {
        await clipboard.copyText(inviteCode);
        toaster.showSuccess('Code copied');
    };
    return (
        <Card style={styles.card}>
            <AppText variant="label" tone="faint">
                Invite code
            </AppText>
            <AppText variant="title" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
                {inviteCode}
            </AppText>
            <Button
                label="Copy code"
                icon="copy-outline"
                variant="tinted"
                isCompact
                onPress={copyCode}
            />
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: 8 },
    code: { letterSpacing: 3 },
});

export default InviteCodeCard;

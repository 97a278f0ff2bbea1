import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import CountBadge from '../../components/CountBadge.js';
import IconButton from '../../components/IconButton.js';
import { ROUTES } from '../../navigation/routes.js';
import { useResolvableItemCount } from '../../src/hooks/reports.js';

const AdminToolsButton = () => {
    const navigation = useNavigation();
    const itemCount = useResolvableItemCount();
    return (
        <View>
            <IconButton
                icon="shield-checkmark-outline"
                label={itemCount > 0 ? `Admin tools, ${itemCount} to review` : 'Admin tools'}
                onPress={() => navigation.navigate(ROUTES.adminTools)}
            />
            <CountBadge count={itemCount} style={styles.badge} />
        </View>
    );
};

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 0, right: 0 } });

export default AdminToolsButton;

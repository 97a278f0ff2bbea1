import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/IconButton.js';
import { ROUTES } from '../../navigation/routes.js';

const AdminToolsButton = () => {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="shield-checkmark-outline"
            label="Admin tools"
            onPress={() => navigation.navigate(ROUTES.adminTools)}
        />
    );
};

export default AdminToolsButton;

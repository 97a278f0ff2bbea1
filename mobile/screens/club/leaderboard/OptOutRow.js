import { useNavigation } from '@react-navigation/native';
import GroupedRow from '../../../components/GroupedRow.js';
import { TABS } from '../../../navigation/routes.js';

const OptOutRow = () => {
    const navigation = useNavigation();
    return (
        <GroupedRow
            icon="eye-off"
            tone="accent"
            title="You're hidden from leaderboards"
            subtitle="“Hide me from leaderboards” is on in the Me tab, so nobody sees your name or your count here."
            onPress={() => navigation.navigate(TABS.me)}
        />
    );
};

export default OptOutRow;

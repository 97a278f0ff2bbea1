import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import { ROUTES } from '../../../navigation/routes.js';
import { METRIC_DISPLAYS, formatDayRange } from '../../../src/utils/challengeFormat.js';
import { formatCount } from '../../../src/utils/numberFormat.js';

const EditableChallengeRow = ({ challenge, today }) => {
    const navigation = useNavigation();
    const { icon, tone, unit } = METRIC_DISPLAYS[challenge.metric];
    return (
        <ListRow
            icon={icon}
            tone={tone}
            title={challenge.title}
            subtitle={`${formatCount(challenge.goal, unit)} · ${formatDayRange(challenge, today)}`}
            onPress={() => navigation.navigate(ROUTES.challengeEditor, { challenge })}
        />
    );
};

export default EditableChallengeRow;

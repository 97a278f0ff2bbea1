import Button from '../../../components/Button.js';
import Notice from '../../../components/Notice.js';
import Screen from '../../../components/Screen.js';
import { ROUTES } from '../../../navigation/routes.js';
import TargetsSummary from '../../shared/TargetsSummary.js';
import FormulaExplanation from './FormulaExplanation.js';

const TargetsScreen = ({ navigation }) => (
    <Screen title="Targets">
        <TargetsSummary />
        <Button
            label="Edit targets"
            icon="pencil-outline"
            variant="tinted"
            onPress={() => navigation.navigate(ROUTES.editTargets)}
        />
        <Notice message="These are estimates, not limits. The formula was made for adults, and a growing body often needs more." />
        <FormulaExplanation />
    </Screen>
);

export default TargetsScreen;

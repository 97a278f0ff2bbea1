import Button from '../../../components/Button.js';
import Screen from '../../../components/Screen.js';
import { ROUTES } from '../../../navigation/routes.js';
import TargetsSummary from '../../shared/TargetsSummary.js';
import FormulaExplanation from './FormulaExplanation.js';

const TargetsScreen = ({ navigation }) => (
    <Screen title="Targets">
        <TargetsSummary />
        <Button
            label="Edit targets"
            icon="create-outline"
            variant="tinted"
            onPress={() => navigation.navigate(ROUTES.editTargets)}
        />
        <FormulaExplanation />
    </Screen>
);

export default TargetsScreen;

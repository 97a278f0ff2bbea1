import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isAdult } from '../../../../common/rules/age.js';
import { GRAM } from '../../../../common/rules/units.js';
import GroupedRow from '../../../components/GroupedRow.js';
import RowGroup from '../../../components/RowGroup.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectTargets, selectUser } from '../../../src/store/account.js';
import { savePreferences, selectPreferences, selectUnits } from '../../../src/store/preferences.js';
import { formatQuantity } from '../../../src/utils/numberFormat.js';
import AccountSwitchRow from './AccountSwitchRow.js';

const TrainingSettings = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const targets = useSelector(selectTargets);
    const units = useSelector(selectUnits);
    const { isRestTimerOn } = useSelector(selectPreferences);

    const water = formatQuantity(targets.waterMl, units.volume, 0);
    const protein = formatQuantity(targets.proteinG, GRAM);

    return (
        <RowGroup label="Training and fuel">
            <GroupedRow
                icon="locate-outline"
                title="Targets"
                subtitle={`${water} water · ${protein} protein`}
                onPress={() => navigation.navigate(ROUTES.targets)}
            />
            {isAdult(user, new Date().getFullYear()) && (
                <AccountSwitchRow
                    field="showCalories"
                    icon="flame-outline"
                    tone="warning"
                    title="Show calories"
                    subtitle="As small text on Fuel"
                />
            )}
            <SwitchRow
                icon="timer-outline"
                tone="accent"
                title="Rest timer"
                subtitle="Starts when you tick a set"
                isOn={isRestTimerOn}
                onChange={(isOn) => dispatch(savePreferences({ isRestTimerOn: isOn }))}
            />
        </RowGroup>
    );
};

export default TrainingSettings;

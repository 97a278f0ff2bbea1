import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import { localSetupStepChanged, selectClub } from '../../../src/store/account.js';
import InviteCodeCard from '../../shared/InviteCodeCard.js';
import SetupStepScreen from './SetupStepScreen.js';

const InviteCodeStep = () => {
    const dispatch = useDispatch();
    const club = useSelector(selectClub);
    return (
        <SetupStepScreen
            stepIndex={0}
            icon="flag-outline"
            title={`${club.name} is ready`}
            message="Share this code with the students who should join. It's in Admin tools whenever you need it."
            footer={
                <Button label="Continue" onPress={() => dispatch(localSetupStepChanged(null))} />
            }
        >
            <InviteCodeCard inviteCode={club.inviteCode} />
        </SetupStepScreen>
    );
};

export default InviteCodeStep;

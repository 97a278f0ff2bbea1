import { useDispatch } from 'react-redux';
import { localSetupStepChanged } from '../../../src/store/account.js';
import ClubEntryForm from '../../shared/ClubEntryForm.js';
import SetupStepScreen from './SetupStepScreen.js';

const ClubStep = () => {
    const dispatch = useDispatch();
    return (
        <SetupStepScreen
            stepIndex={0}
            icon="people-outline"
            title="Find your club"
            message="Join with an invite code, or start the club for your school."
        >
            <ClubEntryForm onCreated={() => dispatch(localSetupStepChanged('inviteCode'))} />
        </SetupStepScreen>
    );
};

export default ClubStep;

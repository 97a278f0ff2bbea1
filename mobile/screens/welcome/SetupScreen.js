import { useSelector } from 'react-redux';
import { selectSetupStep } from '../../src/store/account.js';
import AccountStep from './setup/AccountStep.js';
import ClubStep from './setup/ClubStep.js';
import DisclaimerStep from './setup/DisclaimerStep.js';
import InviteCodeStep from './setup/InviteCodeStep.js';
import ProfileStep from './setup/ProfileStep.js';
import TargetsStep from './setup/TargetsStep.js';

const COMPONENTS_BY_STEP = {
    account: AccountStep,
    club: ClubStep,
    inviteCode: InviteCodeStep,
    disclaimer: DisclaimerStep,
    profile: ProfileStep,
    targets: TargetsStep,
};

/** The step is derived from the stored account, so set-up resumes where it was left. */
const SetupScreen = () => {
    const Step = COMPONENTS_BY_STEP[useSelector(selectSetupStep)];
    return Step ? <Step /> : null;
};

export default SetupScreen;

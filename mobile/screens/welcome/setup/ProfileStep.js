import { useDispatch } from 'react-redux';
import Button from '../../../components/Button.js';
import { localSetupStepChanged } from '../../../src/store/account.js';
import ProfileFields from '../../shared/profile/ProfileFields.js';
import { useProfileForm } from '../../shared/profile/useProfileForm.js';
import SetupStepScreen from './SetupStepScreen.js';

const ProfileStep = () => {
    const dispatch = useDispatch();
    const form = useProfileForm();
    const submitProfile = () => {
        // Set first: once the saved profile arrives, Home would otherwise replace this screen.
        dispatch(localSetupStepChanged('targets'));
        form.submit();
    };
    return (
        <SetupStepScreen
            stepIndex={2}
            icon="person-outline"
            title="About you"
            message="This sets your water and food targets. Nobody in your club can see it."
        >
            <ProfileFields form={form} />
            <Button label="See my targets" onPress={submitProfile} isLoading={form.isSubmitting} />
        </SetupStepScreen>
    );
};

export default ProfileStep;

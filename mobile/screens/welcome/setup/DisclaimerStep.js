import Button from '../../../components/Button.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useAccountPatch } from '../../../src/hooks/account.js';
import Disclaimer from '../../shared/Disclaimer.js';
import PrivacySummary from '../../shared/PrivacySummary.js';
import SetupStepScreen from './SetupStepScreen.js';

const DisclaimerStep = () => {
    const toaster = useToaster();
    const accountPatch = useAccountPatch();
    const acceptDisclaimer = () =>
        accountPatch.mutate(
            { disclaimerAccepted: true },
            { onError: (error) => toaster.showError(error.message) },
        );
    return (
        <SetupStepScreen
            stepIndex={1}
            icon="shield-checkmark-outline"
            title="Before you start"
            message="A minute on staying safe, and on who sees what."
        >
            <Disclaimer />
            <PrivacySummary />
            <Button
                label="I understand and accept"
                onPress={acceptDisclaimer}
                isLoading={accountPatch.isPending}
            />
        </SetupStepScreen>
    );
};

export default DisclaimerStep;

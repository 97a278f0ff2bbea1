import Screen from '../../components/Screen.js';
import StepHeader from '../../components/StepHeader.js';
import PrivacySummary from '../shared/PrivacySummary.js';

const PrivacyScreen = () => (
    <Screen title="Privacy">
        <StepHeader
            icon="lock-closed-outline"
            tone="success"
            title="Your logs are yours"
            message="Chalkbell has no adverts and no trackers."
        />
        <PrivacySummary />
    </Screen>
);

export default PrivacyScreen;

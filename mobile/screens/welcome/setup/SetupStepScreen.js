import StepScreen from '../StepScreen.js';
import AccountMenuButton from './AccountMenuButton.js';

const STEP_COUNT = 4;

const SetupStepScreen = ({ footer, children, ...header }) => (
    <StepScreen
        title="Get set up"
        leading={null}
        trailing={<AccountMenuButton />}
        header={{ ...header, stepCount: STEP_COUNT }}
        footer={footer}
    >
        {children}
    </StepScreen>
);

export default SetupStepScreen;

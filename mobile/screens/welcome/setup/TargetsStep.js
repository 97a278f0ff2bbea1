import { useDispatch } from 'react-redux';
import Button from '../../../components/Button.js';
import { localSetupStepChanged } from '../../../src/store/account.js';
import TargetsSummary from '../../shared/TargetsSummary.js';
import SetupStepScreen from './SetupStepScreen.js';

const TargetsStep = () => {
    const dispatch = useDispatch();
    return (
        <SetupStepScreen
            stepIndex={3}
            icon="locate-outline"
            title="Your targets"
            message="A guide to fuelling your training. You can change them in Me."
            footer={
                <Button
                    label="Start training"
                    onPress={() => dispatch(localSetupStepChanged(null))}
                />
            }
        >
            <TargetsSummary />
        </SetupStepScreen>
    );
};

export default TargetsStep;

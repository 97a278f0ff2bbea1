import BottomSheet from '../../../components/BottomSheet.js';
import Instructions from './Instructions.js';

const InstructionsSheet = ({ exercise, onClose }) => (
    <BottomSheet title={exercise.name} onClose={onClose}>
        <Instructions exercise={exercise} />
    </BottomSheet>
);

export default InstructionsSheet;

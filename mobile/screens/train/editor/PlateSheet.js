import BottomSheet from '../../../components/BottomSheet.js';
import PlateCalculator from './PlateCalculator.js';

const PlateSheet = ({ weightKg, onClose }) => (
    <BottomSheet title="Plate helper" onClose={onClose}>
        <PlateCalculator weightKg={weightKg} />
    </BottomSheet>
);

export default PlateSheet;

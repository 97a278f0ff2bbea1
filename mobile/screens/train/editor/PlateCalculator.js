import { useState } from 'react';
import { useSelector } from 'react-redux';
import { BARBELL_SETS, calculatePlates } from '../../../../common/rules/training/plates.js';
import { parseSetWeight } from '../../../../common/rules/training/setInput.js';
import { UNITS_BY_SYSTEM, toDisplayValue } from '../../../../common/rules/units.js';
import AppText from '../../../components/AppText.js';
import ChipSelect from '../../../components/ChipSelect.js';
import TextField from '../../../components/TextField.js';
import { selectPreferences } from '../../../src/store/preferences.js';
import { formatInputValue } from '../../../src/utils/numberFormat.js';
import PlateDiagram from './PlateDiagram.js';

const describeLoad = ({ platesPerSide, remainder }, unitLabel) => {
    if (remainder < 0) {
        return 'Type a weight at least as heavy as the bar.';
    }
    const plates =
        platesPerSide.length > 0
            ? `Each side: ${platesPerSide.join(' + ')} ${unitLabel}`
            : 'Just the bar';
    return remainder > 0 ? `${plates} (${remainder} ${unitLabel} short in all)` : plates;
};

const PlateCalculator = ({ weightKg }) => {
    const { units } = useSelector(selectPreferences);
    const unit = UNITS_BY_SYSTEM[units].weight;
    const { bars, plates } = BARBELL_SETS[units];
    const [barWeight, setBarWeight] = useState(bars[0]);
    const [weightText, setWeightText] = useState(weightKg ? formatInputValue(weightKg, unit) : '');
    const { value: totalKg = 0, error } = parseSetWeight(weightText, unit);
    const load = calculatePlates({ totalWeight: toDisplayValue(totalKg, unit), barWeight, plates });

    return (
        <>
            <PlateDiagram plates={load.platesPerSide} heaviestPlate={plates[0]} />
            <AppText variant="rowTitle" isCentered aria-live="polite">
                {describeLoad(load, unit.label)}
            </AppText>
            <TextField
                label="Total weight"
                icon="barbell-outline"
                unitLabel={unit.label}
                inputMode="decimal"
                selectTextOnFocus
                value={weightText}
                onChange={setWeightText}
                error={error}
            />
            <ChipSelect
                label="Bar"
                options={bars.map((value) => ({ value, label: `${value} ${unit.label}` }))}
                value={barWeight}
                onChange={setBarWeight}
            />
        </>
    );
};

export default PlateCalculator;

import { uniq } from 'es-toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { formatDuration } from '../../../../common/rules/training/setInput.js';
import BottomSheet from '../../../components/BottomSheet.js';
import ChipSelect from '../../../components/ChipSelect.js';
import RowGroup from '../../../components/RowGroup.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { savePreferences, selectPreferences } from '../../../src/store/preferences.js';
import { saveRestSeconds } from '../../../src/store/training/actions.js';
import { selectExercise, selectRestSeconds } from '../../../src/store/training/selectors.js';

const PRESET_SECONDS = [0, 30, 45, 60, 90, 120, 180, 300];

const RestLengthSheet = ({ exerciseId, onClose }) => {
    const dispatch = useDispatch();
    const { isRestTimerOn } = useSelector(selectPreferences);
    const { name } = useSelector((state) => selectExercise(state, exerciseId));
    const restSeconds = useSelector((state) => selectRestSeconds(state, exerciseId));
    const options = uniq([...PRESET_SECONDS, restSeconds])
        .sort((a, b) => a - b)
        .map((value) => ({ value, label: value === 0 ? 'Off' : formatDuration(value) }));

    const chooseLength = (seconds) => {
        dispatch(saveRestSeconds(exerciseId, seconds));
        onClose();
    };

    return (
        <BottomSheet title="Rest timer" onClose={onClose}>
            {isRestTimerOn && (
                <ChipSelect
                    label={`After each set of ${name}`}
                    options={options}
                    value={restSeconds}
                    onChange={chooseLength}
                />
            )}
            <RowGroup>
                <SwitchRow
                    icon="timer-outline"
                    title="Use the rest timer"
                    subtitle="For every exercise"
                    isOn={isRestTimerOn}
                    onChange={(isOn) => dispatch(savePreferences({ isRestTimerOn: isOn }))}
                />
            </RowGroup>
        </BottomSheet>
    );
};

export default RestLengthSheet;

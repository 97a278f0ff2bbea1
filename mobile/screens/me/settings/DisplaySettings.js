import { useDispatch, useSelector } from 'react-redux';
import RowGroup from '../../../components/RowGroup.js';
import { useDevice } from '../../../src/context/RuntimeContext.js';
import { savePreferences, selectPreferences } from '../../../src/store/preferences.js';
import { UNIT_OPTIONS } from '../../shared/profile/profileOptions.js';
import ChoiceRow from './ChoiceRow.js';

const THEME_OPTIONS = [
    { value: 'system', label: 'Same as my phone', icon: 'phone-portrait-outline' },
    { value: 'light', label: 'Light', icon: 'sunny-outline' },
    { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const DisplaySettings = () => {
    const dispatch = useDispatch();
    const preferences = useSelector(selectPreferences);
    const [device, updateDevice] = useDevice();

    return (
        <RowGroup label="Display">
            <ChoiceRow
                icon="resize-outline"
                tone="success"
                title="Units"
                message="Everything you've logged is shown in the units you choose."
                options={UNIT_OPTIONS}
                value={preferences.units}
                onChange={(units) => dispatch(savePreferences({ units }))}
            />
            <ChoiceRow
                icon="contrast-outline"
                title="Theme"
                options={THEME_OPTIONS}
                value={device.theme}
                onChange={(theme) => updateDevice({ theme })}
            />
        </RowGroup>
    );
};

export default DisplaySettings;

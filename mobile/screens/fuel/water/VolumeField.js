import { StyleSheet } from 'react-native';
import { toVolumeInput } from '../../../../common/rules/waterForms.js';
import { listPresetsMl } from '../../../../common/rules/waterUnits.js';
import Chip from '../../../components/Chip.js';
import Column from '../../../components/Column.js';
import Row from '../../../components/Row.js';
import TextField from '../../../components/TextField.js';
import { formatVolume } from './formatVolume.js';

/** A text field for a volume in `unit`, with chips that fill in common sizes. */
const VolumeField = ({ unit, ...fieldProps }) => (
    <Column gap={6}>
        <TextField
            icon="water-outline"
            unitLabel={unit.label}
            inputMode="decimal"
            selectTextOnFocus
            {...fieldProps}
        />
        <Row isWrapping gap={0} style={styles.presets}>
            {listPresetsMl(unit).map((ml) => (
                <Chip
                    key={ml}
                    label={formatVolume(ml, unit)}
                    isSelected={fieldProps.value === toVolumeInput(ml, unit)}
                    onPress={() => fieldProps.onChange(toVolumeInput(ml, unit))}
                />
            ))}
        </Row>
    </Column>
);

const styles = StyleSheet.create({ presets: { gap: 8, rowGap: 0 } });

export default VolumeField;

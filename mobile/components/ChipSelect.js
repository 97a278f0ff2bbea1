import { StyleSheet } from 'react-native';
import Chip from './Chip.js';
import FieldFrame from './FieldFrame.js';
import Row from './Row.js';

/** One choice among `{ value, label }` options, as wrapping chips. */
const ChipSelect = ({ options, value, onChange, ...frameProps }) => (
    <FieldFrame {...frameProps}>
        <Row
            isWrapping
            gap={0}
            role="radiogroup"
            aria-label={frameProps.label}
            style={styles.chips}
        >
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    isSelected={option.value === value}
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    </FieldFrame>
);

const styles = StyleSheet.create({ chips: { gap: 8, rowGap: 0 } });

export default ChipSelect;

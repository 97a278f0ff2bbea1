import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import { SET_COLUMNS } from './setColumns.js';

const SetHeadings = ({ measure, isTimed, weightUnit }) => {
    const headingsByColumn = {
        number: 'Set',
        previous: 'Last time',
        weight: measure === 'weight' ? weightUnit.label : `+${weightUnit.label}`,
        amount: isTimed ? 'Time' : 'Reps',
    };
    return (
        <View aria-hidden style={SET_COLUMNS.row}>
            {Object.entries(headingsByColumn).map(([column, heading]) => (
                <AppText
                    key={column}
                    variant="label"
                    tone="faint"
                    isCentered
                    maxFontSizeMultiplier={1.2}
                    style={[SET_COLUMNS[column], styles.heading]}
                >
                    {heading}
                </AppText>
            ))}
            <View style={SET_COLUMNS.tick} />
        </View>
    );
};

// Tighter than other labels, so that "Last time" fits one line on a 320 pt screen.
const styles = StyleSheet.create({ heading: { letterSpacing: 0.2 } });

export default SetHeadings;

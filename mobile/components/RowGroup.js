import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Column from './Column.js';

/** One card of GroupedRows with dividers, under an optional label. */
const RowGroup = ({ label, children }) => {
    const styles = useStyles();
    return (
        <Column gap={8}>
            {label && (
                <AppText variant="label" tone="faint" role="heading" style={styles.label}>
                    {label}
                </AppText>
            )}
            <Card style={styles.card}>
                {Children.toArray(children).map((row, index) => (
                    <View key={row.key} style={index > 0 && styles.divider}>
                        {row}
                    </View>
                ))}
            </Card>
        </Column>
    );
};

const useStyles = createThemedStyles((palette) => ({
    label: { marginLeft: 4 },
    card: { padding: 0, gap: 0, overflow: 'hidden' },
    divider: { borderTopWidth: 1, borderTopColor: palette.border },
}));

export default RowGroup;

import { View } from 'react-native';
import { GUTTER, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A row of a SearchResultList. It is flatter than ListRow, since a screenful redraws per keystroke. */
const SearchResultRow = ({
    leading,
    title,
    subtitle,
    trailing,
    action,
    isHighlighted,
    ...touchableProps
}) => {
    const styles = useStyles();
    return (
        <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
            <Touchable style={styles.main} {...touchableProps}>
                {leading}
                <View style={styles.texts}>
                    <AppText variant="rowTitle">{title}</AppText>
                    <AppText variant="meta" tone="soft">
                        {subtitle}
                    </AppText>
                </View>
                {trailing}
            </Touchable>
            {action}
        </View>
    );
};

const useStyles = createThemedStyles((palette) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 6,
        borderBottomWidth: 1,
        borderBottomColor: palette.border,
        backgroundColor: palette.card,
    },
    highlightedRow: { backgroundColor: palette.tints.accent },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: GUTTER,
        paddingVertical: 12,
    },
    texts: { flex: 1, gap: 2 },
}));

export default SearchResultRow;

import { View } from 'react-native';
import { createThemedStyles } from '../src/theme/index.js';

const Card = ({ style, ...viewProps }) => {
    const styles = useStyles();
    return <View style={[styles.card, style]} {...viewProps} />;
};

const useStyles = createThemedStyles((palette) => ({
    card: {
        backgroundColor: palette.card,
        borderColor: palette.border,
        borderWidth: 1,
        borderRadius: 16,
        padding: 16,
        gap: 12,
    },
}));

export default Card;

import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../src/theme/index.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ icon, label, tone, size = 24, style, ...touchableProps }) => (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
        <Icon name={icon} size={size} tone={tone} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default IconButton;

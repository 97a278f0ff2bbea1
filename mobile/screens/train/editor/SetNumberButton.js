import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { MAX_COMPACT_FONT_SCALE, TOUCH_TARGET } from '../../../src/theme/index.js';
import { SET_COLUMNS } from './setColumns.js';

/** Shows the set's number, W for a warm-up or a trophy for a record, and opens its menu. */
const SetNumberButton = ({ setName, setNumber, isWarmUp, isRecord, onShowMenu }) => (
    <Touchable
        aria-label={`${setName} options${isRecord ? ', new record' : ''}`}
        onPress={() => onShowMenu(setName)}
        style={[SET_COLUMNS.number, styles.button]}
    >
        {isRecord ? (
            <Icon name="trophy" size={17} tone="warning" />
        ) : (
            <AppText
                variant="rowTitle"
                tone={isWarmUp ? 'warning' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
                {isWarmUp ? 'W' : setNumber}
            </AppText>
        )}
    </Touchable>
);

const styles = StyleSheet.create({
    button: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

export default memo(SetNumberButton);

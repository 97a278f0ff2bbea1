import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../../src/theme/index.js';

/** The grid that the column headings and the set rows share. */
export const SET_COLUMNS = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 4, paddingRight: 12 },
    number: { width: TOUCH_TARGET, marginRight: -6 },
    previous: { flex: 1.25 },
    weight: { flex: 1 },
    amount: { flex: 1 },
    tick: { width: TOUCH_TARGET },
});

import { toDisplayVolume } from '../../../../common/rules/waterUnits.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

/** "1,500 ml" or "16.9 fl oz". */
export const formatVolume = (ml, unit) =>
    `${formatNumber(toDisplayVolume(ml, unit))} ${unit.label}`;

import { MAX_DECIMALS, toDisplayValue } from '../../../common/rules/units.js';

const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: MAX_DECIMALS });

/** 1500.5 → "1,500.5". For display only: fields refuse a thousands separator. */
export const formatNumber = (value) => numberFormat.format(value);

/** A stored value in `unit`, with its label: "62.5 kg". */
export const formatQuantity = (storedValue, unit, decimals) =>
    `${formatNumber(toDisplayValue(storedValue, unit, decimals))} ${unit.label}`;

/** A stored value as the text of a field that takes `unit`. */
export const formatInputValue = (storedValue, unit) => String(toDisplayValue(storedValue, unit));

/** "1 set", "3 sets". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

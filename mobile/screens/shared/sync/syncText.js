import { createSelector } from '@reduxjs/toolkit';
import { getFood } from '../../../../common/catalog/foods.js';
import {
    selectPendingCount,
    selectRejectedEntries,
    selectSyncStatus,
} from '../../../src/store/syncStatus.js';
import { formatShortDay } from '../../../src/utils/dateFormat.js';
import { formatCount, formatQuantity } from '../../../src/utils/numberFormat.js';

export const RECORD_TYPE_LABELS = {
    session: { singular: 'Session', plural: 'Sessions', icon: 'barbell-outline' },
    routine: { singular: 'Routine', plural: 'Routines', icon: 'list-outline' },
    exercise: { singular: 'Exercise', plural: 'Your own exercises', icon: 'body-outline' },
    foodEntry: { singular: 'Food', plural: 'Foods', icon: 'restaurant-outline', tone: 'success' },
    drink: { singular: 'Water', plural: 'Drinks', icon: 'water-outline', tone: 'accent' },
    preferences: { singular: 'Your settings', plural: 'Your settings', icon: 'options-outline' },
};

const getRecordName = ({ type, record }, units) => {
    if (type === 'drink') {
        return formatQuantity(record.ml, units.volume, 1);
    }
    return type === 'foodEntry' ? getFood(record.foodId)?.name : record.name;
};

/** A `{ type, record }` queue entry as `{ icon, tone, title, subtitle }`. */
export const describeEntry = (entry, { units, today }) => {
    const { singular, icon, tone } = RECORD_TYPE_LABELS[entry.type];
    const { deleted, date } = entry.record;
    if (deleted) {
        return { icon, tone, title: singular, subtitle: 'Deleted' };
    }
    const name = getRecordName(entry, units);
    const details = [name && singular, date && formatShortDay(date, today)];
    return { icon, tone, title: name || singular, subtitle: details.filter(Boolean).join(' · ') };
};

const describeStatus = (status, pendingCount, rejectedEntries) => {
    const pendingTitle = `${formatCount(pendingCount, 'change')} waiting`;
    switch (status) {
        case 'rejected': {
            const rejectedText = formatCount(rejectedEntries.length, 'change');
            return { icon: 'alert-circle', tone: 'danger', title: `${rejectedText} not synced` };
        }
        case 'offline': {
            const title = pendingCount > 0 ? `Offline · ${pendingTitle}` : 'Offline';
            return { icon: 'cloud-offline', tone: 'warning', title };
        }
        case 'failed':
            return { icon: 'warning', tone: 'warning', title: "Can't sync just now" };
        case 'firstSync':
            return { icon: 'cloud-download', tone: 'accent', title: 'Getting your history' };
        case 'pending':
            return { icon: 'cloud-upload', tone: 'accent', title: pendingTitle };
        default:
            return { icon: 'cloud-done', tone: 'success', title: 'Everything is synced' };
    }
};

/** The overall sync status as `{ icon, tone, title }`. */
export const selectSyncHeadline = createSelector(
    [selectSyncStatus, selectPendingCount, selectRejectedEntries],
    describeStatus,
);

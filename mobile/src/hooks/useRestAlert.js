import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { selectIsChannelOn } from '../store/notificationSettings.js';
import { useNotificationPermission } from './useNotificationPermission.js';

const REST_ALERT = {
    id: 'rest',
    channel: 'rest',
    title: 'Rest is over',
    body: 'Time for your next set.',
};

/** Keeps one notification scheduled for the end of the running rest. */
export const useRestAlert = () => {
    const { notifier } = useServices();
    const { permission, requestPermission } = useNotificationPermission();
    const fireAt = useSelector((state) =>
        selectIsChannelOn(state, 'rest') ? state.activeSession?.rest?.endsAtMs : undefined,
    );
    const askForPermission = useEffectEvent(requestPermission);

    useEffect(() => {
        if (fireAt === undefined) {
            notifier.cancel(REST_ALERT.id);
        } else if (permission === 'undetermined') {
            // The first rest is the moment when the reason for asking is obvious.
            askForPermission();
        } else if (fireAt > Date.now()) {
            notifier.schedule({ ...REST_ALERT, fireAt });
        } else {
            notifier.cancel(REST_ALERT.id);
        }
    }, [notifier, fireAt, permission]);
};

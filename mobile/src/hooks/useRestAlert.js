import { noop } from 'es-toolkit';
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
        // A failed call is ignored: the countdown on screen does not depend on the alert.
        if (fireAt === undefined || fireAt <= Date.now()) {
            notifier.cancel(REST_ALERT.id).catch(noop);
        } else if (permission === 'undetermined') {
            // The first rest is the moment when the reason for asking is obvious.
            askForPermission().catch(noop);
        } else if (permission === 'granted') {
            notifier.schedule({ ...REST_ALERT, fireAt }).catch(noop);
        }
    }, [notifier, fireAt, permission]);
};

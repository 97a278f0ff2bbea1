import { partition } from 'es-toolkit';
import { createDomElement } from '../createDomElement.js';
import { NOTIFICATION_PERMISSION_KEY, SCHEDULED_NOTIFICATIONS_KEY } from '../localStorageKeys.js';
import { showSystemDialog } from '../showSystemDialog.js';

const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 5000;

const readPermission = () => localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'undetermined';
const writePermission = (permission) =>
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, permission);

const readSchedule = () => JSON.parse(localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY)) ?? [];
const writeSchedule = (notifications) =>
    localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(notifications));

const showBanner = ({ id, title, body }) => {
    const banner = createDomElement(
        'div',
        { id, className: 'system-notification', role: 'status', ariaLabel: 'Notification' },
        createDomElement('strong', {}, title),
        body,
    );
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

const deliverDueNotifications = () => {
    const [due, pending] = partition(readSchedule(), ({ fireAt }) => fireAt <= Date.now());
    if (due.length === 0) {
        return;
    }
    writeSchedule(pending);
    if (readPermission() === 'granted') {
        due.forEach(showBanner);
    }
};

setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

export const notifier = {
    getPermission: async () => readPermission(),
    /** Grants the first request. As on a phone, only Settings can reverse a denial. */
    requestPermission: async () => {
        if (readPermission() === 'undetermined') {
            writePermission('granted');
        }
        return readPermission();
    },
    schedule: async (notification) => {
        if (notification.fireAt > Date.now()) {
            const others = readSchedule().filter(({ id }) => id !== notification.id);
            writeSchedule([...others, notification]);
        }
    },
    cancel: async (idPrefix) => {
        writeSchedule(readSchedule().filter(({ id }) => !id.startsWith(idPrefix)));
        [...document.querySelectorAll('.system-notification')]
            .filter((banner) => banner.id.startsWith(idPrefix))
            .forEach((banner) => banner.remove());
    },
    openSettings: async () => {
        showSystemDialog({
            title: 'Notification settings',
            content: 'Allow Chalkbell to send you notifications?',
            buttonLabels: ['Allow', 'Deny'],
            onClose: (buttonLabel) => {
                if (buttonLabel) {
                    writePermission(buttonLabel === 'Allow' ? 'granted' : 'denied');
                }
                // Returning from Settings makes AppState emit 'active'.
                document.dispatchEvent(new Event('visibilitychange'));
            },
        });
    },
};

export const TOKEN_VAULT_KEY = 'preview.token';
export const NOTIFICATION_PERMISSION_KEY = 'preview.notificationPermission';
export const SCHEDULED_NOTIFICATIONS_KEY = 'preview.scheduledNotifications';

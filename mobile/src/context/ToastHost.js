import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../../components/Toast.js';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

const ToasterContext = createContext(null);

/** `{ showSuccess(message), showError(message), showUndo(message, onUndo), dismissUndo() }` */
export const useToaster = () => useContext(ToasterContext);

const ToastHost = ({ children }) => {
    const [toast, setToast] = useState(null);
    const toaster = useMemo(
        () => ({
            showSuccess: (message) =>
                setToast({ message, icon: 'checkmark-circle', tone: 'success' }),
            showError: (message) => setToast({ message, icon: 'alert-circle', tone: 'danger' }),
            showUndo: (message, onUndo) =>
                setToast({ message, icon: 'information-circle', tone: 'accent', onUndo }),
            dismiss: () => setToast(null),
            dismissUndo: () => setToast((current) => (current?.onUndo ? null : current)),
        }),
        [],
    );

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const durationMs = toast.tone === 'success' ? SHORT_DURATION_MS : LONG_DURATION_MS;
        const timer = setTimeout(toaster.dismiss, durationMs);
        return () => clearTimeout(timer);
    }, [toast, toaster]);

    const undoAndDismiss = () => {
        toaster.dismiss();
        toast.onUndo();
    };

    return (
        <ToasterContext value={toaster}>
            {children}
            {toast && (
                <Toast
                    {...toast}
                    onUndo={toast.onUndo && undoAndDismiss}
                    onDismiss={toaster.dismiss}
                />
            )}
        </ToasterContext>
    );
};

export default ToastHost;

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Notice from '../../../components/Notice.js';

const describeOutcome = ({ stage, message, fileName, missing }) => {
    if (stage === 'failed') {
        return { icon: 'alert-circle', tone: 'danger', title: 'Nothing was exported', message };
    }
    if (missing.length > 0) {
        return {
            icon: 'cloud-offline-outline',
            tone: 'warning',
            title: "Exported what's on this phone",
            message: "For everything, export again when you're online.",
        };
    }
    return { icon: 'checkmark-circle', tone: 'success', title: 'Exported', message: fileName };
};

/** `state` is that of `useFileExport`, at the stage 'done' or 'failed'. */
const ExportOutcome = ({ state }) => {
    const notice = describeOutcome(state);
    const announcement = `${notice.title}. ${notice.message}`;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(announcement);
    }, [announcement]);

    return <Notice {...notice} />;
};

export default ExportOutcome;

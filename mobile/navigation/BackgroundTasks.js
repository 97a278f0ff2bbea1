import { useContentPrefetch } from '../src/hooks/learning.js';
import { useEventReminders } from '../src/hooks/useEventReminders.js';
import { useProgressRefresh } from '../src/hooks/useProgressRefresh.js';
import { useQuizAttemptUpload } from '../src/hooks/useQuizAttemptUpload.js';
import { useRestAlert } from '../src/hooks/useRestAlert.js';
import { useWaterReminders } from '../src/hooks/useWaterReminders.js';

// A component of its own, so that a tick does not rerun the other hooks.
const RestAlertTask = () => {
    useRestAlert();
    return null;
};

/** Runs the hooks that must work whichever screen is open. */
const BackgroundTasks = () => {
    useEventReminders();
    useProgressRefresh();
    useWaterReminders();
    useContentPrefetch();
    useQuizAttemptUpload();
    return <RestAlertTask />;
};

export default BackgroundTasks;

import { useRestAlert } from '../src/hooks/useRestAlert.js';
import { useEventReminders } from '../src/hooks/useEventReminders.js';
import { useProgressRefresh } from '../src/hooks/useProgressRefresh.js';
import { useContentPrefetch } from '../src/hooks/learning.js';
import { useQuizAttemptUpload } from '../src/hooks/useQuizAttemptUpload.js';
import { useWaterReminders } from '../src/hooks/useWaterReminders.js';

/** Runs the hooks that must work whichever screen is open. */
const BackgroundTasks = () => {
    useRestAlert();
    useEventReminders();
    useProgressRefresh();
    useWaterReminders();
    useContentPrefetch();
    useQuizAttemptUpload();
    return null;
};

export default BackgroundTasks;

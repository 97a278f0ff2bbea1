import { useRestAlert } from '../src/hooks/useRestAlert.js';
import { useWaterReminders } from '../src/hooks/useWaterReminders.js';

/** Runs the hooks that must work whichever screen is open. */
const BackgroundTasks = () => {
    useRestAlert();
    useWaterReminders();
    return null;
};

export default BackgroundTasks;

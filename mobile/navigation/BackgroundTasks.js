/** Runs the hooks that must work whichever screen is open. */
const BackgroundTasks = () => {
    return null;
};

export default BackgroundTasks;

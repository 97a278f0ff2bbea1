import OfflineBanner from '../shared/OfflineBanner.js';

const EditorOfflineBanner = () => (
    <OfflineBanner message="Keep writing. You can send it when you're back online." />
);

export default EditorOfflineBanner;

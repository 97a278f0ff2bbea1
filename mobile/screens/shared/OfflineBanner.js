import { useSelector } from 'react-redux';
import Notice from '../../components/Notice.js';
import { selectIsOffline } from '../../src/store/status.js';

const OfflineBanner = ({ message = "You're seeing what this phone last saved." }) =>
    useSelector(selectIsOffline) && (
        <Notice
            isBanner
            tone="warning"
            icon="cloud-offline-outline"
            title="Offline"
            message={message}
        />
    );

export default OfflineBanner;

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice.js';
import { selectHasWriteError } from '../../src/store/status.js';

const WriteErrorBanner = () => {
    const hasWriteError = useSelector(selectHasWriteError);
    const insets = useSafeAreaInsets();
    if (!hasWriteError) {
        return null;
    }
    return (
        <View role="alert" style={{ paddingBottom: insets.bottom }}>
            <Notice
                isBanner
                tone="danger"
                icon="warning"
                title="Can't save to this phone"
                message="It may be full. Free up some space and keep Chalkbell open. We'll keep trying."
            />
        </View>
    );
};

export default WriteErrorBanner;

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice.js';
import { selectHasWriteError } from '../../src/store/status.js';

const TITLE = "Can't save to this phone";

const WriteErrorBanner = () => {
    const hasWriteError = useSelector(selectHasWriteError);
    const insets = useSafeAreaInsets();
    // VoiceOver has no live regions.
    useEffect(() => {
        if (hasWriteError) {
            AccessibilityInfo.announceForAccessibility(TITLE);
        }
    }, [hasWriteError]);
    if (!hasWriteError) {
        return null;
    }
    return (
        <View role="alert" style={{ paddingBottom: insets.bottom }}>
            <Notice
                isBanner
                tone="danger"
                icon="warning"
                title={TITLE}
                message="It may be full. Free up some space and keep Chalkbell open. We'll keep trying."
            />
        </View>
    );
};

export default WriteErrorBanner;

import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import GroupedRow from '../../components/GroupedRow.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useServices } from '../../src/context/ServicesContext.js';
import { useNotificationPermission } from '../../src/hooks/useNotificationPermission.js';
import { channelToggled, selectIsChannelOn } from '../../src/store/notificationSettings.js';

/** The switch of one notifier `channel`. Turning it on asks for permission. */
const NotificationToggleRow = ({ channel, ...rowProps }) => {
    const dispatch = useDispatch();
    const { notifier } = useServices();
    const { permission, requestPermission } = useNotificationPermission();
    const isOn = useSelector((state) => selectIsChannelOn(state, channel));

    const toggleChannel = async (shouldTurnOn) => {
        dispatch(channelToggled({ channel, isOn: shouldTurnOn }));
        if (shouldTurnOn && permission !== 'granted') {
            await requestPermission();
        }
    };

    if (permission === 'denied') {
        return (
            <GroupedRow {...rowProps} onPress={() => notifier.openSettings()}>
                <AppText variant="metaStrong" tone="accent">
                    Enable in Settings
                </AppText>
            </GroupedRow>
        );
    }
    return (
        <SwitchRow {...rowProps} isOn={isOn && permission === 'granted'} onChange={toggleChannel} />
    );
};

export default NotificationToggleRow;

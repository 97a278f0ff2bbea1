import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import Row from '../../../components/Row.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useReportResolution } from '../../../src/hooks/reports.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { TARGET_NOUNS } from '../../club/feed/targetNouns.js';

const RESOLUTIONS = [
    {
        state: 'kept',
        label: 'Keep',
        icon: 'checkmark',
        tone: 'success',
        message: "Everyone will see it, and the same people can't report it again.",
    },
    {
        state: 'removed',
        label: 'Remove',
        icon: 'trash-outline',
        tone: 'danger',
        message: "Nobody in the club will see it again. This can't be undone.",
    },
];

const DELETED_MESSAGE = "It's already deleted and stays that way. This only closes its reports.";

const ResolutionButtons = ({ item: { targetType, targetId, isDeleted } }) => {
    const dialogs = useDialogs();
    const isOffline = useSelector(selectIsOffline);
    const { mutate, isPending, variables } = useReportResolution();
    const noun = TARGET_NOUNS[targetType];

    const confirmResolution = ({ state, label, tone, message }) =>
        dialogs.showConfirmation({
            title: `${label} this ${noun}?`,
            message: isDeleted ? DELETED_MESSAGE : message,
            options: [
                {
                    label: `${label} ${noun}`,
                    tone,
                    onPress: () => mutate({ targetType, targetId, state }),
                },
            ],
        });

    return (
        <Row isWrapping>
            {RESOLUTIONS.map((resolution) => (
                <Button
                    key={resolution.state}
                    label={resolution.label}
                    icon={resolution.icon}
                    tone={resolution.tone}
                    variant="tinted"
                    isCompact
                    disabled={isOffline || isPending}
                    isLoading={isPending && variables.state === resolution.state}
                    onPress={() => confirmResolution(resolution)}
                    style={styles.button}
                />
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });

export default ResolutionButtons;

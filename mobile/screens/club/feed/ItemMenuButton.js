import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { selectIsAdmin, selectUser } from '../../../src/store/account.js';
import { TARGET_NOUNS } from './targetNouns.js';

const DELETION_MESSAGES = {
    post: "Its reactions and comments go too. This can't be undone.",
    comment: "It goes for everyone. This can't be undone.",
};

/** The menu of a post or comment. `onDelete` runs once the member has confirmed. */
const ItemMenuButton = ({ item, targetType, onDelete }) => {
    const navigation = useNavigation();
    const dialogs = useDialogs();
    const isAdmin = useSelector(selectIsAdmin);
    const isOwn = useSelector(selectUser).id === item.authorId;
    const noun = TARGET_NOUNS[targetType];

    const confirmDeletion = () =>
        dialogs.showConfirmation({
            title: `Delete this ${noun}?`,
            message: DELETION_MESSAGES[targetType],
            options: [{ label: 'Delete', tone: 'danger', onPress: onDelete }],
        });

    const options = [
        !isOwn && {
            label: item.myReportState ? 'Your report' : `Report ${noun}`,
            subtitle: item.myReportState ? "See what's happening" : "Nobody is told it's you",
            icon: 'flag-outline',
            tone: 'warning',
            onPress: () =>
                navigation.navigate(ROUTES.report, {
                    targetType,
                    item: pick(item, ['id', 'body', 'authorId', 'authorName', 'myReportState']),
                }),
        },
        isOwn &&
            isAdmin &&
            targetType === 'post' && {
                label: 'Edit announcement',
                icon: 'create-outline',
                tone: 'accent',
                onPress: () =>
                    navigation.navigate(ROUTES.announcementEditor, {
                        post: pick(item, ['id', 'body']),
                    }),
            },
        (isAdmin || (isOwn && targetType === 'comment')) && {
            label: `Delete ${noun}`,
            icon: 'trash-outline',
            tone: 'danger',
            onPress: confirmDeletion,
        },
    ];

    return (
        options.some(Boolean) && (
            <IconButton
                icon="ellipsis-horizontal"
                label={`Options for ${item.authorName}'s ${noun}`}
                tone="soft"
                size={20}
                onPress={() =>
                    dialogs.showMenu({ title: `${isOwn ? 'Your' : 'This'} ${noun}`, options })
                }
                style={styles.button}
            />
        )
    );
};

const styles = StyleSheet.create({ button: { marginRight: -12, marginVertical: -6 } });

export default ItemMenuButton;

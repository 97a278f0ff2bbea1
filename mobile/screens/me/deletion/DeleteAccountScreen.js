import { useState } from 'react';
import { useSelector } from 'react-redux';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import ListRow from '../../../components/ListRow.js';
import Screen from '../../../components/Screen.js';
import StepHeader from '../../../components/StepHeader.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useMembersQuery, useNeedsSuccessor } from '../../../src/hooks/members.js';
import { selectIsOffline } from '../../../src/store/status.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import SuccessorPicker from '../../shared/SuccessorPicker.js';
import DeletionConfirmationForm from './DeletionConfirmationForm.js';
import DeletionEffects from './DeletionEffects.js';

const DeleteAccountScreen = ({ navigation }) => {
    const isOffline = useSelector(selectIsOffline);
    const needsSuccessor = useNeedsSuccessor();
    // The last admin must not skip the choice of successor by tapping before the list arrives.
    const isFetchingMembers = useMembersQuery().isFetching;
    const [successorId, setSuccessorId] = useState();
    // 'successor', 'confirmation' or null.
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    return (
        <Screen
            title="Delete account"
            banner={<OfflineBanner message="Deleting your account needs a connection." />}
            footer={
                <Button
                    label="Delete my account"
                    icon="trash-outline"
                    tone="danger"
                    disabled={isOffline}
                    isLoading={isFetchingMembers}
                    onPress={() => setOpenSheet(needsSuccessor ? 'successor' : 'confirmation')}
                />
            }
        >
            <StepHeader
                icon="trash-outline"
                tone="danger"
                title="This can't be undone"
                message="Your data will be deleted from your school's server and from this phone."
            />
            <ListRow
                icon="download-outline"
                title="Export my data first"
                subtitle="Keep a copy of all you've logged"
                onPress={() => navigation.navigate(ROUTES.exportData)}
            />
            <DeletionEffects />
            {openSheet === 'successor' && (
                <BottomSheet
                    title="Who takes over?"
                    message="You're the only admin. If you don't choose, the member who has been in the club longest becomes admin."
                    onClose={closeSheet}
                >
                    <SuccessorPicker value={successorId} onChange={setSuccessorId} />
                    <Button label="Continue" onPress={() => setOpenSheet('confirmation')} />
                </BottomSheet>
            )}
            {openSheet === 'confirmation' && (
                <BottomSheet
                    title="Delete your account?"
                    message="You won't be able to sign in, or get your logs back."
                    onClose={closeSheet}
                >
                    <DeletionConfirmationForm successorId={successorId} />
                </BottomSheet>
            )}
        </Screen>
    );
};

export default DeleteAccountScreen;

import { useState } from 'react';
import { useSelector } from 'react-redux';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import Notice from '../../../components/Notice.js';
import {
    useClubDeparture,
    useMembersQuery,
    useNeedsSuccessor,
} from '../../../src/hooks/members.js';
import { selectIsOffline } from '../../../src/store/status.js';
import SuccessorPicker from '../../shared/SuccessorPicker.js';

const LeaveClubSheet = ({ onClose }) => {
    const isOffline = useSelector(selectIsOffline);
    const isLastMember = useMembersQuery().data?.length === 1;
    const needsSuccessor = useNeedsSuccessor();
    const departure = useClubDeparture();
    const [successorId, setSuccessorId] = useState();
    return (
        <BottomSheet
            title="Leave this club?"
            message="Your sessions, food and water stay with you. To come back, you'll need an invite code."
            onClose={onClose}
        >
            {isLastMember && (
                <Notice
                    tone="danger"
                    icon="alert-circle"
                    title="You're the last member"
                    message="Leaving deletes the club, with its announcements, events and lessons."
                />
            )}
            {needsSuccessor && (
                <>
                    <Notice title="You're the only admin" message="Choose who takes over." />
                    <SuccessorPicker value={successorId} onChange={setSuccessorId} />
                </>
            )}
            <Column gap={8}>
                <Button
                    label={isLastMember ? 'Leave and delete club' : 'Leave club'}
                    tone="danger"
                    disabled={isOffline || (needsSuccessor && !successorId)}
                    isLoading={departure.isPending}
                    onPress={() => departure.mutate({ successorId })}
                />
                <Button label="Stay" variant="tinted" tone="text" onPress={onClose} />
            </Column>
        </BottomSheet>
    );
};

export default LeaveClubSheet;

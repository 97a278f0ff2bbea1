import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { needsSuccessor } from '../../../common/rules/membership.js';
import {
    expelMember,
    fetchMembers,
    leaveClub,
    patchMemberRole,
    replaceInviteCode,
} from '../api/members.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { selectClub, selectUser } from '../store/account.js';
import { useRefreshAccount } from './account.js';
import { useClubQueryKey } from './useClubQueryKey.js';
import { useToastingMutation } from './useToastingMutation.js';

/** The club's `{ id, displayName, role }` members, longest-standing first. Idle without a club. */
export const useMembersQuery = () => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useClubQueryKey('members'),
        queryFn: async ({ signal }) => (await fetchMembers(apiClient, signal)).items,
        enabled: Boolean(useSelector(selectClub)),
    });
};

/** Whether the member is the only admin of a club that has other members. False until known. */
export const useNeedsSuccessor = () => {
    const { data: members = [] } = useMembersQuery();
    return needsSuccessor(members, useSelector(selectUser)?.id);
};

/** The account is refreshed first, because the member's role decides which queries may run. */
const useMembershipMutation = (sendRequest, successMessage) => {
    const queryClient = useQueryClient();
    const queryKey = useClubQueryKey();
    const refreshAccount = useRefreshAccount();
    return useToastingMutation(sendRequest, {
        successMessage,
        onSettled: async () => {
            await refreshAccount();
            await queryClient.invalidateQueries({ queryKey });
        },
    });
};

export const useRoleChange = () => useMembershipMutation(patchMemberRole, 'Role changed');

export const useMemberRemoval = () =>
    useMembershipMutation(expelMember, 'Removed. The invite code has changed.');

export const useClubDeparture = () => useMembershipMutation(leaveClub, "You've left the club");

export const useInviteCodeReplacement = () =>
    useMembershipMutation(replaceInviteCode, 'Invite code replaced');

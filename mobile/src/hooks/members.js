import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { needsSuccessor } from '../../../common/rules/membership.js';
import { fetchMembers } from '../api/members.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { selectClub, selectUser } from '../store/account.js';
import { useClubQueryKey } from './useClubQueryKey.js';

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

export const fetchMembers = (client, signal) => client.get('/members', { signal });

export const patchMemberRole = (client, { memberId, role }) =>
    client.patch(`/members/${memberId}`, { role });

export const expelMember = (client, { memberId, comments }) =>
    client.delete(`/members/${memberId}`, { params: { comments } });

export const leaveClub = (client, body) => client.post('/clubs/leave', body);

export const replaceInviteCode = (client) => client.post('/clubs/invite-code');

import { FOUNDER_USERNAME, SAMPLE_CLUB_NAME } from '../members.js';

export const seedClub = async ({ getMember, getAllMembers }) => {
    const founder = await getMember(FOUNDER_USERNAME);
    const { inviteCode } =
        founder.club ?? (await founder.api.post('/clubs', { name: SAMPLE_CLUB_NAME }));
    for (const { api, club } of await getAllMembers()) {
        if (!club) {
            await api.post('/clubs/join', { inviteCode });
        }
    }
};

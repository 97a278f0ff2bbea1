import { addDays } from '../../common/rules/days.js';
import { signUpMember } from '../../dev/apiCalls.js';

/** The UTC day `dayOffset` days from now. */
export const getRelativeDay = (dayOffset) =>
    addDays(new Date().toISOString().slice(0, 10), dayOffset);

/** Signs up a new club's admin, then a member for each further name. */
export const signUpClub = async (server, [adminName, ...memberNames]) => {
    const admin = await signUpMember(server, { displayName: adminName, clubName: 'Lifters' });
    const { inviteCode } = admin.club;
    const members = await Promise.all(
        memberNames.map((displayName) => signUpMember(server, { displayName, inviteCode })),
    );
    return [admin, ...members];
};

/** By default, a sessions challenge that runs from five days ago to five days from now. */
export const buildChallenge = (fields) => ({
    title: 'Ten sessions',
    metric: 'sessions',
    goal: 10,
    startDate: getRelativeDay(-5),
    endDate: getRelativeDay(5),
    ...fields,
});

/** By default, an event at 15:45 UTC in two days. */
export const buildEvent = (fields) => ({
    title: 'Technique session',
    startsAt: `${getRelativeDay(2)}T15:45:00.000Z`,
    location: 'Weights room',
    notes: 'Bring a water bottle.',
    ...fields,
});

import { addDays, getWeekStart, toDay } from '../../../common/rules/days.js';
import { buildNewEvent } from '../../../common/rules/events.js';
import { FOUNDER_USERNAME } from '../members.js';

// Offsets are in days from this week's Monday.
const EVENTS = [
    {
        title: 'Open gym',
        location: 'Weights room',
        notes: 'Follow your own routine. A teacher is there to help and to spot.',
        clockTime: '15:45',
        dayOffset: -13,
        lastDayOffset: 57,
    },
    {
        title: 'Technique session',
        location: 'Weights room',
        notes: 'One lift each week, with an empty bar. Beginners are very welcome.',
        clockTime: '15:45',
        dayOffset: -10,
        lastDayOffset: 60,
    },
    { title: 'Saturday 5k', location: 'School gates', clockTime: '09:00', dayOffset: 12 },
    { title: 'Stretch and mobility', location: 'Dance studio', clockTime: '12:50', dayOffset: 15 },
];

// Offsets are in days from today.
// prettier-ignore
const CHALLENGES = [
    { title: 'Ten sessions in a month', metric: 'sessions', goal: 10, startOffset: -12, endOffset: 17, memberCount: 10 },
    { title: 'Water fortnight', metric: 'waterDays', goal: 10, startOffset: -8, endOffset: 5, memberCount: 3 },
    { title: 'The 200 club', metric: 'sets', goal: 200, startOffset: 9, endOffset: 36, memberCount: 2 },
    { title: 'Back to training', metric: 'sets', goal: 80, startOffset: -34, endOffset: -14, memberCount: 8 },
];

export const seedEvents = async ({ getMember }) => {
    const { api } = await getMember(FOUNDER_USERNAME);
    const weekStart = getWeekStart(toDay(Date.now()));
    for (const { clockTime, dayOffset, lastDayOffset = dayOffset, ...textFields } of EVENTS) {
        const event = buildNewEvent({
            ...textFields,
            day: addDays(weekStart, dayOffset),
            time: new Date(`${weekStart}T${clockTime}`),
            isRepeating: lastDayOffset > dayOffset,
            repeatUntil: addDays(weekStart, lastDayOffset),
        });
        await api.post('/events', event);
    }
};

export const seedChallenges = async ({ getMember, getAllMembers }) => {
    const { api } = await getMember(FOUNDER_USERNAME);
    const members = await getAllMembers();
    const today = toDay(Date.now());
    for (const { startOffset, endOffset, memberCount, ...otherFields } of CHALLENGES) {
        const fields = { ...otherFields, startDate: addDays(today, startOffset) };
        // Nobody can join a past challenge, so the real end date is set last.
        const { id } = await api.post('/challenges', { ...fields, endDate: addDays(today, 60) });
        for (const member of members.slice(0, memberCount)) {
            await member.api.post(`/challenges/${id}/join`, { today });
        }
        await api.put(`/challenges/${id}`, { ...fields, endDate: addDays(today, endOffset) });
    }
};

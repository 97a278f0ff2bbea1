import InfoList from './InfoList.js';

const PRIVACY_ITEMS = [
    {
        icon: 'lock-closed-outline',
        tone: 'success',
        title: 'Hidden from other students',
        subtitle:
            "Your email, age, height and weight, and what you lift, eat and drink. Club admins can't see these either.",
    },
    {
        icon: 'people-outline',
        tone: 'accent',
        title: 'Your club sees',
        subtitle:
            'Your name, your role, your comments, and your counts on the leaderboard. You can leave the leaderboard in Me.',
    },
    {
        icon: 'server-outline',
        tone: 'warning',
        title: 'Your school stores it',
        subtitle:
            "It's kept on your school's server, which the staff who run it can open. You can export or delete it at any time.",
    },
];

const PrivacySummary = () => <InfoList label="Who sees what" items={PRIVACY_ITEMS} />;

export default PrivacySummary;

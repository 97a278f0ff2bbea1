import InfoList from './InfoList.js';

const DISCLAIMER_ITEMS = [
    {
        icon: 'medkit-outline',
        title: 'Chalkbell is not medical advice',
        subtitle: 'It does not replace a doctor or a qualified coach.',
    },
    {
        icon: 'pulse-outline',
        title: 'See a doctor before a new programme',
        subtitle: 'If something hurts, or you feel dizzy or unwell, stop and tell an adult.',
    },
    {
        icon: 'calculator-outline',
        title: 'Food figures and targets are estimates',
        subtitle:
            "Food figures come mainly from a public government database. You're allowed to be hungrier than a number.",
    },
];

const Disclaimer = () => <InfoList label="Your health" items={DISCLAIMER_ITEMS} />;

export default Disclaimer;

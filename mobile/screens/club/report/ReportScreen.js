import { useState } from 'react';
import Button from '../../../components/Button.js';
import Hero from '../../../components/Hero.js';
import IconTile from '../../../components/IconTile.js';
import Screen from '../../../components/Screen.js';
import InfoList from '../../shared/InfoList.js';
import ReportForm from './ReportForm.js';

const OUTCOMES_BY_STATE = {
    open: {
        icon: 'eye-off-outline',
        tone: 'accent',
        title: "It's hidden for you",
        subtitle: 'A club admin will look at it, and can remove it for everyone.',
    },
    kept: {
        icon: 'eye-outline',
        tone: 'accent',
        title: 'An admin chose to keep it',
        subtitle: "That doesn't mean you were wrong to report it.",
    },
};

const REASSURANCES = [
    {
        icon: 'lock-closed-outline',
        tone: 'success',
        title: 'Your name stays private',
        subtitle: "The admins and the person who wrote it aren't told who reported it.",
    },
    {
        icon: 'heart-outline',
        tone: 'brand',
        title: 'Still worried? Tell an adult',
        subtitle:
            "Reports go to student admins, not to teachers. If you're upset, or someone might get hurt, talk to a teacher, parent or carer now.",
    },
];

/** The report form or, once the member has reported the item, what happens next. */
const ReportScreen = ({ navigation, route }) => {
    const { targetType, item } = route.params;
    const [reportState, setReportState] = useState(item.myReportState);
    if (!reportState) {
        return (
            <ReportForm targetType={targetType} item={item} onSent={() => setReportState('open')} />
        );
    }
    return (
        <Screen
            title="Your report"
            footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
            <Hero
                emblem={<IconTile icon="shield-checkmark" size={80} isFilled />}
                title="Thanks for speaking up"
                subtitle="Your report has been sent."
            />
            <InfoList items={[OUTCOMES_BY_STATE[reportState], ...REASSURANCES]} />
        </Screen>
    );
};

export default ReportScreen;

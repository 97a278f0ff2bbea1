import { useState } from 'react';
import { LONGHAUL_NOTICE } from '../../../common/catalog/longhaulNotice.js';
import GroupedRow from '../../components/GroupedRow.js';
import Icon from '../../components/Icon.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import InfoList from '../shared/InfoList.js';

const DATA_CREDITS = [
    {
        icon: 'restaurant-outline',
        tone: 'success',
        title: 'Food figures',
        subtitle:
            'From FoodData Central (SR Legacy), by the U.S. Department of Agriculture. Public domain. They describe American foods, so treat them as estimates.',
    },
    {
        icon: 'barbell-outline',
        title: 'Exercise names, muscles and equipment',
        subtitle:
            'From free-exercise-db and open-exercise-db (both Unlicense), and from Longhaul Fitness (© 2023, MIT License).',
    },
    {
        icon: 'document-text-outline',
        tone: 'warning',
        title: 'Exercise instructions and built-in lessons',
        subtitle:
            'Written for Chalkbell by an AI model. No coach or doctor has reviewed them, so ask yours if you are unsure.',
    },
];

const DESIGN_CREDITS = [
    {
        icon: 'text-outline',
        tone: 'accent',
        title: 'Inter',
        subtitle: 'The font, by the Inter Project Authors. SIL Open Font License 1.1.',
    },
    {
        icon: 'shapes-outline',
        tone: 'accent',
        title: 'Ionicons',
        subtitle: 'The icons, by Ionic. MIT License.',
    },
];

const LicenceCard = () => {
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <RowGroup>
            <GroupedRow
                icon="document-outline"
                title="Longhaul Fitness licence"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                trailing={
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={18}
                        tone="faint"
                    />
                }
            />
            {isExpanded && <GroupedRow title={LONGHAUL_NOTICE} titleVariant="meta" />}
        </RowGroup>
    );
};

const CreditsScreen = () => (
    <Screen title="Credits">
        <InfoList label="Data and words" items={DATA_CREDITS} />
        <InfoList label="Font and icons" items={DESIGN_CREDITS} />
        <LicenceCard />
    </Screen>
);

export default CreditsScreen;

import Button from '../../../components/Button.js';
import Screen from '../../../components/Screen.js';
import { usePublishedPicks } from '../../../src/hooks/learning.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import AdviceNote from '../AdviceNote.js';
import MissingContentScreen from '../MissingContentScreen.js';
import { useOpenLink } from '../useOpenLink.js';
import PickArticle from './PickArticle.js';

const PickScreen = ({ route }) => {
    const openLink = useOpenLink();
    const query = usePublishedPicks();
    const pick = query.data?.find(({ id }) => id === route.params.pickId);
    if (!pick) {
        return <MissingContentScreen title="Club pick" query={query} />;
    }
    return (
        <Screen title="Club pick" banner={<OfflineBanner />}>
            <PickArticle pick={pick} />
            <Button
                label="Read paper"
                icon="document-text-outline"
                onPress={() => openLink(pick.paperUrl)}
            />
            <AdviceNote />
        </Screen>
    );
};

export default PickScreen;

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import Hero from '../../components/Hero.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { ROUTES } from '../../navigation/routes.js';
import { useAppRuntime } from '../../src/context/RuntimeContext.js';
import InfoList from '../shared/InfoList.js';
import AppMark from './AppMark.js';

const MARK_SIZE = 96;

const FEATURES = [
    {
        icon: 'barbell',
        title: 'Log a set in one tap',
        subtitle: 'Even with no signal. Your records keep themselves.',
    },
    {
        icon: 'water',
        tone: 'accent',
        title: 'Fuel your training',
        subtitle: 'Keep an eye on water and food, without the fuss.',
    },
    {
        icon: 'people',
        tone: 'success',
        title: 'Train with your club',
        subtitle: 'News, challenges, events and short lessons.',
    },
];

const MESSAGES_BY_SIGN_OUT_REASON = {
    expired: "You've been signed out. Sign in again to sync anything that was still waiting.",
    deleted: 'Your account and your data have been deleted.',
};

const WelcomeScreen = ({ navigation }) => {
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const signOutMessage = MESSAGES_BY_SIGN_OUT_REASON[useAppRuntime().getSnapshot().signOutReason];
    const footer = (
        <Column gap={10}>
            <Button
                label="Create account"
                onPress={() => navigation.navigate(ROUTES.requestCode, { purpose: 'signUp' })}
            />
            <Button
                label="Sign in"
                variant="tinted"
                onPress={() => navigation.navigate(ROUTES.signIn)}
            />
        </Column>
    );
    return (
        <Screen footer={footer}>
            <Hero
                emblem={<AppMark size={MARK_SIZE} />}
                emblemSize={MARK_SIZE}
                bandHeight={insets.top + height * 0.22}
                title="Chalkbell"
                subtitle="Your school's fitness club, in your pocket."
            />
            {signOutMessage && <Notice message={signOutMessage} />}
            <InfoList items={FEATURES} />
        </Screen>
    );
};

export default WelcomeScreen;

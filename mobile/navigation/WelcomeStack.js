import EnterCodeScreen from '../screens/welcome/EnterCodeScreen.js';
import RequestCodeScreen from '../screens/welcome/RequestCodeScreen.js';
import SignInScreen from '../screens/welcome/SignInScreen.js';
import WelcomeScreen from '../screens/welcome/WelcomeScreen.js';
import { useDevice } from '../src/context/RuntimeContext.js';
import NavigationRoot from './NavigationRoot.js';
import { ROUTES } from './routes.js';
import ScreenStack from './ScreenStack.js';

const WELCOME_SCREENS = [
    { name: ROUTES.welcome, component: WelcomeScreen },
    { name: ROUTES.signIn, component: SignInScreen },
    { name: ROUTES.requestCode, component: RequestCodeScreen },
    { name: ROUTES.enterCode, component: EnterCodeScreen },
];

const WelcomeStack = () => {
    const [{ codeRequest }] = useDevice();
    // The system may close the app while the member is reading the email.
    const resumedRoutes = codeRequest ? [{ name: ROUTES.enterCode, params: codeRequest }] : [];
    return (
        <NavigationRoot initialState={{ routes: [{ name: ROUTES.welcome }, ...resumedRoutes] }}>
            <ScreenStack screens={WELCOME_SCREENS} />
        </NavigationRoot>
    );
};

export default WelcomeStack;

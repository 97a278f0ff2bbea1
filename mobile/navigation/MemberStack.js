import { useSelector, useStore } from 'react-redux';
import { ADMIN_SCREENS } from '../screens/admin/index.js';
import { CLUB_SCREENS } from '../screens/club/index.js';
import { FUEL_SCREENS } from '../screens/fuel/index.js';
import { LEARN_SCREENS } from '../screens/learn/index.js';
import { ME_SCREENS } from '../screens/me/index.js';
import WriteErrorBanner from '../screens/shared/WriteErrorBanner.js';
import { TRAIN_SCREENS } from '../screens/train/index.js';
import SetupScreen from '../screens/welcome/SetupScreen.js';
import { useAccountQuery } from '../src/hooks/account.js';
import { selectSetupStep } from '../src/store/account.js';
import { selectHasActiveSession } from '../src/store/training/selectors.js';
import HomeTabs from './HomeTabs.js';
import NavigationRoot from './NavigationRoot.js';
import { ROUTES } from './routes.js';
import ScreenStack from './ScreenStack.js';

// Export and deletion are reachable before a member has joined a club.
const SETUP_SCREENS = [{ name: ROUTES.setup, component: SetupScreen }, ...ME_SCREENS];

const HOME_SCREENS = [
    { name: ROUTES.tabs, component: HomeTabs },
    ...TRAIN_SCREENS,
    ...FUEL_SCREENS,
    ...CLUB_SCREENS,
    ...ADMIN_SCREENS,
    ...LEARN_SCREENS,
    ...ME_SCREENS,
];

const RESUMED_SESSION_STATE = { routes: [{ name: ROUTES.tabs }, { name: ROUTES.activeSession }] };

const MemberStack = () => {
    const isSetUp = useSelector((state) => selectSetupStep(state) === null);
    const hasActiveSession = selectHasActiveSession(useStore().getState());
    useAccountQuery();
    return (
        <NavigationRoot
            initialState={isSetUp && hasActiveSession ? RESUMED_SESSION_STATE : undefined}
        >
            <ScreenStack screens={isSetUp ? HOME_SCREENS : SETUP_SCREENS} />
            <WriteErrorBanner />
        </NavigationRoot>
    );
};

export default MemberStack;

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/TabBar.js';
import ClubScreen from '../screens/club/ClubScreen.js';
import FuelScreen from '../screens/fuel/FuelScreen.js';
import LearnScreen from '../screens/learn/LearnScreen.js';
import MeScreen from '../screens/me/MeScreen.js';
import ActiveSessionBar from '../screens/train/active/ActiveSessionBar.js';
import TrainScreen from '../screens/train/TrainScreen.js';
import BackgroundTasks from './BackgroundTasks.js';
import { TABS } from './routes.js';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = [
    { name: TABS.train, icon: 'barbell', component: TrainScreen },
    { name: TABS.fuel, icon: 'restaurant', component: FuelScreen },
    { name: TABS.club, icon: 'people', component: ClubScreen },
    { name: TABS.learn, icon: 'school', component: LearnScreen },
    { name: TABS.me, icon: 'person', component: MeScreen },
];

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = ({ state, navigation }) => (
    <>
        <ActiveSessionBar />
        <TabBar
            tabs={TAB_SCREENS}
            activeName={state.routeNames[state.index]}
            onSelect={(name) => navigation.navigate(name)}
        />
    </>
);

const HomeTabs = () => (
    <>
        <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
            {TAB_SCREENS.map(({ name, component }) => (
                <Tabs.Screen key={name} name={name} component={component} />
            ))}
        </Tabs.Navigator>
        <BackgroundTasks />
    </>
);

export default HomeTabs;

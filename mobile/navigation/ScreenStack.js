import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

// Each Screen draws its own top bar.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A stack of `{ name, component, options }` screens. */
const ScreenStack = ({ screens }) => (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {screens.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
        ))}
    </Stack.Navigator>
);

export default ScreenStack;

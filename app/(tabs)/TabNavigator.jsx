import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabCapsule from '../../components/navigation/TabCapsule';
import { useAccessLevel, useSessionState } from '../../context/StoresContext';
import LockedTabScreen from '../access/LockedTabScreen';

const Tab = createBottomTabNavigator();

const TABS = [
    { name: 'Home', title: 'Home', icon: 'home', getScreen: () => require('./HomeScreen').default },
    { name: 'Train', title: 'Train', icon: 'barbell', getScreen: () => require('./TrainScreen').default },
    { name: 'CheckIn', title: 'Check-in', icon: 'sunny', getScreen: () => require('./CheckInScreen').default },
    { name: 'Progress', title: 'Progress', icon: 'stats-chart', getScreen: () => require('./ProgressScreen').default },
    { name: 'Learn', title: 'Learn', icon: 'book', getScreen: () => require('./LearnScreen').default },
];

const TABS_OPEN_AFTER_LAPSE = ['Home', 'Progress'];

const isTabLocked = (name, accessLevel) => accessLevel !== 'active' && !TABS_OPEN_AFTER_LAPSE.includes(name);

const ConnectedTabCapsule = ({ state, navigation }) => {
    const accessLevel = useAccessLevel();
    const sessionStartedAt = useSessionState(({ session }) => session?.startedAt);
    return (
        <TabCapsule
            tabs={TABS.map((tab) => ({ ...tab, clockStartedAt: tab.name === 'Train' ? sessionStartedAt : undefined }))}
            selectedName={state.routeNames[state.index]}
            onSelect={(name) => navigation.navigate(isTabLocked(name, accessLevel) ? 'Paywall' : name)}
        />
    );
};

const TabNavigator = () => {
    const accessLevel = useAccessLevel();
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <ConnectedTabCapsule {...props} />}
            // Access can lapse while a tab is already open.
            screenLayout={({ route, children }) =>
                isTabLocked(route.name, accessLevel) ? <LockedTabScreen /> : children
            }
        >
            {TABS.map(({ name, getScreen }) => (
                <Tab.Screen key={name} name={name} getComponent={getScreen} />
            ))}
        </Tab.Navigator>
    );
};

export default TabNavigator;

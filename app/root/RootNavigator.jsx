import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useAccessLevel, useStores } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { ROUTES_BY_STAGE } from './routes';

const Stack = createNativeStackNavigator();

// From iOS 26, swiping back works from anywhere by default, which competes with dragging the dial.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const useStage = () => {
    const profileState = useStores().profile.state;
    const isDisclaimerSeen = useStore(profileState, (state) => state.isDisclaimerSeen);
    const hasProfile = useStore(profileState, (state) => state.profile !== null);
    const accessLevel = useAccessLevel();

    if (!isDisclaimerSeen) return 'welcome';
    if (!hasProfile) return 'onboarding';
    return accessLevel === 'none' ? 'unsubscribed' : 'main';
};

const RootNavigator = () => {
    const { privacyLink } = useServices();
    const { scheme, colors } = useTheme();
    const isMotionReduced = useReducedMotion();
    const navigationRef = useNavigationContainerRef();
    const stage = useStage();

    useEffect(
        () => privacyLink.subscribe(() => navigationRef.navigate('Legal', { documentKey: 'privacy' })),
        [privacyLink, navigationRef],
    );

    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
    return (
        <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation: isMotionReduced ? 'none' : 'default' }}>
                <Stack.Group navigationKey={stage}>
                    {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, getComponent]) => (
                        <Stack.Screen key={name} name={name} getComponent={getComponent} />
                    ))}
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default RootNavigator;

import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '../constants/fonts';
import { ServicesContext } from '../context/ServicesContext';
import { StoresContext } from '../context/StoresContext';
import { TapShieldProvider } from '../context/TapShieldContext';
import { ThemeProvider } from '../context/ThemeContext';
import BackgroundRefresh from './root/BackgroundRefresh';
import CrashBoundary from './root/CrashBoundary';
import RecoveryScreen from './root/RecoveryScreen';
import RootNavigator from './root/RootNavigator';
import { useOpenStores } from './root/useOpenStores';
import TimerAlarm from './session/TimerAlarm';

preventAutoHideAsync();

/** @param {{services: import('../services/services').Services}} props */
const RootLayout = ({ services }) => {
    const { stores, error, retry } = useOpenStores(services);
    // After a font error the app is still usable in the system font.
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    const isReady = Boolean((stores || error) && (areFontsLoaded || fontError));

    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <ServicesContext value={services}>
            <ThemeProvider>
                <GestureHandlerRootView role="main">
                    <SafeAreaProvider>
                        <StatusBar style="auto" />
                        <TapShieldProvider>
                            {stores ? (
                                <StoresContext value={stores}>
                                    <CrashBoundary onExport={stores.data.exportBackup}>
                                        <RootNavigator />
                                        <TimerAlarm />
                                        <BackgroundRefresh />
                                    </CrashBoundary>
                                </StoresContext>
                            ) : (
                                <RecoveryScreen title="Your records did not open" error={error} onRetry={retry} />
                            )}
                        </TapShieldProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </ThemeProvider>
        </ServicesContext>
    );
};

export default RootLayout;

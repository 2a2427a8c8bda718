import { getLocales } from 'expo-localization';
import { AppState, Linking, useWindowDimensions } from 'react-native';

const subscribeToForeground = (listener) => {
    const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
    });
    return () => subscription.remove();
};

// The `uk` measurement system maps to kg, the unit of dumbbells sold there.
const getDefaultUnits = () => (getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg');

const useFontScale = () => useWindowDimensions().fontScale;

/** @type {import('../services/services').System} */
export const system = {
    subscribeToForeground,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    getDefaultUnits,
    useFontScale,
};

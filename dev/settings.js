import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from './standIns/defaultSettings';

const SETTINGS_KEY = 'oakrise-dev:settings';

export const settingsState = createStore(() => DEFAULT_SETTINGS);

export const getSettings = settingsState.getState;

export const loadSettings = async () =>
    settingsState.setState(JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)) ?? {});

export const changeSettings = (changes) => {
    settingsState.setState(changes);
    return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(getSettings()));
};

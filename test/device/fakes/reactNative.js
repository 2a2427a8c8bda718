import { createEventEmitter } from './eventEmitter';

const appStateEvents = createEventEmitter();

export const Platform = { OS: 'ios' };
export const Linking = { openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {}) };
export const AppState = { addEventListener: appStateEvents.addListener };

export const emitAppState = (appState) => appStateEvents.emit('change', appState);

import { getLocales } from 'expo-localization';

import { system } from '../../device/system';
import { Linking, emitAppState } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('notifies only on a return to the foreground', () => {
    const listener = jest.fn();
    system.subscribeToForeground(listener);
    ['inactive', 'background', 'active'].forEach(emitAppState);
    expect(listener).toHaveBeenCalledTimes(1);
});

test('stops notifying after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = system.subscribeToForeground(listener);
    unsubscribe();
    emitAppState('active');
    expect(listener).not.toHaveBeenCalled();
});

test.each([
    ['us', 'lb'],
    ['uk', 'kg'],
    ['metric', 'kg'],
    [null, 'kg'],
])('maps measurement system %s to %s', (measurementSystem, expectedUnits) => {
    getLocales.mockReturnValue([{ measurementSystem }]);
    expect(system.getDefaultUnits()).toBe(expectedUnits);
});

test('opens the system settings', async () => {
    await system.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

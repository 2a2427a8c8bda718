import { readFileSync } from 'node:fs';

import fakeNativeMethods from './fakes/reactNativeHealth';

// The New Architecture defines the methods of a native module on its prototype.
const mockNativeModules = { AppleHealthKit: Object.create(fakeNativeMethods) };
jest.mock('react-native', () => ({ NativeModules: mockNativeModules }));

test.each(Object.keys(fakeNativeMethods))('the patched library exports %s', (methodName) => {
    expect(require('react-native-health')[methodName]).toBe(fakeNativeMethods[methodName]);
});

test('the patched library does not call the removed setBridge method', () => {
    const sourcePath = require.resolve('react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m');
    expect(readFileSync(sourcePath, 'utf8')).not.toContain('setBridge:');
});

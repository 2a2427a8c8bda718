import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import fakeNativeMethods from './fakes/reactNativeHealth';
import { PROJECT_ROOT, runTool } from './projectTools';

// The New Architecture defines the methods of a native module on its prototype.
const mockNativeModules = { AppleHealthKit: Object.create(fakeNativeMethods) };
jest.mock('react-native', () => ({ NativeModules: mockNativeModules }));

const LIBRARY_PATH = 'node_modules/react-native-health';
const LIBRARY_ENTRIES = ['package.json', 'index.js', 'src', 'RCTAppleHealthKit'];

let temporaryRoot;

// The patch is applied to a copy, so the tests do not depend on whether the postinstall script has run.
beforeAll(() => {
    temporaryRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'oakrise-patch-'));
    for (const entry of ['package.json', 'patches', ...LIBRARY_ENTRIES.map((name) => `${LIBRARY_PATH}/${name}`)]) {
        fs.cpSync(path.join(PROJECT_ROOT, entry), path.join(temporaryRoot, entry), { recursive: true });
    }
    for (const entry of ['node_modules/react-native', 'node_modules/@babel']) {
        fs.symlinkSync(path.join(PROJECT_ROOT, entry), path.join(temporaryRoot, entry));
    }
    runTool('patch-package', ['--error-on-fail', '--error-on-warn'], temporaryRoot);
});

afterAll(() => fs.rmSync(temporaryRoot, { recursive: true }));

test.each(Object.keys(fakeNativeMethods))('the patched library exports %s', (methodName) => {
    const library = require(path.join(temporaryRoot, LIBRARY_PATH));
    expect(library[methodName]).toBe(fakeNativeMethods[methodName]);
});

test('the patched library does not call the removed setBridge method', () => {
    const sourcePath = path.join(temporaryRoot, LIBRARY_PATH, 'RCTAppleHealthKit/RCTAppleHealthKit.m');
    expect(fs.readFileSync(sourcePath, 'utf8')).not.toContain('setBridge:');
});

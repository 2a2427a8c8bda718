import fs from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { createFakeAppStore } from './fakes/appStore';
import { createFakePlayStore } from './fakes/playStore';
import { PROJECT_ROOT, readProjectFile, runTool } from './projectTools';

const LANGUAGES = { '.swift': 'swift', '.kt': 'kotlin' };
const SOURCE_PATHS = fs
    .readdirSync(path.join(PROJECT_ROOT, 'modules'), { recursive: true })
    .filter((sourcePath) => path.extname(sourcePath) in LANGUAGES);

const readSource = (sourcePath) => readProjectFile(path.join('modules', sourcePath));

// tree-sitter recovers from an error with an ERROR node or by inserting a zero-width token.
const hasSyntaxError = (node) =>
    node.kind() === 'ERROR' ||
    (['}', ')', ']'].includes(node.kind()) && node.text() === '') ||
    node.children().some(hasSyntaxError);

const runAutolinking = (command, platform) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']));

beforeAll(() => registerDynamicLanguage({ swift, kotlin }));

describe.each(SOURCE_PATHS)('%s', (sourcePath) => {
    const source = readSource(sourcePath);
    const isValid = (text) => !hasSyntaxError(parse(LANGUAGES[path.extname(sourcePath)], text).root());

    test('passes the syntax check', () => {
        expect(isValid(source)).toBe(true);
    });

    test('fails the syntax check when any one brace is removed', () => {
        const braceIndexes = [...source.matchAll(/[{}]/g)].map(({ index }) => index);
        const undetectedIndexes = braceIndexes.filter((index) =>
            isValid(source.slice(0, index) + source.slice(index + 1)),
        );
        expect(braceIndexes).not.toHaveLength(0);
        expect(undetectedIndexes).toEqual([]);
    });
});

test.each([
    ['AppStoreBillingModule.swift', createFakeAppStore],
    ['PlayBillingModule.kt', createFakePlayStore],
])('%s defines the same functions as its fake', (fileName, createFakeStore) => {
    const source = readSource(SOURCE_PATHS.find((sourcePath) => sourcePath.endsWith(fileName)));
    const nativeNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
    const { nativeModule } = createFakeStore({});
    const fakeNames = Object.keys(nativeModule).filter((name) => jest.isMockFunction(nativeModule[name]));
    expect(nativeNames.sort()).toEqual(fakeNames.sort());
});

describe('autolinking', () => {
    test('finds the Swift modules', () => {
        const { modules: packages } = runAutolinking('resolve', 'apple');
        const classNames = packages.flatMap(({ modules }) => modules).map((nativeModule) => nativeModule.class);
        expect(classNames).toEqual(expect.arrayContaining(['AppStoreBillingModule', 'BackupExclusionModule']));
    });

    test('finds the Kotlin modules', () => {
        const { modules: packages } = runAutolinking('resolve', 'android');
        const nativeModules = packages.flatMap(({ projects }) => projects).flatMap(({ modules }) => modules);
        expect(nativeModules.map(({ classifier }) => classifier)).toEqual(
            expect.arrayContaining([
                'com.oakrise.billing.PlayBillingModule',
                'com.oakrise.privacy.ActivityIntentModule',
            ]),
        );
    });

    test('finds the receiver that moves the reminder to a new time zone', () => {
        const { modules: packages } = runAutolinking('resolve', 'android');
        expect(packages.flatMap(({ projects }) => projects).map(({ name }) => name)).toContain('reminder-time-zone');
    });

    test.each([
        ['ios', 'react-native-health'],
        ['android', 'react-native-health-connect'],
    ])('on %s links %s as the only health library', (platform, expectedName) => {
        const { dependencies } = runAutolinking('react-native-config', platform);
        expect(Object.keys(dependencies).filter((name) => name.includes('health'))).toEqual([expectedName]);
    });
});

import { XML } from 'expo/config-plugins';

import { readProjectFile, runTool } from './projectTools';

let config;
let manifest;
let application;
let ios;

const getName = (element) => element.$['android:name'];
const getActions = (component) => component['intent-filter'].flatMap(({ action }) => action.map(getName));
const isRemoved = (permission) => permission.$['tools:node'] === 'remove';

beforeAll(() => {
    config = JSON.parse(runTool('expo', ['config', '--type', 'introspect', '--json']));
    ({ manifest } = config._internal.modResults.android.manifest);
    [application] = manifest.application;
    ({ ios } = config._internal.modResults);
});

describe('Android', () => {
    test('requests only the permissions that the app uses', () => {
        const permissions = manifest['uses-permission'].filter((permission) => !isRemoved(permission));
        expect(permissions.map(getName).sort()).toEqual([
            'android.permission.INTERNET',
            'android.permission.MODIFY_AUDIO_SETTINGS',
            'android.permission.VIBRATE',
            'android.permission.health.READ_STEPS',
            'com.android.vending.BILLING',
        ]);
    });

    test('removes unused permissions that libraries would merge in', () => {
        expect(manifest['uses-permission'].filter(isRemoved).map(getName).sort()).toEqual([
            'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'com.google.android.c2dm.permission.RECEIVE',
        ]);
    });

    test('declares no background service', () => {
        expect(application.service).toBeUndefined();
    });

    test('disables backups', () => {
        expect(application.$['android:allowBackup']).toBe('false');
    });

    test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
        const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
        const xml = await XML.parseXMLAsync(
            readProjectFile(`modules/privacy/android/src/main/res/${resourceName}.xml`),
        );
        const [{ exclude }] = xml['data-extraction-rules'][section];
        const expected = ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } }));
        expect(exclude).toEqual(expected);
    });

    test('handles both forms of the Health Connect privacy link', () => {
        expect(getActions(application.activity[0])).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
        expect(getActions(application['activity-alias'][0])).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
    });

    test('sets the minimum SDK version that Health Connect requires', () => {
        const { gradleProperties } = config._internal.modResults.android;
        expect(gradleProperties.find(({ key }) => key === 'android.minSdkVersion').value).toBe('26');
    });
});

describe('iOS', () => {
    test('has only the HealthKit entitlement', () => {
        expect(ios.entitlements).toEqual({
            'com.apple.developer.healthkit': true,
            'com.apple.developer.healthkit.access': [],
        });
    });

    test('has usage descriptions only for steps in Health', () => {
        const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
        expect(Object.fromEntries(descriptions)).toEqual({
            NSHealthShareUsageDescription: expect.stringContaining('steps'),
            NSHealthUpdateUsageDescription: expect.stringContaining('steps'),
        });
    });

    test('declares no background mode', () => {
        expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    });

    test('follows the system appearance', () => {
        expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    });

    test('declares no tracking and no collected data in the privacy manifest', () => {
        expect(config.ios.privacyManifests).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: [],
        });
    });
});

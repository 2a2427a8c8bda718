import { createFakeAppStore } from './fakes/appStore';
import { createFakePlayStore } from './fakes/playStore';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-sqlite', () => ({
    defaultDatabaseDirectory: '/Documents/SQLite',
    openDatabaseAsync: async (databaseName) => ({ databaseName }),
}));
jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('react-native-health', () => require('./fakes/reactNativeHealth'));

const clock = { now: () => new Date('2026-06-10T09:00') };

const createServices = (platform, nativeModules) => {
    jest.resetModules();
    require('expo').requireOptionalNativeModule.mockImplementation((name) => nativeModules[name] ?? null);
    return require(`../../device/platformServices.${platform}`).createPlatformServices({ clock });
};

describe.each([
    ['ios', 'AppStoreBilling', createFakeAppStore, 'Apple Health'],
    ['android', 'PlayBilling', createFakePlayStore, 'Health Connect'],
])('%s', (platform, billingModuleName, createFakeStore, healthStoreName) => {
    test(`buys through ${billingModuleName}`, async () => {
        const { billing } = createServices(platform, { [billingModuleName]: createFakeStore({ clock }).nativeModule });
        expect(await billing.buy('yearly')).toMatchObject({ active: true });
    });

    test.each(['getPlans', 'getEntitlement', 'buy', 'restore'])(
        '%s rejects as unreachable without the billing module',
        async (method) => {
            const { billing } = createServices(platform, {});
            await expect(billing[method]('yearly')).rejects.toMatchObject({ code: 'unreachable' });
        },
    );

    test.each(['billing', 'privacyLink'])('%s accepts a subscriber without its native module', (serviceName) => {
        const unsubscribe = createServices(platform, {})[serviceName].subscribe(jest.fn());
        expect(unsubscribe).not.toThrow();
    });

    test(`reads steps from ${healthStoreName}`, () => {
        expect(createServices(platform, {}).steps.storeName).toBe(healthStoreName);
    });

    test('opens the app database', async () => {
        expect(await createServices(platform, {}).openConnection()).toEqual({ databaseName: 'oakrise.db' });
    });
});

describe('iOS backup exclusion', () => {
    test('covers the database directory at every open', async () => {
        const excludeDirectory = jest.fn();
        const { openConnection } = createServices('ios', { BackupExclusion: { excludeDirectory } });
        await openConnection();
        await openConnection();
        expect(excludeDirectory.mock.calls).toEqual([['/Documents/SQLite'], ['/Documents/SQLite']]);
    });

    test('rejects the open when it fails', async () => {
        const excludeDirectory = jest.fn().mockRejectedValue(new Error('Cannot set resource values'));
        const { openConnection } = createServices('ios', { BackupExclusion: { excludeDirectory } });
        await expect(openConnection()).rejects.toThrow('Cannot set resource values');
    });
});

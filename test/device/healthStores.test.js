import { createHealthConnectSteps } from '../../device/steps/healthConnect';
import { createHealthKitSteps } from '../../device/steps/healthKit';
import { QUERY_TIMEOUT_MS } from '../../device/timeout';
import { healthStore, resetHealthStore } from './fakes/healthStore';
import {
    USER_DELAY_MS,
    createNativeError,
    createPendingPromise,
    delayNextCall,
    settleAfter,
} from './fakes/nativeCalls';
import { Linking } from './fakes/reactNative';
import healthKit from './fakes/reactNativeHealth';
import * as healthConnect from './fakes/reactNativeHealthConnect';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('react-native-health', () => require('./fakes/reactNativeHealth'));
jest.mock('react-native-health-connect', () => require('./fakes/reactNativeHealthConnect'));
jest.useFakeTimers();

const TODAY = '2026-06-14';
const clock = { now: () => new Date(`${TODAY}T20:00`) };

const addWalk = (time, stepsBySource) => healthStore.walks.push({ time: new Date(`${TODAY}T${time}`), stepsBySource });

beforeEach(() => {
    jest.clearAllMocks();
    resetHealthStore();
});

describe.each([
    ['HealthKit', createHealthKitSteps({ clock }), healthKit.initHealthKit, healthKit.getDailyStepCountSamples],
    [
        'Health Connect',
        createHealthConnectSteps({ clock }),
        healthConnect.requestPermission,
        healthConnect.aggregateGroupByPeriod,
    ],
])('%s', (_, steps, nativePrompt, nativeQuery) => {
    test('counts a walk once when a watch and a phone both record it, at every sync', async () => {
        addWalk('10:00', { watch: 4100, phone: 4000 });
        await steps.requestAccess();
        const results = [await steps.readDays(14), await steps.readDays(14), await steps.readDays(14)];
        expect(results).toEqual(Array(3).fill([{ date: TODAY, steps: 4100 }]));
    });

    test('omits a total above the storable limit', async () => {
        addWalk('10:00', { otherApp: 900000 });
        await steps.requestAccess();
        expect(await steps.readDays(14)).toEqual([]);
    });

    test('never prompts during a read', async () => {
        await Promise.allSettled([steps.readDays(14)]);
        expect(healthStore.promptCount).toBe(0);
    });

    test('rejects a read as unavailable after the timeout', async () => {
        await steps.requestAccess();
        nativeQuery.mockImplementationOnce(createPendingPromise);
        await expect(settleAfter(steps.readDays(14), QUERY_TIMEOUT_MS)).rejects.toMatchObject({ code: 'unavailable' });
    });

    test('applies no timeout to the permission prompt', async () => {
        addWalk('10:00', { phone: 500 });
        delayNextCall(nativePrompt);
        expect(await settleAfter(steps.requestAccess(), USER_DELAY_MS)).toBe('granted');
    });
});

describe('HealthKit only', () => {
    const steps = createHealthKitSteps({ clock });

    test('requests read access to steps and nothing else', async () => {
        await steps.requestAccess();
        const expectedOptions = { permissions: { read: ['StepCount'], write: [] } };
        expect(healthKit.initHealthKit).toHaveBeenCalledWith(expectedOptions, expect.any(Function));
    });

    test('rounds a day after summing its fractional hours', async () => {
        ['08:00', '09:00', '10:00'].forEach((time) => addWalk(time, { phone: 100.4 }));
        await steps.requestAccess();
        expect(await steps.readDays(14)).toEqual([{ date: TODAY, steps: 301 }]);
    });

    test('maps a query error to unavailable', async () => {
        healthKit.getDailyStepCountSamples.mockImplementationOnce((_, callback) => callback({ message: 'Failed' }));
        await expect(steps.readDays(14)).rejects.toMatchObject({ code: 'unavailable' });
    });

    test('opens the Health app', async () => {
        await steps.openSettings();
        expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
    });
});

describe('Health Connect only', () => {
    const steps = createHealthConnectSteps({ clock });

    test('requests read access to steps and nothing else', async () => {
        await steps.requestAccess();
        expect(healthConnect.requestPermission).toHaveBeenCalledWith([{ accessType: 'read', recordType: 'Steps' }]);
    });

    test('does not prompt when access is already granted', async () => {
        healthStore.isPermitted = true;
        expect(await steps.requestAccess()).toBe('granted');
        expect(healthStore.promptCount).toBe(0);
    });

    test('reports needsInstall when the provider is missing or outdated', async () => {
        healthStore.availability = 'needsInstall';
        expect(await steps.requestAccess()).toBe('needsInstall');
    });

    test('reports unavailable when the native module is not linked', async () => {
        healthConnect.getSdkStatus.mockImplementationOnce(() => {
            throw new Error('The package is not linked');
        });
        expect(await steps.requestAccess()).toBe('unavailable');
    });

    test.each([
        ['getSdkStatus', healthConnect.getSdkStatus],
        ['initialize', healthConnect.initialize],
        ['getGrantedPermissions', healthConnect.getGrantedPermissions],
    ])('reports unavailable when %s does not respond', async (_, nativeMethod) => {
        nativeMethod.mockImplementationOnce(createPendingPromise);
        expect(await settleAfter(steps.requestAccess(), QUERY_TIMEOUT_MS)).toBe('unavailable');
    });

    test('rejects a read as refused after access is revoked', async () => {
        await steps.requestAccess();
        healthStore.isPermitted = false;
        await expect(steps.readDays(14)).rejects.toMatchObject({ code: 'refused' });
    });

    test.each(['IO_EXCEPTION', 'PERMISSION_ERROR'])('maps %s to unavailable while access is granted', async (code) => {
        await steps.requestAccess();
        healthConnect.aggregateGroupByPeriod.mockRejectedValueOnce(createNativeError(code));
        await expect(steps.readDays(14)).rejects.toMatchObject({ code: 'unavailable' });
    });

    test('opens the Health Connect settings', async () => {
        await steps.openSettings();
        expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
    });

    test('opens the install page instead when the provider is missing', async () => {
        healthStore.availability = 'needsInstall';
        await steps.openSettings();
        expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('id=com.google.android.apps.healthdata'));
        expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
    });
});

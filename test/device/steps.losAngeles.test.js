import { createHealthConnectSteps } from '../../device/steps/healthConnect';
import { createHealthKitSteps } from '../../device/steps/healthKit';
import { healthStore, resetHealthStore } from './fakes/healthStore';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('react-native-health', () => require('./fakes/reactNativeHealth'));
jest.mock('react-native-health-connect', () => require('./fakes/reactNativeHealthConnect'));

describe.each([
    ['HealthKit', createHealthKitSteps],
    ['Health Connect', createHealthConnectSteps],
])('%s in America/Los_Angeles', (_, createSteps) => {
    const readDays = (now, stepsByTime) => {
        resetHealthStore();
        healthStore.isPermitted = true;
        healthStore.walks = Object.entries(stepsByTime).map(([time, steps]) => ({
            time: new Date(time),
            stepsBySource: { phone: steps },
        }));
        return createSteps({ clock: { now: () => new Date(now) } }).readDays(14);
    };

    test('does not split a day at UTC midnight', async () => {
        const walks = { '2026-06-07T10:00-07:00': 3500, '2026-06-07T19:00-07:00': 3000 };
        expect(await readDays('2026-06-08T09:00-07:00', walks)).toEqual([{ date: '2026-06-07', steps: 6500 }]);
    });

    test('ends a 23-hour day at local midnight', async () => {
        const walks = { '2026-03-08T23:30-07:00': 1000, '2026-03-09T00:30-07:00': 200 };
        expect(await readDays('2026-03-10T09:00-07:00', walks)).toEqual([
            { date: '2026-03-08', steps: 1000 },
            { date: '2026-03-09', steps: 200 },
        ]);
    });

    test('counts every hour of a 25-hour day', async () => {
        const walks = { '2026-11-01T01:30-07:00': 100, '2026-11-01T01:30-08:00': 200, '2026-11-01T23:30-08:00': 400 };
        expect(await readDays('2026-11-03T09:00-08:00', walks)).toEqual([{ date: '2026-11-01', steps: 700 }]);
    });
});

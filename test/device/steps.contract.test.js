import { createStepsStandIn } from '../../dev/standIns/steps';
import { createHealthConnectSteps } from '../../device/steps/healthConnect';
import { createHealthKitSteps } from '../../device/steps/healthKit';
import { healthStore, resetHealthStore } from './fakes/healthStore';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('react-native-health', () => require('./fakes/reactNativeHealth'));
jest.mock('react-native-health-connect', () => require('./fakes/reactNativeHealthConnect'));

const clock = { now: () => new Date('2026-06-14T20:00') };
const YESTERDAY = { date: '2026-06-13', steps: 7000 };

const setUpStandIn = ({ access, days }) =>
    createStepsStandIn({ clock, getSettings: () => ({ steps: access, stepDays: days }) });

const setUpHealthStore = (createSteps, { access, days }) => {
    resetHealthStore();
    healthStore.availability = access === 'unavailable' ? 'unavailable' : 'available';
    healthStore.acceptsPrompt = access === 'granted';
    healthStore.walks = days.map(({ date, steps }) => ({
        time: new Date(`${date}T06:00`),
        stepsBySource: { phone: steps },
    }));
    return createSteps({ clock });
};

const STAND_IN = ['the stand-in', setUpStandIn];
const HEALTH_KIT = ['HealthKit', (scenario) => setUpHealthStore(createHealthKitSteps, scenario)];
const HEALTH_CONNECT = ['Health Connect', (scenario) => setUpHealthStore(createHealthConnectSteps, scenario)];

const requestAndRead = async (steps) => {
    await steps.requestAccess();
    return steps.readDays(14);
};

describe.each([STAND_IN, HEALTH_KIT, HEALTH_CONNECT])('Steps on %s', (_, setUpSteps) => {
    test.each(['granted', 'unavailable'])('reports access as %s', async (access) => {
        expect(await setUpSteps({ access, days: [YESTERDAY] }).requestAccess()).toBe(access);
    });

    test('omits days without data', async () => {
        const days = [{ date: '2026-06-12', steps: 0 }, YESTERDAY];
        expect(await requestAndRead(setUpSteps({ access: 'granted', days }))).toEqual([YESTERDAY]);
    });

    test('reads 14 whole days including today, oldest first', async () => {
        const days = [
            { date: '2026-06-15', steps: 400 },
            { date: '2026-06-14', steps: 300 },
            { date: '2026-06-01', steps: 200 },
            { date: '2026-05-31', steps: 100 },
        ];
        expect(await requestAndRead(setUpSteps({ access: 'granted', days }))).toEqual([
            { date: '2026-06-01', steps: 200 },
            { date: '2026-06-14', steps: 300 },
        ]);
    });

    test('rejects a read when the store is unavailable', async () => {
        const result = requestAndRead(setUpSteps({ access: 'unavailable', days: [YESTERDAY] }));
        await expect(result).rejects.toMatchObject({ name: 'StepsError', code: 'unavailable' });
    });
});

describe.each([STAND_IN, HEALTH_CONNECT])('a reported refusal on %s', (_, setUpSteps) => {
    const scenario = { access: 'refused', days: [YESTERDAY] };

    test('gives refused', async () => {
        expect(await setUpSteps(scenario).requestAccess()).toBe('refused');
    });

    test('rejects a read', async () => {
        const result = requestAndRead(setUpSteps(scenario));
        await expect(result).rejects.toMatchObject({ name: 'StepsError', code: 'refused' });
    });
});

describe.each([STAND_IN, HEALTH_KIT])('a hidden refusal on %s', (_, setUpSteps) => {
    const scenario = { access: 'noData', days: [YESTERDAY] };

    test('gives noData, not granted', async () => {
        expect(await setUpSteps(scenario).requestAccess()).toBe('noData');
    });

    test('yields no zero days that could overwrite a manual entry', async () => {
        expect(await requestAndRead(setUpSteps(scenario))).toEqual([]);
    });
});

test('the stand-in derives each sample count from its date', async () => {
    const steps = setUpStandIn({ access: 'granted', days: null });
    const days = await steps.readDays(14);
    expect(days).toHaveLength(14);
    expect(await steps.readDays(3)).toEqual(days.slice(-3));
});

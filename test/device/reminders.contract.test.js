import { createRemindersStandIn } from '../../dev/standIns/reminders';
import { createReminders } from '../../device/reminders';
import { getDeliveryTimes, notificationCenter, resetNotificationCenter } from './fakes/expoNotifications';
import { Platform } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('expo-notifications', () => require('./fakes/expoNotifications'));

const createStandInHarness = () => {
    const settings = { notifications: 'granted' };
    const reminders = createRemindersStandIn({ getSettings: () => settings });
    const refusePermission = () => {
        settings.notifications = 'refused';
    };
    return { reminders, getScheduledTimes: reminders.getScheduledTimes, refusePermission };
};

const createPlatformHarness = (platform) => {
    Platform.OS = platform;
    resetNotificationCenter();
    const refusePermission = () => {
        notificationCenter.acceptsPrompt = false;
        if (notificationCenter.status === 'granted') notificationCenter.status = 'denied';
    };
    return { reminders: createReminders(), getScheduledTimes: getDeliveryTimes, refusePermission };
};

describe.each([
    ['the stand-in', createStandInHarness],
    ['iOS', () => createPlatformHarness('ios')],
    ['Android', () => createPlatformHarness('android')],
])('Reminders on %s', (_, createHarness) => {
    let reminders;
    let getScheduledTimes;
    let refusePermission;

    beforeEach(() => {
        ({ reminders, getScheduledTimes, refusePermission } = createHarness());
    });

    test.each(['00:00', '08:09', '23:59'])('schedules a reminder at %s', async (time) => {
        expect(await reminders.schedule(time)).toBe(true);
        expect(getScheduledTimes()).toEqual([time]);
    });

    test('keeps one reminder after scheduling twice', async () => {
        await reminders.schedule('08:00');
        await reminders.schedule('18:30');
        expect(getScheduledTimes()).toEqual(['18:30']);
    });

    test('keeps one reminder after rescheduling', async () => {
        await reminders.schedule('08:00');
        expect(await reminders.reschedule('08:00')).toBe(true);
        expect(getScheduledTimes()).toEqual(['08:00']);
    });

    test('schedules nothing when permission is refused', async () => {
        refusePermission();
        expect(await reminders.schedule('08:00')).toBe(false);
        expect(getScheduledTimes()).toEqual([]);
    });

    test('reports a revoked permission when rescheduling', async () => {
        await reminders.schedule('08:00');
        refusePermission();
        expect(await reminders.reschedule('08:00')).toBe(false);
    });

    test.each(['cancel', 'cancelAll'])('%s removes the reminder', async (method) => {
        await reminders.schedule('08:00');
        await reminders[method]();
        expect(getScheduledTimes()).toEqual([]);
    });

    test.each(['cancel', 'cancelAll'])('%s overrides a reschedule in progress', async (method) => {
        await reminders.schedule('08:00');
        await Promise.all([reminders.reschedule('08:00'), reminders[method]()]);
        expect(getScheduledTimes()).toEqual([]);
    });
});

test('the stand-in records each call', async () => {
    const { reminders } = createStandInHarness();
    await reminders.schedule('08:00');
    await reminders.cancelAll();
    expect(reminders.calls).toEqual([{ method: 'schedule', time: '08:00' }, { method: 'cancelAll' }]);
});

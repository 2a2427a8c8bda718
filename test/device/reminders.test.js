import { createReminders } from '../../device/reminders';
import {
    dismissAllNotificationsAsync,
    getDeliveryTimes,
    getPermissionsAsync,
    notificationCenter,
    resetNotificationCenter,
    scheduleNotificationAsync,
} from './fakes/expoNotifications';
import { createNativeError } from './fakes/nativeCalls';
import { Platform } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('expo-notifications', () => require('./fakes/expoNotifications'));

const LONDON_UTC_OFFSET = 0;
const NEW_YORK_UTC_OFFSET = -5;

let reminders;

beforeEach(() => {
    jest.clearAllMocks();
    resetNotificationCenter();
    Platform.OS = 'android';
    reminders = createReminders();
});

test.each(['ios', 'android'])('rescheduling moves the reminder to a new time zone on %s', async (platform) => {
    Platform.OS = platform;
    notificationCenter.utcOffsetHours = LONDON_UTC_OFFSET;
    await reminders.schedule('08:00');
    notificationCenter.utcOffsetHours = NEW_YORK_UTC_OFFSET;
    await reminders.reschedule('08:00');
    expect(getDeliveryTimes()).toEqual(['08:00']);
});

test('rescheduling never prompts', async () => {
    expect(await reminders.reschedule('08:00')).toBe(false);
    expect(notificationCenter.promptCount).toBe(0);
});

test('disabled notifications count as refused although the Android permission is granted', async () => {
    getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });
    expect(await reminders.reschedule('08:00')).toBe(false);
});

test('the reminder uses the Android channel that was created', async () => {
    await reminders.schedule('08:00');
    const [{ trigger }] = notificationCenter.requests.values();
    expect([...notificationCenter.channelIds]).toEqual([trigger.channelId]);
});

test('the lock screen text has no health detail or guilt', async () => {
    await reminders.schedule('08:00');
    const [{ content }] = notificationCenter.requests.values();
    const bannedWords = /menopaus|flash|sleep|mood|joint|pain|bone|symptom|weight|streak|missed|failed|behind/i;
    expect(content.title).not.toMatch(bannedWords);
    expect(content.body).not.toMatch(bannedWords);
});

test('cancelAll also dismisses delivered reminders', async () => {
    await reminders.cancelAll();
    expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a scheduling failure does not block the next call', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(createNativeError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
    await expect(reminders.schedule('08:00')).rejects.toThrow();
    expect(await reminders.schedule('09:00')).toBe(true);
});

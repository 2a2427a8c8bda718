// Follows NotificationPermissionsModule.kt and ExpoSchedulingDelegate.kt of expo-notifications 57.
import { Platform } from './reactNative';

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export const notificationCenter = {};

export const resetNotificationCenter = () =>
    Object.assign(notificationCenter, {
        status: 'undetermined',
        acceptsPrompt: true,
        promptCount: 0,
        utcOffsetHours: 0,
        channelIds: new Set(),
        requests: new Map(),
    });

const getPermissionResponse = () => ({
    status: notificationCenter.status,
    granted: notificationCenter.status === 'granted',
});

/** The local `HH:mm` of each request. Android fixes an alarm's instant when it is scheduled; iOS follows the zone. */
export const getDeliveryTimes = () =>
    [...notificationCenter.requests.values()].map(({ trigger, utcOffsetHours }) => {
        const shiftHours = Platform.OS === 'android' ? notificationCenter.utcOffsetHours - utcOffsetHours : 0;
        const hour = (trigger.hour + shiftHours + 24) % 24;
        return [hour, trigger.minute].map((value) => String(value).padStart(2, '0')).join(':');
    });

export const setNotificationChannelAsync = jest.fn(async (channelId) => {
    notificationCenter.channelIds.add(channelId);
});

export const getPermissionsAsync = jest.fn(async () => getPermissionResponse());

export const requestPermissionsAsync = jest.fn(async () => {
    const canPrompt = Platform.OS === 'ios' || notificationCenter.channelIds.size > 0;
    if (canPrompt && notificationCenter.status === 'undetermined') {
        notificationCenter.promptCount += 1;
        notificationCenter.status = notificationCenter.acceptsPrompt ? 'granted' : 'denied';
    }
    return getPermissionResponse();
});

export const scheduleNotificationAsync = jest.fn(async ({ identifier = Symbol(), content, trigger }) => {
    if (trigger.type !== 'daily' || !Number.isInteger(trigger.hour) || !Number.isInteger(trigger.minute)) {
        throw new TypeError(`Invalid trigger: ${JSON.stringify(trigger)}`);
    }
    const { requests, utcOffsetHours } = notificationCenter;
    requests.set(identifier, { content, trigger, utcOffsetHours });
    return identifier;
});

export const cancelScheduledNotificationAsync = async (identifier) => {
    notificationCenter.requests.delete(identifier);
};

export const cancelAllScheduledNotificationsAsync = async () => notificationCenter.requests.clear();

export const dismissAllNotificationsAsync = jest.fn(async () => {});

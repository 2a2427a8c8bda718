import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';
const PERMISSION_REQUEST = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };

// Shown on the lock screen every day, so it has no health detail and also suits a rest day.
const REMINDER_CONTENT = {
    title: 'A little time for you',
    body: 'Oakrise is here whenever you’re ready.',
    sound: true,
};

// On Android 13 and later, `granted` can be true while notifications are disabled; `status` covers both.
const isPermitted = ({ status }) => status === 'granted';

const createChannel = async () => {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false,
    });
};

const scheduleReminder = async (time, getPermission) => {
    // Android shows its permission prompt only after a channel exists.
    await createChannel();
    if (!isPermitted(await getPermission())) return false;
    const [hour, minute] = time.split(':').map(Number);
    // Both platforms replace a request that has the same identifier.
    await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: REMINDER_CONTENT,
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute },
    });
    return true;
};

const requestPermission = () => Notifications.requestPermissionsAsync(PERMISSION_REQUEST);

const removeAllNotifications = async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
};

/** @returns {import('../services/reminders').Reminders} */
export const createReminders = () => {
    let queueTail = Promise.resolve();

    // Calls run in order, so that a slow `reschedule` cannot restore a reminder after `cancel`.
    const enqueueJob = (job) => {
        const result = queueTail.then(job);
        // The caller receives the rejection through `result`; the queue continues.
        queueTail = result.catch(() => {});
        return result;
    };

    return {
        schedule: (time) => enqueueJob(() => scheduleReminder(time, requestPermission)),
        reschedule: (time) => enqueueJob(() => scheduleReminder(time, Notifications.getPermissionsAsync)),
        cancel: () => enqueueJob(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
        cancelAll: () => enqueueJob(removeAllNotifications),
    };
};

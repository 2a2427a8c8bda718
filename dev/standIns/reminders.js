/**
 * Records calls and shows no notification. `getSettings().notifications` is 'granted' or 'refused'.
 * @returns {import('../../services/reminders').Reminders} With `calls` and `getScheduledTimes`.
 */
export const createRemindersStandIn = ({ getSettings }) => {
    const calls = [];
    let scheduledTimes = [];

    const scheduleReminder = async (method, time) => {
        calls.push({ method, time });
        if (getSettings().notifications !== 'granted') return false;
        scheduledTimes = [time];
        return true;
    };

    const cancelReminder = async (method) => {
        calls.push({ method });
        scheduledTimes = [];
    };

    return {
        schedule: (time) => scheduleReminder('schedule', time),
        reschedule: (time) => scheduleReminder('reschedule', time),
        cancel: () => cancelReminder('cancel'),
        cancelAll: () => cancelReminder('cancelAll'),
        calls,
        getScheduledTimes: () => scheduledTimes,
    };
};
